import { summarizeEntryNames } from '../../utils/textFormat';

test.each([
  [['A'], 'A'],
  [['A'.repeat(120), 'B'], `${'A'.repeat(50)}… and B`],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
  [['A', 'B', 'C', 'D'], 'A, B and 2 more'],
])('summarizeEntryNames turns %j into "%s"', (names, expectedText) => {
  const entries = names.map((inciName) => ({ ingredient: { inciName } }));

  expect(summarizeEntryNames(entries)).toBe(expectedText);
});
