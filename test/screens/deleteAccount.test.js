import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createAnalysis, createEntitlement } from '../fake-server/builders';
import { pressControl, renderApp } from '../support/renderApp';
import { delayNextReply, triggerRefetch } from '../support/requestTiming';
import { renderTextEntry } from '../support/scanSteps';

const CONFIRM_LABEL = 'Delete everything';

async function renderConfirmation(options) {
  const app = await renderApp({ initialUrl: '/settings', ...options });
  await pressControl('Delete account');
  return app;
}

test("acceptance 11: deletes the user's scans on the server and returns to Onboarding", async () => {
  const { server } = await renderConfirmation({ serverState: { analyses: [createAnalysis()] } });

  await pressControl(CONFIRM_LABEL);

  expect(server.state.analyses).toEqual([]);
  expect(screen).toHavePathname('/onboarding');
});

test('clears the token and the offline cache', async () => {
  const { device } = await renderConfirmation({ serverState: { analyses: [createAnalysis()] } });

  await pressControl(CONFIRM_LABEL);

  expect(await device.services.secureStorage.getAllKeys()).toEqual([]);
  expect(await device.services.cacheStorage.getAllKeys()).toEqual([]);
});

test('deletes nothing when the confirmation is cancelled', async () => {
  const { server } = await renderConfirmation();

  await pressControl('Cancel');

  expect(screen.queryByRole('button', { name: CONFIRM_LABEL })).toBeNull();
  expect(server.listRequests('delete_account')).toEqual([]);
});

test.each([
  ['an active subscription', { store: 'app_store' }, /continues through the App Store/],
  [
    'a payment that is being retried',
    { store: 'play_store', active: false },
    /continues through Google Play/,
  ],
])('warns that billing continues for %s', async (_name, fields, expectedWarning) => {
  await renderConfirmation({ serverState: { entitlement: createEntitlement(fields) } });

  expect(screen.getByRole('alert')).toHaveTextContent(expectedWarning);
});

test("opens the store's settings from the billing warning", async () => {
  const { device } = await renderConfirmation({
    serverState: { entitlement: createEntitlement() },
  });

  // The first button of that name is the Settings row behind the sheet.
  fireEvent.press(screen.getAllByRole('button', { name: 'Manage subscription' })[1]);

  expect(device.services.openUrl).toHaveBeenCalledWith(expect.stringContaining('apple.com'));
});

test('shows no billing warning to a free user', async () => {
  await renderConfirmation();

  expect(screen.queryByText(/Billing continues/)).toBeNull();
});

test('keeps the confirmation open while deleting', async () => {
  const { server } = await renderConfirmation();
  server.suspendOperation('delete_account');
  await pressControl(CONFIRM_LABEL);

  await pressControl('Close');

  expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeBusy();
});

test('explains a failed deletion and keeps the session', async () => {
  const { server } = await renderConfirmation();
  server.isReachable = false;

  await pressControl(CONFIRM_LABEL);

  expect(screen.getByRole('alert')).toHaveTextContent(/We couldn't finish deleting/);
  expect(screen).toHavePathname('/settings');
});

test('creates no account for a request that gets 401 during the deletion', async () => {
  const { server, device } = await renderConfirmation();
  const { deliverReply } = delayNextReply(server, 'DELETE', '/account');
  await pressControl(CONFIRM_LABEL);

  await triggerRefetch(device);
  await deliverReply();

  expect(server.listRequests('get_account')).toHaveLength(2);
  expect(server.listRequests('create_anonymous_session')).toEqual([]);
});

test('returns to Onboarding when a deletion whose reply was lost is retried', async () => {
  const { server } = await renderConfirmation();
  const { dropReply } = delayNextReply(server, 'DELETE', '/account');
  await pressControl(CONFIRM_LABEL);
  await dropReply();

  await pressControl(CONFIRM_LABEL);

  expect(screen).toHavePathname('/onboarding');
});

test("starts the next account without the deleted one's profile", async () => {
  await renderConfirmation({ serverState: { profile: { pregnant: true } } });
  await pressControl(CONFIRM_LABEL);

  await pressControl('I understand', 'checkbox');
  await pressControl('Continue');

  expect(screen.getByRole('switch', { name: 'Pregnant' })).not.toBeChecked();
});

test("starts the next account without the deleted one's typed list", async () => {
  const { server } = await renderTextEntry('Aqua, Retinol');
  await pressControl('Analyze');
  const analysisId = server.state.analyses[0].id;
  await pressControl('Close');
  await pressControl('Settings', 'tab');
  await pressControl('Delete account');
  await pressControl(CONFIRM_LABEL);
  await pressControl('I understand', 'checkbox');
  await pressControl('Continue');
  await pressControl('Save and continue');

  await act(async () => router.navigate({ pathname: '/scan/text', params: { analysisId } }));

  expect(screen.getByLabelText('Ingredient list')).toHaveDisplayValue('');
});
