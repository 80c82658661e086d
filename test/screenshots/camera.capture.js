import { readFile } from 'node:fs/promises';

import { captureState } from './captureState';
import { BOTTLE_IMAGE_PATH } from './scanSteps';
import { getButton } from '../browser/controls';

const CAMERA_OPTIONS = { initialUrl: '/scan/camera' };

/** Runs in the page. */
function streamImageAsCamera(imageUrl) {
  navigator.mediaDevices.getUserMedia = async () => {
    const image = Object.assign(new Image(), { src: imageUrl });
    await image.decode();
    const { width, height } = image;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 200);
    return canvas.captureStream();
  };
}

async function openPreview({ page, openApp }) {
  const imageUrl = `data:image/svg+xml;base64,${await readFile(BOTTLE_IMAGE_PATH, 'base64')}`;
  await page.addInitScript(streamImageAsCamera, imageUrl);
  await openApp(CAMERA_OPTIONS);
  // The browser preview mirrors a camera that does not report which way it faces.
  await page.addStyleTag({ content: 'video { transform: none !important }' });
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
}

captureState('camera-preview', async ({ page, openApp }) => {
  await openPreview({ page, openApp });
  return page.getByText('Fit the whole list in the frame');
});

captureState('camera-flash-on', async ({ page, openApp }) => {
  await openPreview({ page, openApp });
  await page.getByRole('switch', { name: 'Flash' }).click();
  return page.getByRole('switch', { checked: true });
});

captureState('camera-capturing', async ({ page, openApp }) => {
  await openPreview({ page, openApp });
  // Without the encoder's callback, the photo never finishes saving.
  await page.evaluate(() => (HTMLCanvasElement.prototype.toBlob = () => {}));
  await getButton(page, 'Capture photo').click();
  return page.getByText('Hold still');
});

captureState('camera-permission-undetermined', async ({ page, openApp }) => {
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'prompt' });
    navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  });
  await openApp(CAMERA_OPTIONS);
  return page.getByText('Allow camera access');
});

captureState('camera-permission-denied', async ({ page, openApp }) => {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await openApp(CAMERA_OPTIONS);
  return page.getByText('Camera access is off');
});

captureState('camera-unavailable', async ({ page, openApp }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('device not found'));
  });
  await openApp(CAMERA_OPTIONS);
  return page.getByText('No camera available');
});
