import { VAST_ERROR_CODES, VastError } from './VastError';

export const AD_REQUEST_TIMEOUT_MS = 5000;
export const MAX_DOCUMENT_BYTES = 256 * 1024;
const MAX_URLS_PER_EVENT = 30;

const MACRO_PATTERN = /(?:\[|%5B)([A-Z_]+)(?:\]|%5D)/g;
// VAST's value for "known, but withheld by policy".
const WITHHELD_MACRO_VALUE = '-2';

export function isHttpsUrl(url) {
  return /^https:\/\//i.test(url);
}

/** Sends requests to ad servers: over HTTPS, with no cookies and no data about the user. */
export function createAdServerClient(sendRequest) {
  async function requestText(url, macros) {
    if (!isHttpsUrl(url)) {
      throw new VastError('requestFailed', `url is not HTTPS: ${url}`);
    }
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), AD_REQUEST_TIMEOUT_MS);
    try {
      const options = { credentials: 'omit', signal: controller.signal };
      return await readLimitedText(await sendRequest(expandMacros(url, macros), options));
    } catch (error) {
      controller.abort();
      throw new VastError('requestFailed', error.message);
    } finally {
      clearTimeout(timeoutId);
    }
  }

  /** A tracker's failure affects neither playback nor the reward. */
  function notifyTrackers(urls, macros) {
    Promise.allSettled(urls.slice(0, MAX_URLS_PER_EVENT).map((url) => requestText(url, macros)));
  }

  return {
    requestText,
    notifyTrackers,
    reportError: (urls, reason) => notifyTrackers(urls, { ERRORCODE: VAST_ERROR_CODES[reason] }),
  };
}

function expandMacros(url, macros) {
  const values = {
    CACHEBUSTING: String(Math.floor(Math.random() * 1e8)).padStart(8, '0'),
    TIMESTAMP: new Date().toISOString(),
    ...macros,
  };
  return url.replace(MACRO_PATTERN, (_, name) =>
    encodeURIComponent(values[name] ?? WITHHELD_MACRO_VALUE),
  );
}

async function readLimitedText(response) {
  if (!response.ok) {
    throw new Error(`status is ${response.status}`);
  }
  if (!response.body) {
    return '';
  }
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.length;
    if (byteCount > MAX_DOCUMENT_BYTES) {
      throw new Error(`the reply exceeds MAX_DOCUMENT_BYTES, which is ${MAX_DOCUMENT_BYTES}`);
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
}
