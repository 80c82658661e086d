const MAX_SUGGESTION_COUNT = 4;

/** Returns the closest name of `entry`, then the other `searchResults` except its current match. */
export function listCorrectionSuggestions(entry, searchResults) {
  const closestIngredient = entry.possibleMatch?.ingredient;
  const otherIngredients = searchResults.filter(
    ({ id }) => id !== closestIngredient?.id && id !== entry.ingredientId,
  );
  return [closestIngredient, ...otherIngredients].filter(Boolean).slice(0, MAX_SUGGESTION_COUNT);
}
