/**
 * What a blacklist entry refers to: `{ ingredient }` or `{ family }`. An entry is also a target.
 *
 * @typedef {object} BlacklistTarget
 * @property {import('../services/api/schema').IngredientSummary | null} [ingredient]
 * @property {import('../services/api/schema').IngredientFamilyRead | null} [family]
 */

/** An ingredient and a family can have the same id, such as "lanolin". */
export function getTargetKey({ ingredient, family }) {
  return family ? `family:${family.id}` : `ingredient:${ingredient.id}`;
}

export function getTargetName({ ingredient, family }) {
  return family?.name ?? ingredient.inciName;
}

export function findEntry(entries, target) {
  return entries.find((entry) => getTargetKey(entry) === getTargetKey(target));
}

/** Fields that the server has not yet assigned get provisional values. */
export function addEntry(entries, target) {
  const entry = {
    id: getTargetKey(target),
    label: getTargetName(target),
    ingredientId: target.ingredient?.id ?? null,
    familyId: target.family?.id ?? null,
    ...target,
  };
  return findEntry(entries, target) ? entries : [entry, ...entries];
}

export function removeEntry(entries, target) {
  return entries.filter((entry) => getTargetKey(entry) !== getTargetKey(target));
}
