import Constants from 'expo-constants';
import { screen } from 'expo-router/testing-library';

import { flushUpdates, pressControl, renderApp, setOnline } from '../support/renderApp';
import { delayNextReply } from '../support/requestTiming';

function renderSettings(options) {
  return renderApp({ initialUrl: '/settings', ...options });
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

test('shows a skeleton while the account loads', async () => {
  await renderSettings({ prepareServer: (server) => server.suspendOperation('get_account') });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('loads the account after a failed load is retried', async () => {
  const { server } = await renderSettings({
    prepareServer: (newServer) => (newServer.isReachable = false),
  });
  server.isReachable = true;

  await pressControl('Try again');

  expect(getSwitch('Pregnant')).toBeVisible();
});

test('shows the disclaimer and the app version', async () => {
  Constants.expoConfig.version = '1.2.3';

  await renderSettings();

  expect(screen.getByText(/not medical or professional advice/)).toBeVisible();
  expect(screen.getByText('Dewcode 1.2.3')).toBeVisible();
});

test('shows linked sign-in methods in place of the rows that link them', async () => {
  await renderSettings({ serverState: { email: 'mia@example.com', isAppleLinked: true } });

  expect(screen.getAllByText('Linked')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: /^Link/ })).toBeNull();
});

test('disables every edit while offline', async () => {
  const { device } = await renderSettings();

  await setOnline(device, false);

  expect(getSwitch('Pregnant')).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Link an email' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

describe('profile toggles', () => {
  test('shows a change before the server replies', async () => {
    const { server } = await renderSettings();
    server.suspendOperation('update_profile');

    await pressControl('Pregnant', 'switch');

    expect(getSwitch('Pregnant')).toBeChecked();
  });

  test('saves every change of quick successive taps', async () => {
    const { server } = await renderSettings({ serverState: { profile: { sensitive: true } } });
    const resumeOperation = server.suspendOperation('update_profile');

    for (const name of ['Pregnant', 'Baby', 'Acne-prone', 'Baby']) {
      await pressControl(name, 'switch');
    }
    resumeOperation();
    await flushUpdates();

    expect(server.state.profile).toEqual({
      pregnant: true,
      sensitive: true,
      acneProne: true,
      baby: false,
    });
  });

  test('rolls a failed change back with a message that names it', async () => {
    const { server } = await renderSettings();
    server.isReachable = false;

    await pressControl('Pregnant', 'switch');

    expect(getSwitch('Pregnant')).not.toBeChecked();
    expect(screen.getByText(/We couldn't save “Pregnant”/)).toBeVisible();
  });

  test('keeps an earlier change when a later one fails', async () => {
    const { server } = await renderSettings();
    const resumeOperation = server.suspendOperation('update_profile');
    await pressControl('Pregnant', 'switch');
    await pressControl('Baby', 'switch');
    server.failOperation('update_profile', 503, 'database_unavailable');

    resumeOperation();
    await flushUpdates();

    expect(getSwitch('Pregnant')).toBeChecked();
    expect(getSwitch('Baby')).not.toBeChecked();
  });

  test('refetches the saved scans after a change whose reply was lost', async () => {
    const { server } = await renderSettings();
    const { dropReply } = delayNextReply(server, 'PUT', '/account/profile');
    await pressControl('Pregnant', 'switch');
    const previousRequestCount = server.listRequests('list_analyses').length;

    await dropReply();

    expect(server.listRequests('list_analyses').length).toBeGreaterThan(previousRequestCount);
  });
});
