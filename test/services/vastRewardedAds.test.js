import { AD_REQUEST_TIMEOUT_MS, MAX_DOCUMENT_BYTES } from '../../services/ads/adServerClient';
import { createFakeAdServer } from '../support/fakeAdServer';
import {
  AD_ORIGIN,
  AD_SETTINGS,
  buildInlineVast,
  buildMediaFile,
  buildVast,
  buildWrapperVast,
} from '../support/vastDocuments';

/** Loads and shows an ad, reports each of `playedFractions`, and ends with `outcome`. */
async function playAd(rewardedAds, { playedFractions = [], outcome = 'closed' } = {}) {
  let shownAd;
  await rewardedAds.load();
  const result = await rewardedAds.show(({ ad, onProgress, onEnd }) => {
    shownAd = ad;
    playedFractions.forEach((fraction) => onProgress(fraction));
    onEnd(outcome);
  });
  return { ad: shownAd, result };
}

function buildWrapperChain(wrapperCount) {
  const paths = ['/tag', ...Array.from({ length: wrapperCount }, (_, index) => `/${index}`)];
  return Object.fromEntries(
    paths.map((path, index) => [
      path,
      index < wrapperCount ? buildWrapperVast(paths[index + 1]) : buildInlineVast(),
    ]),
  );
}

afterEach(() => jest.useRealTimers());

describe('load', () => {
  test('sends no request without a tag', async () => {
    const { rewardedAds, requestedPaths } = createFakeAdServer({}, null);

    expect(await rewardedAds.load()).toBe(false);
    expect(requestedPaths).toEqual([]);
  });

  test.each([
    ['an empty reply', null],
    ['a document without an ad', buildVast()],
    ['an HTML page', '<html><body>Sign in to Wi-Fi</body></html>'],
    ['truncated XML', '<VAST><Ad><InLine><Impression><![CDATA[https'],
    ['an ad pod', buildInlineVast().replace('<Ad ', '<Ad sequence="1" ')],
    ['an oversized document', buildInlineVast() + ' '.repeat(MAX_DOCUMENT_BYTES)],
  ])('finds no ad in %s', async (_, document) => {
    const { rewardedAds } = createFakeAdServer({ '/tag': document });

    expect(await rewardedAds.load()).toBe(false);
  });

  test('finds no ad in a reply with an error status', async () => {
    const { rewardedAds, sendRequest } = createFakeAdServer();
    sendRequest.mockResolvedValue(new Response(buildInlineVast(), { status: 500 }));

    expect(await rewardedAds.load()).toBe(false);
  });

  test('aborts a request after AD_REQUEST_TIMEOUT_MS', async () => {
    jest.useFakeTimers();
    const { rewardedAds, sendRequest } = createFakeAdServer();
    sendRequest.mockImplementation(
      (url, { signal }) =>
        new Promise((resolve, reject) => signal.addEventListener('abort', reject)),
    );

    const loading = rewardedAds.load();
    await jest.advanceTimersByTimeAsync(AD_REQUEST_TIMEOUT_MS);

    expect(await loading).toBe(false);
  });

  test.each([
    [5, true],
    [6, false],
  ])('with %i wrappers resolves to %s', async (wrapperCount, expected) => {
    const { rewardedAds } = createFakeAdServer(buildWrapperChain(wrapperCount));

    expect(await rewardedAds.load()).toBe(expected);
  });

  test.each([
    [302, 'a wrapper loop', { '/tag': buildWrapperVast('/tag') }],
    [
      302,
      'a forbidden second wrapper',
      { ...buildWrapperChain(2), '/tag': buildWrapperVast('/0', 'followAdditionalWrappers="0"') },
    ],
    [303, 'a wrapper around no ad', { '/tag': buildWrapperVast('/empty'), '/empty': buildVast() }],
  ])('reports error %i for %s', async (errorCode, _, documentsByPath) => {
    const { rewardedAds, requestedPaths } = createFakeAdServer(documentsByPath);

    await rewardedAds.load();

    expect(requestedPaths.at(-1)).toBe(`/wrapper-error?code=${errorCode}`);
  });

  test.each([
    { apiFramework: 'VPAID' },
    { type: 'video/x-flv' },
    { delivery: 'streaming' },
    { url: 'http://localhost/ad.mp4' },
  ])('reports error 403 if the only media file has %j', async (attributes) => {
    const document = buildInlineVast([buildMediaFile(attributes)]);
    const { rewardedAds, requestedPaths } = createFakeAdServer({ '/tag': document });

    await rewardedAds.load();

    expect(requestedPaths).toEqual(['/tag', '/error?code=403']);
  });

  test('withholds the macros that identify the user', async () => {
    const tagUrl = `${AD_ORIGIN}/tag?ifa=[IFA]&location=%5BLATLONG%5D&random=[CACHEBUSTING]`;
    const { rewardedAds, requestedPaths } = createFakeAdServer({}, { ...AD_SETTINGS, tagUrl });

    await rewardedAds.load();

    expect(requestedPaths[0]).toMatch(/^\/tag\?ifa=-2&location=-2&random=\d{8}$/);
  });
});

describe('show', () => {
  test.each([
    ['completed', { rewarded: true, hasFailed: false }],
    ['closed', { rewarded: false, hasFailed: false }],
    ['playbackFailed', { rewarded: false, hasFailed: true }],
  ])('resolves the outcome %s to %j', async (outcome, expected) => {
    const { result } = await playAd(createFakeAdServer().rewardedAds, { outcome });

    expect(result).toEqual(expected);
  });

  test('plays the media file whose size is closest to a phone screen', async () => {
    const mediaFiles = [640, 1024, 3840].map((width) =>
      buildMediaFile({ width, url: `${AD_ORIGIN}/${width}.mp4` }),
    );
    const { rewardedAds } = createFakeAdServer({ '/tag': buildInlineVast(mediaFiles) });

    const { ad } = await playAd(rewardedAds);

    expect(ad.mediaUrl).toBe(`${AD_ORIGIN}/1024.mp4`);
  });

  test('notifies each HTTPS tracker of the chain once, and never the click-through', async () => {
    const { rewardedAds, requestedPaths } = createFakeAdServer(buildWrapperChain(1));

    await playAd(rewardedAds, { playedFractions: [0.1, 0.2, 0.3, 0.8], outcome: 'completed' });

    expect(requestedPaths).toEqual([
      '/tag',
      '/0',
      '/wrapper-impression',
      '/impression',
      '/start',
      '/firstQuartile',
      '/midpoint',
      '/thirdQuartile',
      '/complete',
    ]);
  });

  test('reports error 405 and no impression if playback never starts', async () => {
    const { rewardedAds, requestedPaths } = createFakeAdServer();

    await playAd(rewardedAds, { playedFractions: [0], outcome: 'playbackFailed' });

    expect(requestedPaths).toEqual(['/tag', '/error?code=405']);
  });

  test('sends no cookies and no headers', async () => {
    const { rewardedAds, sendRequest } = createFakeAdServer();

    await playAd(rewardedAds, { playedFractions: [0.1] });

    const expectedCall = [expect.any(String), { credentials: 'omit', signal: expect.anything() }];
    expect(sendRequest.mock.calls).toEqual([expectedCall, expectedCall, expectedCall]);
  });

  test('does not show a loaded ad twice', async () => {
    const { rewardedAds } = createFakeAdServer();
    await playAd(rewardedAds, { outcome: 'completed' });

    const result = await rewardedAds.show(({ onEnd }) => onEnd('completed'));

    expect(result.rewarded).toBe(false);
  });
});
