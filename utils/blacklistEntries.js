import { t } from '../i18n';

const MAX_OTHER_NAME_COUNT = 2;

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

/** Returns the line under `title`, the name by which a row shows the target. */
export function describeTarget({ ingredient, family }, title) {
  if (family) {
    return t('blacklist.family.subtitle');
  }
  const otherNames = [ingredient.inciName, ...ingredient.aliases]
    .filter((name) => name.toLowerCase() !== title.toLowerCase())
    .slice(0, MAX_OTHER_NAME_COUNT);
  return otherNames.length > 0
    ? t('blacklist.otherNames', { names: otherNames.join(', ') })
    : ingredient.function;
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
