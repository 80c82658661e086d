import { calculateAnnualSavingPercent, formatRenewalStatus } from '../../utils/subscriptionTerms';

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 8) }));

test.each([
  [37, { monthly: 3.99, annual: 29.99 }],
  [16, { monthly: 100, annual: 1000 }],
  [0, { monthly: 1, annual: 13 }],
  [0, { annual: 29.99 }],
])('calculates a saving of %i percent from %j', (expected, prices) => {
  const plans = Object.entries(prices).map(([id, price]) => ({ id, price }));

  expect(calculateAnnualSavingPercent(plans)).toBe(expected);
});

test.each([
  [{ isTrial: true, willRenew: true }, /^Free trial ends (11 January|January 11)$/],
  [{ isTrial: false, willRenew: true }, /^Renews (11 January|January 11)$/],
  [{ isTrial: true, willRenew: false }, /^Ends .* and won't renew$/],
  [{ willRenew: true, expiresAt: '2028-01-08T12:00:00' }, /^Renews .* 2028$/],
])('describes the renewal of %j', (entitlement, expected) => {
  expect(formatRenewalStatus({ expiresAt: '2027-01-11T12:00:00', ...entitlement })).toMatch(
    expected,
  );
});
