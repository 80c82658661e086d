import { screen } from 'expo-router/testing-library';

import { pressControl, setOnline } from '../support/renderApp';
import { failLatestAnalysis, renderTextEntry } from '../support/scanSteps';

function getListField() {
  return screen.getByLabelText('Ingredient list');
}

function getAnalyzeButton() {
  return screen.getByRole('button', { name: 'Analyze' });
}

async function renderSubmittedText(text) {
  const app = await renderTextEntry(text);
  await pressControl('Analyze');
  return app;
}

test('disables Analyze while the text is blank', async () => {
  await renderTextEntry(' \n');

  expect(getAnalyzeButton()).toBeDisabled();
});

test('submits the text without its control characters', async () => {
  const { server } = await renderSubmittedText('Aqua,\u0000 Glycerin');

  expect(server.listRequests('submit_text')[0].body).toEqual({ text: 'Aqua, Glycerin' });
});

test('appends the clipboard to the typed text', async () => {
  await renderTextEntry('Aqua,', { services: { readClipboardText: async () => 'Glycerin' } });

  await pressControl('Paste');

  expect(getListField()).toHaveDisplayValue('Aqua,\nGlycerin');
});

test('explains an empty clipboard', async () => {
  await renderTextEntry('');

  await pressControl('Paste');

  expect(screen.getByText(/no text to paste/)).toBeOnTheScreen();
});

test('restores cleared text with Undo', async () => {
  await renderTextEntry('Aqua');
  await pressControl('Clear');

  await pressControl('Undo');

  expect(getListField()).toHaveDisplayValue('Aqua');
});

test('rejects text over 10,000 characters instead of truncating it', async () => {
  await renderTextEntry('a'.repeat(10_002));

  expect(screen.getByText(/2 characters over the limit/)).toBeVisible();
  expect(getAnalyzeButton()).toBeDisabled();
});

test('disables Analyze offline', async () => {
  const { device } = await renderTextEntry('Aqua');

  await setOnline(device, false);

  expect(getAnalyzeButton()).toBeDisabled();
});

test('keeps the text when the server is unreachable', async () => {
  const { server } = await renderTextEntry('Aqua');
  server.isReachable = false;

  await pressControl('Analyze');

  expect(screen.getByRole('alert')).toHaveTextContent(/We can't reach Dewcode/);
  expect(getListField()).toHaveDisplayValue('Aqua');
});

test.each([
  ['no_ingredients', /couldn't find any ingredients/],
  ['too_many_ingredients', /over 300 ingredients/],
])('returns the text for editing after %s', async (errorCode, expectedMessage) => {
  const { server } = await renderSubmittedText('Apply daily');

  await failLatestAnalysis(server, errorCode);

  expect(getListField()).toHaveDisplayValue('Apply daily');
  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('returns the text for editing when the analysis fails after Progress was closed', async () => {
  const { server } = await renderSubmittedText('Apply daily');
  await pressControl('Close');
  await failLatestAnalysis(server, 'no_ingredients');

  await pressControl('See why');

  expect(getListField()).toHaveDisplayValue('Apply daily');
});

test('starts the next list empty', async () => {
  await renderSubmittedText('Aqua');
  await pressControl('Close');

  await pressControl('Type or paste the list');

  expect(getListField()).toHaveDisplayValue('');
});

test('returns the text for editing after a cancellation', async () => {
  await renderSubmittedText('Aqua');

  await pressControl('Cancel');

  expect(getListField()).toHaveDisplayValue('Aqua');
  expect(screen.getByText(/Separate names with commas/)).toBeVisible();
});

test('asks before discarding the text of an analysis that timed out', async () => {
  const { server } = await renderSubmittedText('Aqua');
  await failLatestAnalysis(server, 'timeout');

  await pressControl('Close');

  expect(screen.getByText('Discard this list?')).toBeOnTheScreen();
});

test('keeps the text when the user declines to discard it', async () => {
  await renderTextEntry('Aqua');
  await pressControl('Back');

  await pressControl('Cancel');

  expect(getListField()).toHaveDisplayValue('Aqua');
});

test('returns to Home when the user confirms Discard', async () => {
  await renderTextEntry('Aqua');
  await pressControl('Back');

  await pressControl('Discard');

  expect(screen).toHavePathname('/');
});
