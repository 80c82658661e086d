import { screen } from 'expo-router/testing-library';

import version1Cache from '../fixtures/offlineCacheVersion1.json';
import { createNumberedAnalyses, createSampleAnalyses } from '../support/historyBuilders';
import {
  getRow,
  pullToRefresh,
  relaunchOffline,
  searchHistory,
  triggerDeleteAction,
} from '../support/listSteps';
import {
  flushUpdates,
  pressControl,
  relaunchApp,
  renderApp,
  setOnline,
} from '../support/renderApp';
import { delayNextReply, triggerRefetch } from '../support/requestTiming';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

function renderSampleAccount(initialUrl = '/') {
  const serverState = { analyses: createSampleAnalyses(), blacklist: [{ familyId: 'parabens' }] };
  return renderApp({ initialUrl, serverState });
}

async function relaunchWithoutServer({ server, device }, initialUrl) {
  server.isReachable = false;
  await relaunchApp(device, initialUrl);
}

function storeEntry({ server, device }, name, value) {
  device.services.cacheStorage.values.set(`dewcode.v1.cache.${server.state.userId}.${name}`, value);
}

describe('after a relaunch in airplane mode', () => {
  test('acceptance 8: opens History and a scan from the cache, and disables scanning', async () => {
    const { device } = await renderSampleAccount();

    await relaunchOffline(device);
    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Import from album' })).toBeDisabled();

    await pressControl('History', 'tab');
    expect(screen.getAllByRole('button', { name: /Score/ })).toHaveLength(2);

    await pressControl(/^Night cream/);
    expect(screen.getByLabelText('Score 79 out of 100, Caution')).toBeVisible();
  });

  test('opens the 100th result a year later, although it was never opened', async () => {
    const analyses = createNumberedAnalyses(101);
    const { device } = await renderApp({ serverState: { analyses, profile: { pregnant: true } } });
    await flushUpdates();
    jest.setSystemTime(Date.now() + YEAR_MS);

    await relaunchOffline(device, `/analysis/${analyses[99].id}`);

    expect(screen.getByText('Pregnancy: Retinol')).toBeVisible();
  });

  test('says that a search did not cover the scans beyond the cache', async () => {
    const { device } = await renderApp({ serverState: { analyses: createNumberedAnalyses(101) } });
    await flushUpdates();
    await relaunchOffline(device, '/history');

    await searchHistory('101');

    expect(screen.getByText(/Older ones need a connection/)).toBeVisible();
  });

  test('opens the blacklist with its edits disabled, although it was never opened', async () => {
    const { device } = await renderSampleAccount('/history');

    await relaunchOffline(device, '/blacklist');

    expect(getRow('Parabens')).toHaveProp('accessibilityActions', []);
    expect(screen.getByRole('button', { name: 'Add Sulfates' })).toBeDisabled();
    expect(screen.getByLabelText('Add an ingredient')).toBeDisabled();
  });

  test('refetches History when the connection returns', async () => {
    const { server, device } = await renderSampleAccount();
    await relaunchOffline(device, '/history');
    server.state.analyses[0].productName = 'Day cream';

    await setOnline(device, true);

    expect(screen.getByText('Day cream')).toBeVisible();
  });

  test('opens History although the other entries are corrupt', async () => {
    const app = await renderSampleAccount();
    storeEntry(app, 'account', '{"quota":');
    storeEntry(app, 'blacklist', '[null]');

    await relaunchOffline(app.device, '/history');

    expect(screen.getByText('Night cream')).toBeVisible();
  });

  test.each([
    ['history.0', '/history'],
    ['blacklist', '/blacklist'],
  ])('asks for a connection when the entry %s is corrupt', async (name, url) => {
    const app = await renderSampleAccount();
    storeEntry(app, name, '[{}]');

    await relaunchOffline(app.device, url);

    expect(screen.getByText('This needs a connection')).toBeVisible();
  });

  // Phones hold entries in this format, so the fixture must never be regenerated.
  test('opens a result that was stored in format version 1', async () => {
    const app = await renderApp();
    Object.entries(version1Cache).forEach(([name, data]) =>
      storeEntry(app, name, JSON.stringify(data)),
    );
    await relaunchOffline(app.device);
    expect(screen.getByText('2 of 3 left')).toBeVisible();

    await pressControl(/^Night cream/);

    expect(screen.getByText('You avoid Fragrance')).toBeVisible();
    expect(screen.getByText('Possible match: Retinol')).toBeVisible();
  });
});

describe.each([
  ['in airplane mode', ({ device }, url) => relaunchOffline(device, url)],
  ['while the server is unreachable', relaunchWithoutServer],
])('%s', (_description, relaunchDisconnected) => {
  test('searches the cached scans', async () => {
    await relaunchDisconnected(await renderSampleAccount(), '/history');

    await searchHistory('CREAM night');

    expect(screen.getByRole('button', { name: /Score/ })).toHaveAccessibleName(/^Night cream/);
  });

  test('filters the cached scans by favorite', async () => {
    await relaunchDisconnected(await renderSampleAccount(), '/history');

    await pressControl('Favorites');

    expect(screen.getByRole('button', { name: /Score/ })).toHaveAccessibleName(/^Gentle cleanser/);
  });
});

test.each([
  ['/history', 'Night cream'],
  ['/blacklist', 'Parabens'],
])('shows the retry banner over the cached rows of %s', async (url, rowTitle) => {
  const app = await renderSampleAccount();

  await relaunchWithoutServer(app, url);

  expect(getRow(rowTitle)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

describe('the offline copy', () => {
  test('has the alerts of a changed profile', async () => {
    const { device } = await renderSampleAccount('/settings');
    await pressControl('Pregnant', 'switch');

    await relaunchOffline(device, '/history');

    expect(getRow('Night cream')).toHaveAccessibleName(/Alert: Pregnancy/);
  });

  test('has the alerts of a changed blacklist', async () => {
    const { device } = await renderSampleAccount('/blacklist');
    await pressControl('Add Silicones');

    await relaunchOffline(device, '/history');

    expect(getRow('Night cream')).toHaveAccessibleName(/Alert: Blacklist/);
    expect(screen.queryByText(/don't include your latest/)).toBeNull();
  });

  test("has the new alerts when the change overlaps History's first fetch", async () => {
    let firstFetch;
    const { device } = await renderApp({
      initialUrl: '/blacklist',
      serverState: { analyses: createSampleAnalyses() },
      prepareServer: (server) => (firstFetch = delayNextReply(server, 'GET', '/analyses')),
    });
    await pressControl('Add Silicones');
    await firstFetch.deliverReply();

    await relaunchOffline(device, '/history');

    expect(getRow('Night cream')).toHaveAccessibleName(/Alert: Blacklist/);
  });

  test('warns when its alerts could not be refetched after a change', async () => {
    const { server, device } = await renderSampleAccount('/blacklist');
    server.failOperation('list_analyses', 503, 'database_unavailable');
    await pressControl('Add Silicones');

    await relaunchOffline(device, '/history');

    expect(screen.getByText(/don't include your latest/)).toBeVisible();
  });

  test('omits a deleted scan although History could not be refetched', async () => {
    const { server, device } = await renderSampleAccount('/history');
    const { deliverReply } = delayNextReply(server, 'GET', '/analyses');
    await pullToRefresh('history-list');
    server.failOperation('list_analyses', 503, 'database_unavailable');
    await triggerDeleteAction('Night cream');
    await pressControl('Delete scan');
    await deliverReply();

    await relaunchOffline(device, '/history');

    expect(screen.getByRole('button', { name: /Score/ })).toHaveAccessibleName(/^Gentle cleanser/);
  });

  test("omits the previous user's reply that arrives after an account reset", async () => {
    const { server, device } = await renderSampleAccount('/history');
    const { deliverReply } = delayNextReply(server, 'GET', '/analyses');
    await pullToRefresh('history-list');
    server.state.token = 'another-token';
    await triggerRefetch(device);

    await deliverReply();

    const storedText = [...device.services.cacheStorage.values].join();
    expect(storedText).not.toContain('Night cream');
  });
});
