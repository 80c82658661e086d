import { findEntry, getTargetName } from '../../utils/blacklistEntries';
import { listBlacklistSuggestions } from '../../utils/blacklistSuggestions';
import { FAMILIES, findIngredient } from '../fake-server/ingredients';

function listSuggestedNames(searchText, ingredientIds) {
  const ingredients = ingredientIds.map(findIngredient);
  return listBlacklistSuggestions({ searchText, ingredients, families: FAMILIES }).map(
    getTargetName,
  );
}

test('suggests a family of the typed name first, and once', () => {
  expect(listSuggestedNames('paraben', ['methylparaben'])).toEqual(['Parabens', 'Methylparaben']);
});

test("suggests the closest ingredient's family after that ingredient", () => {
  expect(listSuggestedNames('methyl', ['methylparaben', 'methylisothiazolinone'])).toEqual([
    'Methylparaben',
    'Parabens',
    'Methylisothiazolinone',
  ]);
});

test('matches no family name to two letters', () => {
  expect(listSuggestedNames('al', [])).toEqual([]);
});

test('distinguishes an ingredient from a family with the same id', () => {
  const entries = [{ family: { id: 'lanolin' } }];

  expect(findEntry(entries, { ingredient: { id: 'lanolin' } })).toBeUndefined();
});

test('suggests only the family when an ingredient has the same name', () => {
  const ingredients = [{ id: 'lanolin', inciName: 'Lanolin', familyIds: ['lanolin'] }];

  const targets = listBlacklistSuggestions({
    searchText: 'lanolin',
    ingredients,
    families: FAMILIES,
  });

  expect(targets).toEqual([{ family: expect.objectContaining({ id: 'lanolin' }) }]);
});
