/**
 * Stores each ingredient once for the whole page, because products share most of theirs.
 *
 * @param {import('../api/schema').AnalysisPage} page
 */
export function packHistoryPage(page) {
  const matchedEntries = page.items
    .flatMap((analysis) => analysis.ingredients)
    .filter((entry) => entry.matched);
  return {
    page: mapEntries(page, ({ ingredient, ...entry }) => entry),
    ingredientsById: Object.fromEntries(
      matchedEntries.map((entry) => [entry.ingredientId, entry.ingredient]),
    ),
  };
}

export function unpackHistoryPage({ page, ingredientsById }) {
  return mapEntries(page, (entry) => {
    const ingredient = entry.matched ? ingredientsById[entry.ingredientId] : null;
    if (ingredient === undefined) {
      throw new Error(`ingredientsById has no key ${entry.ingredientId}`);
    }
    return { ...entry, ingredient };
  });
}

function mapEntries(page, mapEntry) {
  const items = page.items.map((analysis) => ({
    ...analysis,
    ingredients: analysis.ingredients.map(mapEntry),
  }));
  return { ...page, items };
}
