import { screen } from 'expo-router/testing-library';

import {
  createResultOptions,
  MISREAD_RETINOL_ENTRY,
  NON_INGREDIENT_ENTRY,
  UNREAD_ENTRY,
  UNRECOGNIZED_ENTRY,
  WRONG_MATCH_ENTRY,
} from '../fake-server/resultScenarios';
import {
  advanceTime,
  enterText,
  pressControl,
  relaunchApp,
  renderApp,
  setOnline,
} from '../support/renderApp';

const SEARCH_DELAY_MS = 300;

function createOptions(...entries) {
  return createResultOptions({
    entries: ['aqua', 'glycerin', 'squalane', ...entries],
    profile: { pregnant: true },
  });
}

async function searchIngredients(searchText) {
  await enterText('Search ingredients', searchText);
  await advanceTime(SEARCH_DELAY_MS);
}

function listStoredIngredientIds(server) {
  return server.state.analyses[0].entries.map((entry) => entry.ingredientId);
}

test('offers the closest names for an unrecognized entry', async () => {
  await renderApp(createOptions(UNRECOGNIZED_ENTRY));

  await pressControl('“Sod um Hyalu”');

  expect(screen.getByText('Sodium Hyaluronate')).toBeOnTheScreen();
  expect(screen.getByText('Sodium Hyaluronate Crosspolymer')).toBeOnTheScreen();
});

test('updates the alerts, score and count when a possible match is confirmed', async () => {
  await renderApp(createOptions(MISREAD_RETINOL_ENTRY));
  await pressControl('Possible match: Retinol');

  await pressControl('Retinol');

  expect(screen.getByText('Pregnancy: Retinol')).toBeVisible();
  expect(screen.getByLabelText('Score 95 out of 100, Good')).toBeVisible();
  expect(screen.getByText(/4 of 4 ingredients recognized/)).toBeVisible();
});

test('removes an entry that is not an ingredient', async () => {
  await renderApp(createOptions(NON_INGREDIENT_ENTRY));
  await pressControl('Fix 1 entry');

  await pressControl("This isn't an ingredient");

  expect(screen.getByText(/3 of 3 ingredients recognized/)).toBeVisible();
});

test('asks before removing an entry that may raise an alert', async () => {
  const { server } = await renderApp(createOptions(MISREAD_RETINOL_ENTRY));
  await pressControl('Fix 1 entry');

  await pressControl("This isn't an ingredient");

  expect(screen.getByText(/^“Ret1no” will no longer count/)).toBeOnTheScreen();
  expect(server.listRequests('remove_analysis_ingredient')).toEqual([]);
});

test.each(['Skip', 'Sodium Hyaluronate'])('moves to the next entry after %s', async (name) => {
  await renderApp(createOptions(UNRECOGNIZED_ENTRY, NON_INGREDIENT_ENTRY));
  await pressControl('Fix 2 entries');

  await pressControl(name);

  expect(screen.getByText('Entry 2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('We read “Made in France”')).toBeOnTheScreen();
});

test('lists all entries again when a correction empties the selected filter', async () => {
  await renderApp(createOptions(UNRECOGNIZED_ENTRY));
  await pressControl('Unrecognized 1');
  await pressControl('“Sod um Hyalu”');

  await pressControl('Sodium Hyaluronate');

  expect(screen.getByText('Aqua')).toBeVisible();
});

test('shows the printed text of each match while the list is edited', async () => {
  await renderApp(createOptions(WRONG_MATCH_ENTRY));
  await pressControl('More actions');

  await pressControl('Correct the ingredients');

  expect(screen.getByRole('button', { name: 'Methylparaben' })).toHaveTextContent(
    /We read “Methyl”/,
  );
});

test('replaces a wrong match with a search result', async () => {
  const { server } = await renderApp(createOptions(WRONG_MATCH_ENTRY));
  await pressControl('Edit list');
  await pressControl('Methylparaben');
  await searchIngredients('niacin');

  await pressControl('Niacinamide');

  expect(listStoredIngredientIds(server)).toEqual(['aqua', 'glycerin', 'squalane', 'niacinamide']);
});

test('removes a wrong match at position 0 after a confirmation', async () => {
  const { server } = await renderApp(createOptions());
  await pressControl('Edit list');
  await pressControl('Aqua');
  await pressControl('Remove from this scan');

  await pressControl('Remove');

  expect(listStoredIngredientIds(server)).toEqual(['glycerin', 'squalane']);
});

test('explains that the last ingredient cannot be removed', async () => {
  await renderApp(createResultOptions({ entries: ['squalane'] }));
  await pressControl('Edit list');
  await pressControl('Squalane');
  await pressControl('Remove from this scan');

  await pressControl('Remove');

  expect(screen.getByRole('alert')).toHaveTextContent(/A scan needs at least one ingredient/);
});

test('reports the new alert and score after a missing ingredient is added', async () => {
  await renderApp(createOptions());
  await pressControl('Add a missing ingredient');
  await searchIngredients('vitamin a');

  await pressControl('Retinol');

  expect(
    screen.getByText('List updated. 1 alert for you. Score 95 out of 100, Good.'),
  ).toBeOnTheScreen();
});

test.each([
  ['glycerin', 'Already in this list'],
  ['zzz', /^No close names/],
])('a search for "%s" says %s', async (searchText, expectedText) => {
  await renderApp(createOptions());
  await pressControl('Add a missing ingredient');

  await searchIngredients(searchText);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('still offers the closest name when the search fails', async () => {
  const { server } = await renderApp(createOptions(UNRECOGNIZED_ENTRY));
  server.failOperation('search_ingredients', 503, 'database_unavailable');

  await pressControl('Fix 1 entry');

  expect(screen.getByRole('alert')).toHaveTextContent(/unavailable for a moment/);
  expect(screen.getByRole('button', { name: 'Sodium Hyaluronate' })).toBeEnabled();
});

test('does not remove the next entry on the second press of a double tap', async () => {
  const { server } = await renderApp(createOptions(NON_INGREDIENT_ENTRY, UNRECOGNIZED_ENTRY));
  await pressControl('Fix 2 entries');

  await pressControl("This isn't an ingredient");
  await pressControl("This isn't an ingredient");

  expect(server.listRequests('remove_analysis_ingredient')).toHaveLength(1);
});

test('keeps a correction in the offline copy of History', async () => {
  const options = createOptions(MISREAD_RETINOL_ENTRY);
  const { device } = await renderApp({ ...options, initialUrl: '/history' });
  await pressControl(/Night cream/);
  await pressControl('Fix 1 entry');
  await pressControl('Retinol');
  await setOnline(device, false);

  await relaunchApp(device, options.initialUrl);

  expect(screen.getByText('Pregnancy: Retinol')).toBeVisible();
});

test('shows unread entries as one row, and offers to fix only the text that was read', async () => {
  await renderApp(createOptions(UNREAD_ENTRY, UNRECOGNIZED_ENTRY, UNREAD_ENTRY));

  expect(screen.getByText("Part of the list wasn't read")).toBeVisible();
  expect(screen.queryByText('“…”')).toBeNull();
  expect(screen.getByRole('button', { name: 'Fix 1 entry' })).toBeVisible();
});

test('warns of an incomplete list that is not partly read', async () => {
  await renderApp(createOptions(UNREAD_ENTRY));

  expect(screen.getByRole('heading', { name: 'This list looks incomplete' })).toBeVisible();
});

test('replaces an unread entry with an added ingredient', async () => {
  const { server } = await renderApp(createOptions(UNREAD_ENTRY));
  await pressControl('Add a missing ingredient');
  await searchIngredients('retinol');

  await pressControl('Retinol');

  expect(listStoredIngredientIds(server)).toEqual(['aqua', 'glycerin', 'squalane', 'retinol']);
});
