import { createApiClient } from '../../services/api/apiClient';

jest.useFakeTimers();

/** Starts a request that gets no reply, and returns what the transport received. */
function startStalledRequest(options) {
  const sendRequest = jest.fn(() => new Promise(() => {}));
  const api = createApiClient({ baseUrl: 'http://localhost', sendRequest, getToken: () => null });
  api.GET('/account', options);
  const [request, { signal }] = sendRequest.mock.lastCall;
  return { request, signal };
}

test.each([
  [29_999, false],
  [30_000, true],
])('after %i ms of a timeoutMs of 30000, aborted is %s', (elapsedMs, expectedAborted) => {
  const { signal } = startStalledRequest({ timeoutMs: 30_000 });

  jest.advanceTimersByTime(elapsedMs);

  expect(signal.aborted).toBe(expectedAborted);
});

test("aborts the request when the caller's signal aborts", () => {
  const controller = new AbortController();
  const { signal } = startStalledRequest({ signal: controller.signal });

  controller.abort();

  expect(signal.aborted).toBe(true);
});

test('asks HTTP caches not to store the reply', () => {
  const { request } = startStalledRequest();

  expect(request.headers.get('Cache-Control')).toBe('no-store');
});
