import { screen } from 'expo-router/testing-library';

import { advanceTime, pressControl, relaunchApp, renderApp } from '../support/renderApp';

const HOME_HEADING = { name: "What's in your bottle?" };

async function relaunchWithRefusedToken(serverState) {
  const app = await renderApp({ serverState });
  app.server.state.token = 'another-token';
  await relaunchApp(app.device);
  return app;
}

test('signs in anonymously once when several requests get 401', async () => {
  const { server } = await relaunchWithRefusedToken();

  expect(server.listRequests('create_anonymous_session')).toHaveLength(1);
});

test('opens Profile Setup with the previous flags after a 401', async () => {
  await relaunchWithRefusedToken({ profile: { pregnant: true } });

  expect(screen.getByRole('alert')).toHaveTextContent(/We started a new account/);
  expect(screen.getByRole('switch', { name: 'Pregnant' })).toBeChecked();
});

test('tells a linked user how to get their account back after a 401', async () => {
  await relaunchWithRefusedToken({ email: 'mia@example.com' });

  expect(screen.getByRole('button', { name: 'Sign in to my account' })).toBeVisible();
});

test("deletes the previous user's cache after a 401", async () => {
  const { server, device } = await relaunchWithRefusedToken();

  const cacheKeys = await device.services.cacheStorage.getAllKeys();

  expect(cacheKeys.filter((key) => !key.includes(server.state.userId))).toEqual([]);
});

test('keeps the account when the server is unreachable', async () => {
  const { server, device } = await renderApp();
  server.isReachable = false;

  await relaunchApp(device);

  expect(screen.getByRole('heading', HOME_HEADING)).toBeVisible();
});

test('shows the retry banner when a reply takes longer than 15 seconds', async () => {
  const { server, device } = await renderApp();
  server.suspendOperation('get_account');
  await relaunchApp(device);

  await advanceTime(15_000);

  expect(screen.getByText("We can't reach Dewcode")).toBeVisible();
});

test('hides the retry banner after a successful retry', async () => {
  const { server, device } = await renderApp();
  server.isReachable = false;
  await relaunchApp(device);
  server.isReachable = true;

  await pressControl('Retry');

  expect(screen.queryByText("We can't reach Dewcode")).toBeNull();
});

test('opens the same account after a keychain error is retried', async () => {
  const { device } = await renderApp();
  jest.spyOn(device.services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));
  await relaunchApp(device);

  await pressControl('Try again');

  expect(screen.getByRole('heading', HOME_HEADING)).toBeVisible();
});

test('leads from an unknown route to Home', async () => {
  await renderApp({ initialUrl: '/unknown' });

  await pressControl('Go to Home');

  expect(screen.getByRole('heading', HOME_HEADING)).toBeVisible();
});
