import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { REQUEST_TIMEOUT_MS } from '../../config/api';
import { createFakePhotos } from '../support/fakePhotos';
import {
  advanceTime,
  flushUpdates,
  pressControl,
  renderApp,
  setOnline,
} from '../support/renderApp';
import { listIdempotencyKeys, renderConfirmPhoto } from '../support/scanSteps';

const WHOLE_PHOTO = { originX: 0, originY: 0, width: 3000, height: 4000 };

async function dragCrop(gestureTestId, translationX, translationY) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX, translationY },
      { state: State.END },
    ]),
  );
  await flushUpdates();
}

async function submitAndGetExportOptions(photos) {
  await pressControl('Analyze');
  return photos.exportJpeg.mock.lastCall[1];
}

describe('editing', () => {
  test('uploads the whole photo at 2000 px and quality 0.8 by default', async () => {
    const { photos } = await renderConfirmPhoto();

    expect(await submitAndGetExportOptions(photos)).toEqual({
      cropRectangle: WHOLE_PHOTO,
      scaledSize: { width: 1500, height: 2000 },
      rotation: 0,
      quality: 0.8,
    });
  });

  test('uploads the area that dragging a corner and the frame selects', async () => {
    const { photos } = await renderConfirmPhoto();
    await dragCrop('crop-bottom-right', -100, -200);
    await dragCrop('crop-frame', 30, 40);

    const { cropRectangle } = await submitAndGetExportOptions(photos);

    expect(cropRectangle).toEqual({ originX: 300, originY: 400, width: 2000, height: 2000 });
  });

  test('moves an edge with the increment accessibility action', async () => {
    await renderConfirmPhoto();
    const topEdge = screen.getByRole('adjustable', { name: 'Top edge of the crop' });

    fireEvent(topEdge, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(topEdge).toHaveAccessibilityValue({ now: 5 });
  });

  test('uploads the whole photo after Reset crop', async () => {
    const { photos } = await renderConfirmPhoto();
    await dragCrop('crop-top-left', 50, 50);
    await pressControl('Reset crop');

    const { cropRectangle } = await submitAndGetExportOptions(photos);

    expect(cropRectangle).toEqual(WHOLE_PHOTO);
  });

  test('uploads the photo rotated by 90 degrees after Rotate', async () => {
    const { photos } = await renderConfirmPhoto();
    await pressControl('Rotate');

    const { rotation } = await submitAndGetExportOptions(photos);

    expect(rotation).toBe(90);
  });
});

describe('several sides', () => {
  async function renderThreeSides() {
    const app = await renderConfirmPhoto();
    await pressControl('Add another side');
    await pressControl('Add another side');
    return app;
  }

  test('uploads three photos in one request', async () => {
    const { server } = await renderThreeSides();

    await pressControl('Analyze 3 photos');

    const requests = server.listRequests('submit_photos');
    expect(requests.map(({ body }) => body.getAll('photo').length)).toEqual([3]);
  });

  test('offers no fourth side', async () => {
    await renderThreeSides();

    expect(screen.queryByRole('button', { name: 'Add another side' })).toBeNull();
  });

  test('removes the selected side', async () => {
    const { photos } = await renderThreeSides();
    const [firstUri, , thirdUri] = photos.temporaryUris;
    await pressControl('Side 2');

    await pressControl('Remove side 2');

    expect([...photos.temporaryUris]).toEqual([firstUri, thirdUri]);
  });

  test('asks before discarding several photos', async () => {
    await renderThreeSides();

    await pressControl('Back');

    expect(screen.getByText('Discard these photos?')).toBeOnTheScreen();
  });
});

describe('uploading', () => {
  test('disables editing during the upload', async () => {
    const { server } = await renderConfirmPhoto();
    server.suspendOperation('submit_photos');

    await pressControl('Analyze');

    expect(screen.getByRole('button', { name: 'Uploading' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Rotate' })).toBeDisabled();
  });

  test('resends the photo with the same Idempotency-Key after no reply', async () => {
    const { server } = await renderConfirmPhoto();
    server.suspendOperation('submit_photos');
    await pressControl('Analyze');
    await advanceTime(REQUEST_TIMEOUT_MS);

    await pressControl('Analyze');

    const [firstKey, secondKey] = listIdempotencyKeys(server, 'submit_photos');
    expect(firstKey).toEqual(expect.any(String));
    expect(secondKey).toBe(firstKey);
  });

  test('explains a rate-limited upload', async () => {
    const { server } = await renderConfirmPhoto();
    server.failOperation('submit_photos', 429, 'rate_limited');

    await pressControl('Analyze');

    expect(screen.getByRole('alert')).toHaveTextContent(/Try again in an hour/);
  });

  test('opens the Quota sheet and keeps the photo on quota_exceeded', async () => {
    const { server, photos } = await renderConfirmPhoto();
    server.state.usedCount = 3;

    await pressControl('Analyze');

    expect(screen).toHavePathname('/quota');
    expect([...photos.temporaryUris]).toEqual(['file:///cache/ImagePicker/1.jpg']);
  });

  test('disables Analyze offline', async () => {
    const { device } = await renderConfirmPhoto();

    await setOnline(device, false);

    expect(screen.getByRole('button', { name: 'Analyze' })).toBeDisabled();
  });
});

test('deletes the temporary photo when the user goes back', async () => {
  const { photos } = await renderConfirmPhoto();

  await pressControl('Back');

  expect(photos.temporaryUris.size).toBe(0);
});

test('deletes the temporary photos of a killed app at launch', async () => {
  const photos = createFakePhotos();
  await photos.pickPhoto();

  await renderApp({ services: { photos } });

  expect(photos.temporaryUris.size).toBe(0);
});

test('redirects to Home when opened without a photo', async () => {
  await renderApp({ initialUrl: '/scan/confirm' });

  expect(screen).toHavePathname('/');
});
