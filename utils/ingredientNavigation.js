import { router } from 'expo-router';

export function openIngredientCard(ingredientId) {
  router.navigate(`/ingredient/${ingredientId}`);
}
