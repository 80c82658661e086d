/** The secure storage value of a user who has finished onboarding. */
export function serializeSession({ userId, token }) {
  return JSON.stringify({ userId, token, isProfileConfirmed: true });
}
