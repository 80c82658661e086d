import { ALERT_KINDS } from './alertKinds';
import { isFlagged, listProhibitedEntries } from './analysisAlerts';
import { isListIncomplete } from './unreadEntries';

/**
 * @typedef {import('../services/api/schema').AnalysisRead} Analysis
 *
 * @typedef {'listed' | 'possible' | 'unknown' | 'absent'} Presence
 *
 * @typedef {object} ComparisonRow One ingredient of either product.
 * @property {object} entry Its first entry, or the `possibleMatch` of an unrecognized one.
 * @property {Presence[]} presences One for each analysis.
 */

/**
 * Returns the rows of each section of Compare.
 *
 * @param {Analysis[]} analyses
 */
export function compareAnalyses(analyses) {
  const entries = analyses.flatMap((analysis) => analysis.ingredients);
  const matchedEntries = entries.filter((entry) => entry.matched);
  const alertCandidates = [
    ...matchedEntries,
    ...entries.flatMap((entry) => entry.possibleMatch ?? []),
  ];
  const alertGroups = ALERT_KINDS.map(({ alert, icon }) => {
    const alertEntries = alertCandidates.filter(({ alerts }) => alerts.includes(alert));
    return { alert, icon, rows: createRows(analyses, alertEntries) };
  });

  return {
    prohibitedRows: createRows(analyses, analyses.flatMap(listProhibitedEntries)),
    alertGroups: alertGroups.filter(({ rows }) => rows.length > 0),
    flaggedRows: createRows(analyses, entries.filter(isFlagged)),
    sharedRows: createRows(analyses, matchedEntries).filter(({ entry }) =>
      analyses.every((analysis) => findEntry(analysis, entry.ingredientId)),
    ),
  };
}

/** @returns {ComparisonRow[]} */
function createRows(analyses, entries) {
  const ingredientIds = entries.map((entry) => entry.ingredient.id);
  return entries
    .filter((entry, index) => ingredientIds.indexOf(entry.ingredient.id) === index)
    .map((entry) => ({
      // "May contain" can differ between the products, so it is part of `presences` instead.
      entry: { ...entry, mayContain: false },
      presences: analyses.map((analysis) => getPresence(analysis, entry.ingredient.id)),
    }));
}

/** @returns {Presence} */
function getPresence(analysis, ingredientId) {
  const entry = findEntry(analysis, ingredientId);
  if (entry) {
    return entry.mayContain ? 'possible' : 'listed';
  }
  if (
    analysis.ingredients.some(({ possibleMatch }) => possibleMatch?.ingredient.id === ingredientId)
  ) {
    return 'possible';
  }
  return isListIncomplete(analysis) ? 'unknown' : 'absent';
}

function findEntry(analysis, ingredientId) {
  return analysis.ingredients.find((entry) => entry.ingredientId === ingredientId);
}
