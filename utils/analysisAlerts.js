import { ALERT_KINDS } from './alertKinds';
import { isProhibited } from './ingredientRatings';
import { listReadEntries } from './unreadEntries';

/**
 * Returns `{ alert, icon, entries }` for each kind of alert that is raised, most serious first.
 *
 * @param {import('../services/api/schema').AnalysisRead} analysis
 */
export function groupAlerts(analysis) {
  return ALERT_KINDS.map(({ alert, icon }) => ({
    alert,
    icon,
    entries: analysis.ingredients.filter((entry) => entry.alerts.includes(alert)),
  })).filter(({ entries }) => entries.length > 0);
}

export function listProhibitedEntries(analysis) {
  return analysis.ingredients.filter((entry) => entry.matched && isProhibited(entry.ingredient));
}

export function listUnrecognizedEntries(analysis) {
  return listReadEntries(analysis).filter((entry) => !entry.matched);
}

/** Tells whether `entry` is unrecognized and its closest name would raise an alert. */
export function hasPossibleAlerts(entry) {
  return entry.possibleMatch?.alerts.length > 0;
}

export function listPossibleMatches(analysis) {
  return analysis.ingredients.filter(hasPossibleAlerts);
}

/** Tells whether `entry` raises an alert or lowers the score. */
export function isFlagged(entry) {
  return (
    entry.matched &&
    (entry.highlightRed || entry.alerts.length > 0 || entry.ingredient.riskLevel !== 'low')
  );
}
