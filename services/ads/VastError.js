/** The values that VAST defines for the [ERRORCODE] macro. */
export const VAST_ERROR_CODES = {
  invalidXml: 100,
  requestFailed: 301,
  wrapperLimit: 302,
  noAd: 303,
  mediaTimeout: 402,
  noSupportedMedia: 403,
  playbackFailed: 405,
  other: 900,
};

export class VastError extends Error {
  /** @param {keyof typeof VAST_ERROR_CODES} reason */
  constructor(reason, detail) {
    super(`${reason}: ${detail}`);
    this.name = 'VastError';
    this.reason = reason;
  }
}
