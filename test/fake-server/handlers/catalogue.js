import { findOrThrow404 } from '../HttpError';
import { FAMILIES, INGREDIENTS } from '../ingredients';
import { isPremium, serializeIngredientSummary } from '../serializers';

const LOCKED_FIELDS = { deepText: null, pregnancyAdvice: null, sensitiveAdvice: null };

export const catalogueHandlers = {
  search_ingredients(_state, { query }) {
    const words = query.q.toLowerCase().split(' ');
    return INGREDIENTS.filter(({ inciName, aliases }) =>
      words.every((word) => [inciName, ...aliases].join().toLowerCase().includes(word)),
    ).map(serializeIngredientSummary);
  },

  get_ingredient_card(state, { params }) {
    const ingredient = findOrThrow404(INGREDIENTS, ({ id }) => id === params.ingredient_id);
    return isPremium(state) ? ingredient : { ...ingredient, ...LOCKED_FIELDS };
  },

  list_families: () => FAMILIES,
};
