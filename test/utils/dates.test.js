import { formatDataDate } from '../../utils/dates';

test.each([
  ['2025', /^2025$/],
  ['2025-12', /^Dec 2025$/],
  ['2026-08-01', /^(1 Aug|Aug 1,) 2026$/],
])('formatDataDate keeps the precision of %s', (isoDate, expectedPattern) => {
  expect(formatDataDate(isoDate)).toMatch(expectedPattern);
});
