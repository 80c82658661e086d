import { router } from 'expo-router';

export function openIngredientCard(ingredientId) {
  router.navigate(`/ingredient/${ingredientId}`);
}

/** Returns Home, or the onboarding screen that `session` must pass before Home can open. */
export function getStartRoute(session) {
  if (!session) {
    return '/onboarding';
  }
  return session.isProfileConfirmed ? '/' : '/onboarding/profile';
}
