import { formatMonth } from './dates';
import { matchesSearchText } from './searchText';

export function isFilterActive({ searchText, favoritesOnly }) {
  return searchText !== '' || favoritesOnly;
}

export function filterAnalyses(analyses, { searchText, favoritesOnly }) {
  return analyses.filter(
    ({ favorite, productName }) =>
      (favorite || !favoritesOnly) && matchesSearchText(productName, searchText),
  );
}

/** Returns `SectionList` sections, one for each local month, in the order of `analyses`. */
export function groupByMonth(analyses) {
  const sectionsByKey = new Map();
  for (const analysis of analyses) {
    const date = new Date(analysis.createdAt);
    const key = `${date.getFullYear()}-${date.getMonth()}`;
    if (!sectionsByKey.has(key)) {
      sectionsByKey.set(key, { key, title: formatMonth(date), data: [] });
    }
    sectionsByKey.get(key).data.push(analysis);
  }
  return [...sectionsByKey.values()];
}
