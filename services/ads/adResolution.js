import { isHttpsUrl } from './adServerClient';
import { VastError } from './VastError';
import { parseVastDocument } from './vastParser';

const MAX_WRAPPER_COUNT = 5;
const PREFERRED_LONG_EDGE = 1280;

/** Follows `tagUrl` through its wrappers to a playable ad. Resolves to null if there is none. */
export async function resolveAd(client, tagUrl) {
  const errorUrls = [];

  async function loadAdChain(url, wrappers) {
    const { ad, errorUrls: documentErrorUrls } = parseVastDocument(await client.requestText(url));
    errorUrls.push(...documentErrorUrls);
    if (!ad) {
      throw new VastError('noAd', 'the document has no stand-alone Ad');
    }
    if (!ad.wrappedTagUrl) {
      return [...wrappers, ad];
    }
    if (wrappers.length === MAX_WRAPPER_COUNT || wrappers.at(-1)?.allowsWrapper === false) {
      throw new VastError('wrapperLimit', `wrapper ${wrappers.length + 1} is not allowed`);
    }
    return loadAdChain(ad.wrappedTagUrl, [...wrappers, ad]);
  }

  try {
    const chain = await loadAdChain(tagUrl, []);
    const { reference, mediaFiles } = chain.at(-1);
    const trackers = chain.flatMap((ad) => ad.trackers);
    return { reference, mediaUrl: selectMediaFile(mediaFiles).url, trackers, errorUrls };
  } catch (error) {
    client.reportError(errorUrls, error.reason ?? 'other');
    return null;
  }
}

function selectMediaFile(mediaFiles) {
  const getSizeDifference = ({ longEdge }) => Math.abs(longEdge - PREFERRED_LONG_EDGE);
  const [mediaFile] = mediaFiles
    .filter(isPlayable)
    .sort((first, second) => getSizeDifference(first) - getSizeDifference(second));
  if (!mediaFile) {
    throw new VastError('noSupportedMedia', 'no MediaFile is a progressive MP4 over HTTPS');
  }
  return mediaFile;
}

/** An `apiFramework` marks executable content. */
function isPlayable({ url, type, delivery, apiFramework }) {
  return type === 'video/mp4' && delivery === 'progressive' && !apiFramework && isHttpsUrl(url);
}
