import { compareAnalyses } from '../../utils/comparison';
import { createAnalysis, createUserState } from '../fake-server/builders';
import { UNREAD_ENTRY } from '../fake-server/resultScenarios';
import { serializeAnalysis } from '../fake-server/serializers';

const PLAIN_ENTRIES = ['aqua', 'glycerin', 'squalane'];

function compareEntryLists(...entryLists) {
  const state = createUserState({ profile: { pregnant: true, acneProne: true } });
  return compareAnalyses(
    entryLists.map((entries) => serializeAnalysis(state, createAnalysis({ entries }))),
  );
}

function summarizeRows(rows) {
  return rows.map(({ entry, presences }) => [entry.ingredient.id, ...presences]);
}

test("lists shared ingredients in the first product's order", () => {
  const { sharedRows } = compareEntryLists(PLAIN_ENTRIES, ['squalane', 'panthenol', 'aqua']);

  expect(sharedRows.map(({ entry }) => entry.ingredientId)).toEqual(['aqua', 'squalane']);
});

test('does not count unrecognized entries as shared', () => {
  const unrecognizedEntry = { rawText: 'Re tinl', closestIngredientId: 'retinol' };

  const { sharedRows } = compareEntryLists(
    ['retinol', unrecognizedEntry],
    ['aqua', unrecognizedEntry],
  );

  expect(sharedRows).toEqual([]);
});

test('lists each flagged ingredient once, with the products that have it', () => {
  const { flaggedRows } = compareEntryLists(['aqua', 'retinol', 'parfum'], ['parfum', 'linalool']);

  expect(summarizeRows(flaggedRows)).toEqual([
    ['retinol', 'listed', 'absent'],
    ['parfum', 'listed', 'listed'],
    ['linalool', 'absent', 'listed'],
  ]);
});

test('lists the prohibited ingredients of either product', () => {
  const { prohibitedRows } = compareEntryLists(['parfum'], ['butylphenyl-methylpropional']);

  expect(summarizeRows(prohibitedRows)).toEqual([
    ['butylphenyl-methylpropional', 'absent', 'listed'],
  ]);
});

test('orders the alerts of both products by severity', () => {
  const { alertGroups } = compareEntryLists(['isopropyl-myristate'], ['retinol']);

  expect(alertGroups.map(({ alert }) => alert)).toEqual(['pregnancy', 'acne']);
});

test('includes the possible match of an unrecognized entry in its alert', () => {
  const unrecognizedEntry = { rawText: 'Re tinl', closestIngredientId: 'retinol' };

  const { alertGroups } = compareEntryLists(PLAIN_ENTRIES, [...PLAIN_ENTRIES, unrecognizedEntry]);

  expect(summarizeRows(alertGroups[0].rows)).toEqual([['retinol', 'absent', 'possible']]);
});

test('applies "may contain" only to the product that prints it', () => {
  const { flaggedRows } = compareEntryLists(
    [{ ingredientId: 'retinol', mayContain: true }],
    ['retinol'],
  );

  expect(flaggedRows).toMatchObject([
    { entry: { mayContain: false }, presences: ['possible', 'listed'] },
  ]);
});

test('never marks an ingredient as absent from a partly read product', () => {
  const { flaggedRows } = compareEntryLists(['retinol'], ['aqua', { rawText: 'Xq zv' }]);

  expect(summarizeRows(flaggedRows)).toEqual([['retinol', 'listed', 'unknown']]);
});

test('never marks an ingredient as absent from a product with an unread name', () => {
  const { flaggedRows } = compareEntryLists(['retinol'], [...PLAIN_ENTRIES, UNREAD_ENTRY]);

  expect(summarizeRows(flaggedRows)).toEqual([['retinol', 'listed', 'unknown']]);
});
