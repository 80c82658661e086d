import { execSync } from 'node:child_process';
import path from 'node:path';

const APP_PORT = 8181;
export const API_PORT = 8180;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export function getSampleLabelPath(fileName) {
  return path.join(PROJECT_DIRECTORY, 'dev/sample-labels', fileName);
}

/** Serves the dev entry point's browser preview. */
export const appServer = {
  command: `npx expo start dev --localhost --port ${APP_PORT}`,
  cwd: PROJECT_DIRECTORY,
  port: APP_PORT,
  timeout: 180_000,
  reuseExistingServer: !process.env.CI,
  env: {
    EXPO_PUBLIC_API_URL: API_URL,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  },
};

export const CAMERA_VIDEO_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.cache/camera.mjpeg');

export const browserOptions = {
  baseURL: `http://localhost:${APP_PORT}`,
  locale: 'en-GB',
  viewport: { width: 390, height: 844 },
  permissions: ['camera'],
  launchOptions: {
    executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${CAMERA_VIDEO_PATH}`,
    ],
  },
};
