/** Launch options for Result and the Ingredient Card, shared by tests and screenshots. */
import { createAnalysis, NIGHT_CREAM_ENTRIES } from './builders';

export const UNRECOGNIZED_ENTRY = {
  rawText: 'Sod um Hyalu',
  closestIngredientId: 'sodium-hyaluronate',
};
export const MISREAD_RETINOL_ENTRY = { rawText: 'Ret1no', closestIngredientId: 'retinol' };
export const NON_INGREDIENT_ENTRY = { rawText: 'Made in France' };
export const UNREAD_ENTRY = { rawText: '…' };
export const WRONG_MATCH_ENTRY = { rawText: 'Methyl', ingredientId: 'methylparaben' };

export const NIGHT_CREAM_SCENARIO = {
  entries: [...NIGHT_CREAM_ENTRIES, UNRECOGNIZED_ENTRY],
  profile: { pregnant: true, sensitive: true },
  blacklist: [{ ingredientId: 'parfum' }],
};

export function createResultOptions({ profile, blacklist, prepareServer, ...fields } = {}) {
  const analysis = createAnalysis({ productName: 'Night cream', ...fields });
  return {
    initialUrl: `/analysis/${analysis.id}`,
    serverState: { analyses: [analysis], profile, blacklist },
    prepareServer,
  };
}

export function createCardOptions(ingredientId, { prepareServer, ...serverState } = {}) {
  return { initialUrl: `/ingredient/${ingredientId}`, serverState, prepareServer };
}
