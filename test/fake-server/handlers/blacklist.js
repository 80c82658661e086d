import { createBlacklistEntry } from '../builders';
import { findOrThrow404 } from '../HttpError';
import { FAMILIES, findIngredient } from '../ingredients';
import { serializeIngredientSummary } from '../serializers';

const LABELS_BY_INGREDIENT_ID = { parfum: 'Fragrance' };

function serializeBlacklistEntry(entry) {
  const ingredient = findIngredient(entry.ingredientId);
  const family = FAMILIES.find(({ id }) => id === entry.familyId) ?? null;
  return {
    ...entry,
    label: family?.name ?? LABELS_BY_INGREDIENT_ID[ingredient.id] ?? ingredient.inciName,
    ingredient: ingredient && serializeIngredientSummary(ingredient),
    family,
  };
}

export const blacklistHandlers = {
  list_blacklist_entries: (state) => state.blacklist.map(serializeBlacklistEntry),

  add_blacklist_entry(state, { body }) {
    const entry = createBlacklistEntry(body);
    const existingEntry = state.blacklist.find(
      ({ ingredientId, familyId }) =>
        ingredientId === entry.ingredientId && familyId === entry.familyId,
    );
    if (existingEntry) {
      return serializeBlacklistEntry(existingEntry);
    }
    state.blacklist.unshift(entry);
    return serializeBlacklistEntry(entry);
  },

  delete_blacklist_entry(state, { params }) {
    const deletedEntry = findOrThrow404(state.blacklist, ({ id }) => id === params.entry_id);
    state.blacklist = state.blacklist.filter((entry) => entry !== deletedEntry);
  },
};
