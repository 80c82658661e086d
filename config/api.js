export const REQUEST_TIMEOUT_MS = 15_000;

export function getApiBaseUrl() {
  const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiBaseUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
  }
  return apiBaseUrl;
}
