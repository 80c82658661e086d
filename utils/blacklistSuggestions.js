import { matchesSearchText } from './searchText';

// One or two letters occur in the name of almost every family.
const MIN_FAMILY_SEARCH_LENGTH = 3;

/**
 * Orders the targets for `searchText`: families of that name, the closest ingredient, the families
 * that it belongs to, and the other ingredients.
 *
 * @returns {import('./blacklistEntries').BlacklistTarget[]}
 */
export function listBlacklistSuggestions({ searchText, ingredients, families }) {
  const isNameMatch = ({ name }) =>
    searchText.length >= MIN_FAMILY_SEARCH_LENGTH && matchesSearchText(name, searchText);
  const relatedFamilies = families.filter(
    (family) => !isNameMatch(family) && ingredients[0]?.familyIds.includes(family.id),
  );
  // Choosing the single ingredient "Lanolin" in place of its family would miss the other members.
  const ingredientTargets = ingredients
    .filter(({ inciName }) => !families.some(({ name }) => name === inciName))
    .map((ingredient) => ({ ingredient }));
  return [
    ...families.filter(isNameMatch).map((family) => ({ family })),
    ...ingredientTargets.slice(0, 1),
    ...relatedFamilies.map((family) => ({ family })),
    ...ingredientTargets.slice(1),
  ];
}
