/** Builds VAST documents whose URLs all belong to a fake ad server. */
export const AD_ORIGIN = 'https://localhost:8180';
export const AD_SETTINGS = { tagUrl: `${AD_ORIGIN}/tag`, reportAddress: 'ads@example.com' };

const TRACKED_EVENTS = ['start', 'firstQuartile', 'midpoint', 'thirdQuartile', 'complete'];

export function buildVast(content = '') {
  return `<?xml version="1.0"?><VAST version="4.2" xmlns="http://www.iab.com/VAST">${content}</VAST>`;
}

export function buildMediaFile({ url = `${AD_ORIGIN}/ad.mp4`, ...overrides } = {}) {
  const attributes = {
    delivery: 'progressive',
    type: 'video/mp4',
    width: 1280,
    height: 360,
    ...overrides,
  };
  const attributeText = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
  return `<MediaFile ${attributeText.join(' ')}>\n<![CDATA[ ${url} ]]>\n</MediaFile>`;
}

export function buildInlineVast(mediaFiles = [buildMediaFile()]) {
  const trackers = TRACKED_EVENTS.map(
    (event) => `<Tracking event="${event}">${AD_ORIGIN}/${event}</Tracking>`,
  );
  return buildVast(`
    <Ad id="0042"><InLine>
      <AdSystem version="1">Example Ads</AdSystem>
      <AdTitle>Thé &amp; biscuits</AdTitle>
      <Error><![CDATA[${AD_ORIGIN}/error?code=[ERRORCODE]]]></Error>
      <Impression>${AD_ORIGIN}/impression</Impression>
      <Impression>about:blank</Impression>
      <Creatives>
        <Creative><CompanionAds /></Creative>
        <Creative><Linear>
          <Duration>00:00:20</Duration>
          <TrackingEvents>${trackers.join('')}</TrackingEvents>
          <VideoClicks><ClickThrough>${AD_ORIGIN}/shop</ClickThrough></VideoClicks>
          <MediaFiles>${mediaFiles.join('')}</MediaFiles>
        </Linear></Creative>
      </Creatives>
    </InLine></Ad>`);
}

export function buildWrapperVast(wrappedPath, attributeText = '') {
  return buildVast(`
    <Ad><Wrapper ${attributeText}>
      <Error>${AD_ORIGIN}/wrapper-error?code=[ERRORCODE]</Error>
      <Impression>${AD_ORIGIN}/wrapper-impression</Impression>
      <VASTAdTagURI>${AD_ORIGIN}${wrappedPath}</VASTAdTagURI>
    </Wrapper></Ad>`);
}
