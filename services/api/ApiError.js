/** The code of a request that got no reply from the API, in time or at all. */
export const SERVER_UNREACHABLE = 'server_unreachable';

export class ApiError extends Error {
  /** @param {import('./schema').ErrorCode | 'server_unreachable'} code */
  constructor(code, detail, options) {
    super(`${code}: ${detail}`, options);
    this.name = 'ApiError';
    this.code = code;
  }
}

/** A rejection handler for a deletion, which has succeeded if its record is already gone. */
export function ignoreNotFound(error) {
  if (error.code !== 'not_found') {
    throw error;
  }
}

/** A link whose analysis id is not a UUID gets invalid_request instead of not_found. */
export function isAnalysisNotFound(error) {
  return error?.code === 'not_found' || error?.code === 'invalid_request';
}
