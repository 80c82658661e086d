import { formatRenewalDate } from './dates';
import { t } from '../i18n';

const MONTHS_PER_YEAR = 12;

/** Returns what the annual plan saves, rounded down so that it is never overstated; or 0. */
export function calculateAnnualSavingPercent(plans) {
  const { monthly, annual } = Object.fromEntries(plans.map(({ id, price }) => [id, price]));
  if (!monthly || !annual) {
    return 0;
  }
  return Math.max(0, Math.floor(100 - (100 * annual) / (monthly * MONTHS_PER_YEAR)));
}

/** @param {import('../services/billing/storeBilling').StorePlan} plan */
export function formatPlanTerms({ id, displayPrice, trialDayCount }) {
  const values = { price: displayPrice, period: t(`premium.plans.${id}.period`) };
  const priceTerms = trialDayCount
    ? t('premium.paywall.trialTerms', { ...values, count: trialDayCount })
    : t('premium.paywall.priceTerms', values);
  return `${priceTerms} ${t('premium.paywall.renewalTerms')}`;
}

/** @param {import('../services/api/schema').EntitlementRead} entitlement An active one. */
export function formatRenewalStatus({ isTrial, willRenew, expiresAt }) {
  const date = formatRenewalDate(expiresAt);
  if (!willRenew) {
    return t('premium.subscription.ends', { date });
  }
  return t(isTrial ? 'premium.subscription.trialEnds' : 'premium.subscription.renews', { date });
}
