import { screen } from 'expo-router/testing-library';

import { createCompareOptions } from '../support/compareOptions';
import { pressControl, relaunchApp, renderApp, setOnline } from '../support/renderApp';

const MISSING_HEADING = { name: /One of these scans is missing/ };
const NO_ALERTS_TITLE = 'No alerts in what we read';
const PLAIN_PRODUCT = { entries: ['aqua', 'squalane'] };

function renderCompare(options) {
  return renderApp(createCompareOptions(options));
}

test("shows each product's recognized count, warnings and score", async () => {
  await renderCompare();

  expect(
    screen.getByLabelText(/^Night cream. 12 of 12 recognized. 1 alert for you. Score 79/),
  ).toBeVisible();
  expect(screen.getByLabelText(/^Day lotion. 4 of 4 recognized. Score 96/)).toBeVisible();
});

test('says which product raises an alert', async () => {
  await renderCompare();

  expect(screen.getByRole('button', { name: /Usually avoided/ })).toHaveAccessibilityValue({
    text: 'In Night cream. Not found in Day lotion.',
  });
});

test('says which product has a banned ingredient', async () => {
  await renderCompare({ second: { entries: ['butylphenyl-methylpropional'] } });

  expect(screen.getByRole('button', { name: /Banned in the EU/ })).toHaveAccessibilityValue({
    text: 'Not found in Night cream. In Day lotion.',
  });
});

test('says which checks ran when neither product has an alert', async () => {
  await renderCompare({ first: PLAIN_PRODUCT });

  expect(screen.getByText(NO_ALERTS_TITLE)).toBeVisible();
  expect(screen.getByText(/Checked for pregnancy/)).toBeVisible();
});

test('warns of a partly read product instead of reporting no alerts', async () => {
  await renderCompare({ first: { entries: ['aqua', { rawText: 'Xq zv' }] } });

  expect(screen.getByRole('alert')).toHaveTextContent(/only read part of product A/);
  expect(screen.queryByText(NO_ALERTS_TITLE)).toBeNull();
});

test('warns of stale alerts instead of reporting no alerts', async () => {
  const { initialUrl, serverState } = createCompareOptions({ first: PLAIN_PRODUCT });
  const { server, device } = await renderApp({ initialUrl: '/settings', serverState });
  server.failOperation('list_analyses', 503, 'database_unavailable');
  await pressControl('Sensitive skin', 'switch');
  await setOnline(device, false);

  await relaunchApp(device, initialUrl);

  expect(screen.getByText(/Your profile or blacklist changed/)).toBeVisible();
  expect(screen.queryByText(NO_ALERTS_TITLE)).toBeNull();
});

test('opens the Ingredient Card of a shared ingredient', async () => {
  await renderCompare();

  await pressControl('Glycerin');

  expect(screen).toHavePathname('/ingredient/glycerin');
});

test('compares scans from the cache after a relaunch in airplane mode', async () => {
  const { initialUrl, serverState } = createCompareOptions();
  const { device } = await renderApp({ serverState });
  await setOnline(device, false);

  await relaunchApp(device, initialUrl);

  expect(screen.getByRole('heading', { name: '3 shared ingredients' })).toBeVisible();
});

test('leads a free user to the Paywall', async () => {
  await renderCompare({ entitlement: null });

  await pressControl('Unlock with Premium');

  expect(screen).toHavePathname('/paywall');
});

test('explains that a scan does not exist', async () => {
  await renderCompare({ analyses: [] });

  expect(screen.getByRole('heading', MISSING_HEADING)).toBeVisible();
});

test('stops showing a scan that was deleted from its Result', async () => {
  await renderCompare();
  await pressControl(/^Night cream/);
  await pressControl('More actions');
  await pressControl('Delete scan');

  await pressControl(/^Delete/);

  expect(screen.getByRole('heading', MISSING_HEADING)).toBeVisible();
});

test('shows the comparison after a failed load is retried', async () => {
  let restoreOperation;
  await renderApp({
    ...createCompareOptions(),
    prepareServer: (server) => {
      restoreOperation = server.failOperation('get_analysis', 503, 'database_unavailable');
    },
  });
  restoreOperation();

  await pressControl('Try again');

  expect(screen.getByRole('heading', { name: '3 shared ingredients' })).toBeVisible();
});
