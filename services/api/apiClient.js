import createClient from 'openapi-fetch';

import { ApiError, SERVER_UNREACHABLE } from './ApiError';
import { REQUEST_TIMEOUT_MS } from '../../config/api';

/**
 * Returns a client whose calls resolve to `{ data }`, or reject with an `ApiError`.
 * A call's `timeoutMs` option replaces REQUEST_TIMEOUT_MS.
 * `onUnauthorized(token)` is called with each token that the server refuses.
 *
 * @returns {import('openapi-fetch').Client<import('./schema').paths>}
 */
export function createApiClient({ baseUrl, sendRequest, getToken, onUnauthorized }) {
  async function sendAuthenticatedRequest(request) {
    const token = getToken();
    if (token) {
      request.headers.set('Authorization', `Bearer ${token}`);
    }
    const response = await readWholeResponse(sendRequest, request);
    if (response.ok) {
      return response;
    }
    // An error without a code comes from a proxy in front of the API.
    const { code = SERVER_UNREACHABLE, detail = `status is ${response.status}` } = await response
      .json()
      .catch(() => ({}));
    if (code === 'unauthorized') {
      onUnauthorized(token);
    }
    throw new ApiError(code, detail);
  }

  // The system's HTTP cache would keep replies on disk after the account is deleted.
  const headers = { 'Cache-Control': 'no-store' };
  return createClient({ baseUrl, headers, fetch: sendAuthenticatedRequest });
}

/** Buffers the body, so that the timeout also covers a download that stalls. */
async function readWholeResponse(sendRequest, request) {
  const { timeoutMs = REQUEST_TIMEOUT_MS } = request;
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
  request.signal.addEventListener('abort', () => controller.abort());
  try {
    const response = await sendRequest(request, { signal: controller.signal });
    return new Response((await response.text()) || null, { status: response.status });
  } catch (error) {
    throw new ApiError(SERVER_UNREACHABLE, error.message, { cause: error });
  } finally {
    clearTimeout(timeoutId);
  }
}
