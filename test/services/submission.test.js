import { randomUUID } from 'node:crypto';

import { ApiError, SERVER_UNREACHABLE } from '../../services/api/ApiError';
import { createSubmitter } from '../../services/scan/submission';
import { NO_EDITS } from '../../utils/photoEdits';
import { createFakePhotos } from '../support/fakePhotos';

const PHOTO = { uri: 'file:///cache/Camera/1.jpg', size: { width: 30, height: 40 }, ...NO_EDITS };

function createTestSubmitter() {
  const api = { POST: jest.fn(async () => ({ data: { id: randomUUID() } })) };
  const photos = createFakePhotos();
  return { api, photos, submitInput: createSubmitter(api, { photos, createUuid: randomUUID }) };
}

async function createSubmitterAfterFailure(errorCode) {
  const submitter = createTestSubmitter();
  submitter.api.POST.mockRejectedValueOnce(new ApiError(errorCode, 'first request failed'));
  await submitter.submitInput({ text: 'Aqua' }).catch(() => {});
  return submitter;
}

function countDistinctKeys(api) {
  return new Set(api.POST.mock.calls.map(([, { headers }]) => headers['Idempotency-Key'])).size;
}

test('reuses the key for the same input after no reply', async () => {
  const { api, submitInput } = await createSubmitterAfterFailure(SERVER_UNREACHABLE);

  await submitInput({ text: 'Aqua' });

  expect(countDistinctKeys(api)).toBe(1);
});

test('uses a new key for an edited input after no reply', async () => {
  const { api, submitInput } = await createSubmitterAfterFailure(SERVER_UNREACHABLE);

  await submitInput({ text: 'Aqua, Retinol' });

  expect(countDistinctKeys(api)).toBe(2);
});

test('uses a new key after an error reply', async () => {
  const { api, submitInput } = await createSubmitterAfterFailure('quota_exceeded');

  await submitInput({ text: 'Aqua' });

  expect(countDistinctKeys(api)).toBe(2);
});

test('uses one key for concurrent submissions of the same input', async () => {
  const { api, submitInput } = createTestSubmitter();

  await Promise.all([submitInput({ photos: [PHOTO] }), submitInput({ photos: [PHOTO] })]);

  expect(countDistinctKeys(api)).toBe(1);
});

test('deletes the exported JPEG when it cannot be read for the upload', async () => {
  const { photos, submitInput } = createTestSubmitter();
  photos.readUploadFile = () => Promise.reject(new Error('file is unreadable'));

  await expect(submitInput({ photos: [PHOTO] })).rejects.toThrow('file is unreadable');

  expect(photos.temporaryUris.size).toBe(0);
});

test('allows 15 seconds for each photo of an upload', async () => {
  const { api, submitInput } = createTestSubmitter();

  await submitInput({ photos: [PHOTO, PHOTO, PHOTO] });

  expect(api.POST).toHaveBeenCalledWith(
    '/analyses',
    expect.objectContaining({ timeoutMs: 45_000 }),
  );
});
