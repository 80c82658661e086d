export const MAX_COMEDOGENIC_RATING = 5;
const COMEDOGENIC_THRESHOLD = 3;

export const RISK_TONES = { low: 'success', moderate: 'warning', high: 'danger' };

export function isComedogenic(ingredient) {
  return ingredient.comedogenic >= COMEDOGENIC_THRESHOLD;
}

export function isProhibited(ingredient) {
  return ingredient.prohibitedIn.length > 0;
}
