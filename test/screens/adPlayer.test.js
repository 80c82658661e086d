import { act, screen } from 'expo-router/testing-library';

import { STALL_TIMEOUT_MS } from '../../hooks/useAdPlayback';
import { setAppFocused } from '../support/appFocus';
import { createFakeAdServer } from '../support/fakeAdServer';
import { getLatestPlayer } from '../support/fakeVideo';
import { advanceTime, flushUpdates, pressControl, renderApp } from '../support/renderApp';

async function startAd() {
  const app = await renderApp({
    initialUrl: '/quota',
    serverState: { usedCount: 3 },
    services: { rewardedAds: createFakeAdServer().rewardedAds },
  });
  await pressControl('Watch ad for 1 analysis');
  return app;
}

async function emitPlayerEvent(eventName, payload) {
  await act(async () => getLatestPlayer().emitEvent(eventName, payload));
  await flushUpdates();
}

test('labels the ad and counts down to the reward', async () => {
  await startAd();

  await emitPlayerEvent('timeUpdate', { currentTime: 5 });

  expect(screen.getByText('Ad')).toBeOnTheScreen();
  expect(screen.getByText('Reward in 15 seconds')).toBeOnTheScreen();
});

test('adds an analysis when the video plays to its end', async () => {
  await startAd();
  await emitPlayerEvent('timeUpdate', { currentTime: 19.9 });

  await emitPlayerEvent('playToEnd');

  expect(screen.getByText('You have 1 analysis to use')).toBeOnTheScreen();
});

test('claims no reward for an ad that is closed early', async () => {
  const { server } = await startAd();
  await emitPlayerEvent('timeUpdate', { currentTime: 19 });

  await pressControl('Close ad');

  expect(screen.getByRole('alert')).toHaveTextContent(/Watch the ad to the end/);
  expect(server.listRequests('grant_reward')).toEqual([]);
});

test('plays another ad after one was closed early', async () => {
  await startAd();
  await pressControl('Close ad');

  await pressControl('Watch ad for 1 analysis');

  expect(screen.getByRole('button', { name: 'Close ad' })).toBeOnTheScreen();
});

test.each([
  ['fails', () => emitPlayerEvent('statusChange', { status: 'error' })],
  ['ends without having played', () => emitPlayerEvent('playToEnd')],
  ['stalls', () => advanceTime(STALL_TIMEOUT_MS)],
])('closes with an explanation when the video %s', async (_, interruptPlayback) => {
  await startAd();

  await interruptPlayback();

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be played/);
});

test('pauses in the background without timing out', async () => {
  await startAd();

  await setAppFocused(false);
  await advanceTime(STALL_TIMEOUT_MS);

  expect(getLatestPlayer().playing).toBe(false);
  expect(screen.getByRole('button', { name: 'Close ad' })).toBeOnTheScreen();
});

test('resumes in the foreground', async () => {
  await startAd();
  await setAppFocused(false);

  await setAppFocused(true);

  expect(getLatestPlayer().playing).toBe(true);
});

test('can be resumed after the system pauses it', async () => {
  await startAd();
  await act(async () => getLatestPlayer().pause());

  await pressControl('Play');

  expect(getLatestPlayer().playing).toBe(true);
});

test('can be muted', async () => {
  await startAd();

  await pressControl('Mute');

  expect(getLatestPlayer().muted).toBe(true);
});

describe('reporting', () => {
  test('pauses the ad', async () => {
    await startAd();

    await pressControl('Report this ad');

    expect(getLatestPlayer().playing).toBe(false);
  });

  test('opens an email that identifies the ad', async () => {
    const { device } = await startAd();
    await pressControl('Report this ad');

    await pressControl('Write an email');

    const url = new URL(device.services.openUrl.mock.lastCall[0]);
    expect(url.pathname).toBe('ads@example.com');
    expect(url.searchParams.get('body')).toContain('Example Ads, Thé & biscuits, 0042');
  });

  test('shows the address when there is no mail app', async () => {
    const { device } = await startAd();
    device.services.openUrl.mockRejectedValue(new Error('no application handles mailto'));
    await pressControl('Report this ad');

    await pressControl('Write an email');

    expect(screen.getByRole('alert')).toHaveTextContent(/Write to ads@example.com/);
  });
});
