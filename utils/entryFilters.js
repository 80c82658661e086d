import { isFlagged, listUnrecognizedEntries } from './analysisAlerts';

/** Returns `{ name, entries }` for each filter that has entries, starting with "all". */
export function listEntryFilters(analysis) {
  return [
    { name: 'all', entries: analysis.ingredients },
    { name: 'flagged', entries: analysis.ingredients.filter(isFlagged) },
    { name: 'unrecognized', entries: listUnrecognizedEntries(analysis) },
  ].filter(({ entries }) => entries.length > 0);
}
