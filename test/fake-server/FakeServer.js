import { createUserState } from './builders';
import { findOperation, validateReplyBody, validateRequestBody } from './contract';
import { accountHandlers } from './handlers/accounts';
import { analysisHandlers } from './handlers/analyses';
import { blacklistHandlers } from './handlers/blacklist';
import { catalogueHandlers } from './handlers/catalogue';
import { premiumHandlers } from './handlers/premium';
import { HttpError } from './HttpError';

const HANDLERS = {
  ...accountHandlers,
  ...analysisHandlers,
  ...blacklistHandlers,
  ...catalogueHandlers,
  ...premiumHandlers,
};

/**
 * The API for one user, in memory. Operations are named by their operationId in openapi.json,
 * against which every JSON request and reply is validated.
 */
export class FakeServer {
  isReachable = true;
  /** Contract violations and handler bugs, which the app would see only as a network failure. */
  faults = [];
  #requests = [];
  #interceptors = new Map();

  /** @param {Parameters<typeof createUserState>[0]} [initialState] */
  constructor(initialState) {
    this.state = createUserState(initialState);
  }

  /** Returns `{ params, query, headers, body }` for each request to the operation. */
  listRequests(operationId) {
    return this.#requests.filter((request) => request.operationId === operationId);
  }

  /** Makes the operation fail until the returned function is called. */
  failOperation(operationId, status, code) {
    this.#interceptors.set(operationId, () => Promise.reject(new HttpError(status, code)));
    return () => this.#interceptors.delete(operationId);
  }

  /** Leaves requests to the operation unanswered until the returned function is called. */
  suspendOperation(operationId) {
    let resumeOperation;
    const resumption = new Promise((resolve) => (resumeOperation = resolve));
    this.#interceptors.set(operationId, () => resumption);
    return resumeOperation;
  }

  sendRequest = (request, { signal } = {}) =>
    new Promise((resolve, reject) => {
      if (!this.isReachable) {
        throw new TypeError('Network request failed');
      }
      signal?.addEventListener('abort', () => reject(new Error('request aborted')));
      this.#handleRequest(request).then(resolve, (error) => {
        this.faults.push(error);
        reject(error);
      });
    });

  async #handleRequest(request) {
    const url = new URL(request.url);
    const operation = findOperation(request.method, url.pathname);
    const parsedRequest = {
      operationId: operation.operationId,
      params: { ...url.pathname.match(operation.pathPattern).groups },
      query: Object.fromEntries(url.searchParams),
      headers: Object.fromEntries(request.headers),
      body: await readBody(request),
    };
    validateRequestBody(operation, parsedRequest.body);
    this.#requests.push(parsedRequest);
    const { status, body } = await this.#runHandler(operation, parsedRequest);
    validateReplyBody(operation, status, body);
    return new Response(JSON.stringify(body), { status });
  }

  async #runHandler({ operationId, security, successStatus }, request) {
    try {
      await this.#interceptors.get(operationId)?.();
      if (security && request.headers.authorization !== `Bearer ${this.state.token}`) {
        throw new HttpError(401, 'unauthorized');
      }
      return { status: successStatus, body: HANDLERS[operationId](this.state, request) };
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      return { status: error.status, body: { code: error.code, detail: error.message } };
    }
  }
}

async function readBody(request) {
  if (request.headers.get('content-type')?.startsWith('multipart/form-data')) {
    return request.formData();
  }
  const text = await request.text();
  return text ? JSON.parse(text) : undefined;
}
