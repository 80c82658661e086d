/** Returns null if the app was built without an ad tag. */
export function getAdSettings() {
  const tagUrl = process.env.EXPO_PUBLIC_AD_TAG_URL;
  const reportAddress = process.env.EXPO_PUBLIC_AD_REPORT_EMAIL;
  if (!tagUrl) {
    return null;
  }
  if (!reportAddress) {
    throw new Error('EXPO_PUBLIC_AD_TAG_URL was set without EXPO_PUBLIC_AD_REPORT_EMAIL');
  }
  return { tagUrl, reportAddress };
}
