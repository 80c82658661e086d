import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { createFakeCamera } from '../support/fakeCamera';
import { flushUpdates, pressControl, renderApp } from '../support/renderApp';

const FIRST_PHOTO_URI = 'file:///cache/Camera/1.jpg';

async function renderCamera(permissionStatus) {
  const camera = createFakeCamera(permissionStatus);
  const { device } = await renderApp({ services: { camera } });
  AppState.addEventListener.mockClear();
  await pressControl('Take photo');
  return device.services;
}

async function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
}

/** Returns the function that lets the capture finish. */
async function startSlowCapture(camera) {
  let resolveCapture;
  camera.takePictureAsync.mockReturnValue(new Promise((resolve) => (resolveCapture = resolve)));
  await pressControl('Capture photo');
  return () => resolveCapture({ uri: FIRST_PHOTO_URI });
}

test('requests a permission that has not been asked for, over an explanation', async () => {
  const { camera } = await renderCamera('undetermined');

  expect(camera.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('heading', { name: 'Allow camera access' })).toBeVisible();
});

test('opens the system settings when the permission is denied', async () => {
  const { camera } = await renderCamera('denied');

  await pressControl('Open Settings');

  expect(camera.openPermissionSettings).toHaveBeenCalledTimes(1);
});

test('shows the preview after the permission is granted in the system settings', async () => {
  const { camera } = await renderCamera('denied');
  camera.permissionStatus = 'granted';

  await returnToForeground();

  expect(screen.getByTestId('camera-preview')).toBeVisible();
});

test('turns the torch on with the flash switch', async () => {
  await renderCamera();

  await pressControl('Flash', 'switch');

  expect(screen.getByTestId('camera-preview')).toHaveProp('enableTorch', true);
});

test('explains a camera that fails to start', async () => {
  await renderCamera();

  fireEvent(screen.getByTestId('camera-preview'), 'mountError');

  expect(screen.getByRole('heading', { name: 'No camera available' })).toBeVisible();
});

test('unmounts the preview while another screen is focused', async () => {
  await renderCamera();

  act(() => router.navigate('/scan/text'));
  await flushUpdates();

  expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
});

test.each(['Capture photo', 'Import from album'])(
  'opens Confirm Photo after "%s"',
  async (name) => {
    await renderCamera();

    await pressControl(name);

    expect(screen).toHavePathname('/scan/confirm');
  },
);

test('ignores the shutter button during a capture', async () => {
  const { camera } = await renderCamera();
  await startSlowCapture(camera);

  await pressControl('Capture photo');

  expect(camera.takePictureAsync).toHaveBeenCalledTimes(1);
});

test('deletes a photo that is saved after the camera was closed', async () => {
  const { camera, photos } = await renderCamera();
  const finishCapture = await startSlowCapture(camera);
  await pressControl('Close');

  finishCapture();
  await flushUpdates();

  expect(photos.deleteTemporaryFile).toHaveBeenCalledWith(FIRST_PHOTO_URI);
  expect(screen).toHavePathname('/');
});

test('explains a failed capture', async () => {
  const { camera } = await renderCamera();
  camera.takePictureAsync.mockRejectedValue(new Error('capture failed'));

  await pressControl('Capture photo');

  expect(screen.getByText(/We couldn't take that photo/)).toBeOnTheScreen();
});

test('replaces the photo after Retake', async () => {
  const { photos } = await renderCamera();
  await pressControl('Capture photo');
  await pressControl('Retake');

  await pressControl('Capture photo');

  expect(screen.getByRole('button', { name: 'Analyze' })).toBeVisible();
  expect(photos.deleteTemporaryFile.mock.calls).toEqual([[FIRST_PHOTO_URI]]);
});

test('keeps both photos after Add another side', async () => {
  await renderCamera();
  await pressControl('Capture photo');
  await pressControl('Add another side');

  await pressControl('Capture photo');

  expect(screen.getByRole('button', { name: 'Analyze 2 photos' })).toBeVisible();
});
