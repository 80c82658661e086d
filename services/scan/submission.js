import { REQUEST_TIMEOUT_MS } from '../../config/api';
import { calculateExportOptions } from '../../utils/photoEdits';
import { SERVER_UNREACHABLE } from '../api/ApiError';

/**
 * Returns a function that submits `{ photos }` or `{ text }` and resolves to the analysis id.
 * An input that got no reply keeps its Idempotency-Key, so repeating it cannot be charged twice.
 */
export function createSubmitter(api, { photos: photoService, createUuid }) {
  const unansweredKeys = new Map();

  async function postPhotos(photos, headers) {
    const jpegUris = [];
    try {
      const body = new FormData();
      // Sequential, so that only one full-size bitmap is in memory.
      for (const photo of photos) {
        const jpegUri = await photoService.exportJpeg(photo.uri, calculateExportOptions(photo));
        jpegUris.push(jpegUri);
        body.append('photo', await photoService.readUploadFile(jpegUri));
      }
      const timeoutMs = photos.length * REQUEST_TIMEOUT_MS;
      return await api.POST('/analyses', { body, headers, timeoutMs });
    } finally {
      jpegUris.forEach((uri) => photoService.deleteTemporaryFile(uri));
    }
  }

  function postInput({ photos, text }, headers) {
    return photos
      ? postPhotos(photos, headers)
      : api.POST('/analyses/text', { body: { text }, headers });
  }

  return async function submitInput(input) {
    const serializedInput = JSON.stringify(input);
    const idempotencyKey = unansweredKeys.get(serializedInput) ?? createUuid();
    unansweredKeys.set(serializedInput, idempotencyKey);
    try {
      const { data } = await postInput(input, { 'Idempotency-Key': idempotencyKey });
      unansweredKeys.delete(serializedInput);
      return data.id;
    } catch (error) {
      if (error.code !== SERVER_UNREACHABLE) {
        unansweredKeys.delete(serializedInput);
      }
      throw error;
    }
  };
}
