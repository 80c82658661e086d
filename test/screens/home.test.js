import { act, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { createAnalysis, createEntitlement } from '../fake-server/builders';
import { flushUpdates, pressControl, renderApp, setOnline } from '../support/renderApp';

test.each([
  ['2 of 3 left', { usedCount: 1 }],
  ['0 of 3 left', { usedCount: 3 }],
  ['1 of 4 left', { usedCount: 3, bonusCount: 1 }],
  ['18 of 30 left', { usedCount: 12, entitlement: createEntitlement() }],
])('shows the quota as "%s"', async (expectedText, serverState) => {
  await renderApp({ serverState });

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(
    screen.getByText(new RegExp(`^${serverState.usedCount} used · Resets .*\\b1\\b`)),
  ).toBeVisible();
});

test('names the active profile flags and counts the blacklist', async () => {
  await renderApp({
    serverState: { profile: { pregnant: true }, blacklist: [{ ingredientId: 'parfum' }] },
  });

  expect(screen.getByText('Pregnant')).toBeVisible();
  expect(screen.queryByText('Baby')).toBeNull();
  expect(screen.getByText('1 on your blacklist')).toBeVisible();
});

test('explains how to scan when there are no scans', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Your first scan' })).toBeVisible();
});

test('counts the hidden scans when all are older than 30 days', async () => {
  await renderApp({ serverState: { analyses: [createAnalysis({ ageInDays: 40 })] } });

  expect(screen.getByText('1 older scan is saved')).toBeVisible();
});

test('lists only the last three scans', async () => {
  const analyses = [1, 2, 3, 4].map((number) => createAnalysis({ productName: `Serum ${number}` }));

  await renderApp({ serverState: { analyses } });

  expect(screen.getAllByText(/^Serum/).map(({ props }) => props.children)).toEqual([
    'Serum 1',
    'Serum 2',
    'Serum 3',
  ]);
});

test('keeps Take photo enabled while the quota is loading', async () => {
  await renderApp({ prepareServer: (server) => server.suspendOperation('get_account') });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('loads the quota when Retry is pressed after a failure', async () => {
  const { server } = await renderApp({ prepareServer: (fake) => (fake.isReachable = false) });
  server.isReachable = true;

  await pressControl('Retry');

  expect(screen.getByText('3 of 3 left')).toBeVisible();
});

test('disables the scan buttons under the offline banner', async () => {
  const { device } = await renderApp();

  await setOnline(device, false);

  expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
  for (const name of ['Take photo', 'Import from album', 'Type or paste the list']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('refetches the quota on pull to refresh', async () => {
  const { server } = await renderApp();
  server.state.usedCount = 2;

  await act(async () => {
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
  });
  await flushUpdates();

  expect(screen.getByText('1 of 3 left')).toBeVisible();
});

test('stays on Home when the album picker is cancelled', async () => {
  const { device } = await renderApp();
  device.services.photos.pickPhoto.mockResolvedValue(null);

  await pressControl('Import from album');

  expect(screen).toHavePathname('/');
});

test('explains an album photo that cannot be decoded and deletes its copy', async () => {
  const { photos } = (await renderApp()).device.services;
  photos.readSize.mockRejectedValue(new Error('unsupported image format'));

  await pressControl('Import from album');

  expect(screen.getByText(/We couldn't open that photo/)).toBeOnTheScreen();
  expect(photos.temporaryUris.size).toBe(0);
});
