import Constants from 'expo-constants';

const DEV_API_PORT = 8000;

/** The dev API runs on the computer that served the bundle, so a phone needs no configuration. */
export function getDevApiBaseUrl() {
  const bundlerHost = Constants.expoConfig.hostUri ?? window.location.host;
  const { hostname } = new URL(`http://${bundlerHost}`);
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_API_PORT}`;
}
