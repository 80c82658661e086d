import { isFlagged, listUnrecognizedEntries } from './analysisAlerts';
import { listReadEntries } from './unreadEntries';

/** Returns `{ name, entries }` for each filter that has entries, starting with "all". */
export function listEntryFilters(analysis) {
  return [
    { name: 'all', entries: listReadEntries(analysis) },
    { name: 'flagged', entries: analysis.ingredients.filter(isFlagged) },
    { name: 'unrecognized', entries: listUnrecognizedEntries(analysis) },
  ].filter(({ entries }) => entries.length > 0);
}
