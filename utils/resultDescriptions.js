import { PROFILE_ALERT_KINDS } from './alertKinds';
import { groupAlerts, listPossibleMatches, listProhibitedEntries } from './analysisAlerts';
import { listMatchingBlacklistEntries } from './ingredientRatings';
import { getScoreAppearance } from './scoreBands';
import { joinDetails, joinPhrases, joinSentences, truncateName } from './textFormat';
import { UNREAD_RAW_TEXT } from './unreadEntries';
import { t } from '../i18n';

/** Returns the one-line reason why `entry` raises `alert`. */
export function describeAlertReason(alert, entry, blacklist = []) {
  return joinDetails([
    getIngredientReason(alert, entry.ingredient, blacklist),
    entry.mayContain && t('result.alerts.mayContain'),
  ]);
}

function getIngredientReason(alert, ingredient, blacklist) {
  if (alert === 'acne') {
    return t('result.alerts.acneReason', { rating: ingredient.comedogenic });
  }
  if (alert === 'blacklist') {
    const [blacklistEntry] = listMatchingBlacklistEntries(ingredient, blacklist);
    const label = truncateName(blacklistEntry?.label ?? ingredient.inciName);
    return t('result.alerts.blacklistReason', { label });
  }
  return ingredient[`${alert}Reason`];
}

export function describeIngredient(ingredient) {
  return joinDetails([ingredient.commonName, ingredient.function]);
}

export function describeUnreadNames(count) {
  return `${t('result.unread.count', { count })} ${t('result.unread.consequence')}`;
}

/** Quotes the text behind an entry. One that the user added for an unread name has none. */
export function describeRawText(text) {
  return text === UNREAD_RAW_TEXT ? t('result.addedByUser') : t('result.readAs', { text });
}

export function describeProhibition(ingredient) {
  const names = ingredient.prohibitedIn.map((jurisdiction) =>
    t(`ingredient.prohibition.jurisdictions.${jurisdiction}`),
  );
  return t('ingredient.prohibition.title', { jurisdictions: joinPhrases(names) });
}

/** Says which checks are on and which are off. Returns null if none is on. */
export function describeChecks(profile, blacklist = []) {
  const enabledKinds = PROFILE_ALERT_KINDS.filter(({ profileFlag }) => profile[profileFlag]);
  const disabledKinds = PROFILE_ALERT_KINDS.filter(({ profileFlag }) => !profile[profileFlag]);
  if (blacklist.length > 0) {
    enabledKinds.push({ alert: 'blacklist' });
  }
  if (enabledKinds.length === 0) {
    return null;
  }
  const enabledSentence = t('result.noAlerts.enabled', { checks: joinCheckNames(enabledKinds) });
  if (disabledKinds.length === 0) {
    return enabledSentence;
  }
  const checks = joinCheckNames(disabledKinds).replace(/^./, (letter) => letter.toUpperCase());
  const disabledSentence = t('result.noAlerts.disabled', { checks, count: disabledKinds.length });
  return `${enabledSentence} ${disabledSentence}`;
}

function joinCheckNames(alertKinds) {
  return joinPhrases(alertKinds.map(({ alert }) => t(`result.noAlerts.checks.${alert}`)));
}

export function describeScore(analysis) {
  const band = getScoreAppearance(analysis).label;
  return t('result.score.description', { score: analysis.score, band });
}

/** Summarizes a result, with its warnings before its score. */
export function describeResult(analysis) {
  const warnings = [
    ['result.prohibited.title', listProhibitedEntries(analysis).length],
    ['result.alerts.title', groupAlerts(analysis).length],
    ['result.alerts.possibleTitle', listPossibleMatches(analysis).length],
  ].map(([messageKey, count]) => count > 0 && t(messageKey, { count }));
  return joinSentences([...warnings, describeScore(analysis)]);
}
