import { filterAnalyses, groupByMonth } from '../../utils/historyList';

function createDatedAnalysis(...dateParts) {
  return { createdAt: new Date(...dateParts).toISOString() };
}

afterEach(() => jest.useRealTimers());

test('groups by local month, and names the year of an earlier one', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8) });
  const analyses = [
    createDatedAnalysis(2027, 0, 5),
    createDatedAnalysis(2027, 0, 1, 0, 0),
    createDatedAnalysis(2026, 11, 31, 23, 59),
    createDatedAnalysis(2026, 0, 5),
  ];

  expect(groupByMonth(analyses)).toMatchObject([
    { title: 'January', data: analyses.slice(0, 2) },
    { title: 'December 2026', data: [analyses[2]] },
    { title: 'January 2026', data: [analyses[3]] },
  ]);
});

test.each([
  ['Night cream', 'CREAM  night', 1],
  ['L’Éau de crème', "l'eau creme", 1],
  ['L’Éau de crème', 'leau', 1],
  ['Fußcreme', 'fuss', 1],
  ['ＵＶ 化粧水', 'uv 化粧', 1],
  ['Serum (10%)', '(10%', 1],
  ['Night cream', 'night serum', 0],
  ['Night cream', '.*', 0],
])('filters %p by %p to %i results', (productName, searchText, expectedCount) => {
  const matches = filterAnalyses([{ productName }], { searchText, favoritesOnly: false });

  expect(matches).toHaveLength(expectedCount);
});
