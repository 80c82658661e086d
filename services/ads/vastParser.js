import { XMLParser } from 'fast-xml-parser';

import { VastError } from './VastError';

// Every element becomes a list of objects, whatever its count and content.
const xmlParser = new XMLParser({
  alwaysCreateTextNode: true,
  attributeNamePrefix: '',
  ignoreAttributes: false,
  isArray: (name, path, isLeaf, isAttribute) => !isAttribute,
  parseTagValue: false,
  removeNSPrefix: true,
});

/** Returns a document's first stand-alone ad, or null, and the URLs to notify of an error. */
export function parseVastDocument(xml) {
  const [root] = findElements(parseXml(xml), 'VAST');
  // An ad with a `sequence` belongs to a pod of several ads.
  const adElement = findElements(root, 'Ad').find(({ sequence }) => sequence === undefined);
  const [body] = [...findElements(adElement, 'InLine'), ...findElements(adElement, 'Wrapper')];
  return {
    ad: body ? parseAd(adElement.id, body) : null,
    errorUrls: findElements(body ?? root, 'Error').map(getText),
  };
}

function parseXml(xml) {
  try {
    return xmlParser.parse(xml);
  } catch (error) {
    throw new VastError('invalidXml', error.message);
  }
}

function parseAd(adId, body) {
  const [linear] = findElements(body, 'Creatives/Creative/Linear');
  const [wrappedTagUrl] = findElements(body, 'VASTAdTagURI').map(getText);
  const names = ['AdSystem', 'AdTitle'].flatMap((name) => findElements(body, name)).map(getText);
  return {
    reference: [...names, adId].filter(Boolean).join(', '),
    wrappedTagUrl,
    allowsWrapper: !['0', 'false'].includes(body.followAdditionalWrappers),
    mediaFiles: findElements(linear, 'MediaFiles/MediaFile').map(parseMediaFile),
    trackers: [
      ...findElements(body, 'Impression').map((element) => parseTracker('impression', element)),
      ...findElements(linear, 'TrackingEvents/Tracking').map((element) =>
        parseTracker(element.event, element),
      ),
    ],
  };
}

function parseMediaFile(element) {
  const { type, delivery, apiFramework, width, height } = element;
  const longEdge = Math.max(Number(width), Number(height)) || 0;
  return { url: getText(element), type, delivery, apiFramework, longEdge };
}

function parseTracker(event, element) {
  return { event, url: getText(element) };
}

function findElements(parent, path) {
  return path
    .split('/')
    .reduce((elements, name) => elements.flatMap((element) => element?.[name] ?? []), [parent]);
}

function getText(element) {
  return (element['#text'] ?? '').trim();
}
