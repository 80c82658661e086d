export const MAX_COMEDOGENIC_RATING = 5;
const COMEDOGENIC_THRESHOLD = 3;

export const RISK_TONES = { low: 'success', moderate: 'warning', high: 'danger' };

export function isComedogenic(ingredient) {
  return ingredient.comedogenic >= COMEDOGENIC_THRESHOLD;
}

export function isProhibited(ingredient) {
  return ingredient.prohibitedIn.length > 0;
}

/** Returns the entries of `blacklist` that name `ingredient` or one of its families. */
export function listMatchingBlacklistEntries(ingredient, blacklist) {
  return blacklist.filter(
    ({ ingredientId, familyId }) =>
      ingredientId === ingredient.id || ingredient.familyIds.includes(familyId),
  );
}
