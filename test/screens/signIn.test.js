import { screen } from 'expo-router/testing-library';

import { enterEmailCode, requestEmailCode } from '../support/accountLinking';
import { pressControl, relaunchApp, renderApp } from '../support/renderApp';
import { delayNextReply, triggerRefetch } from '../support/requestTiming';

const EXISTING_ACCOUNT = { profile: { baby: true } };
const VERIFY_PATH = '/auth/link/email/verify';

async function linkEmailAndContinue() {
  await requestEmailCode();
  await enterEmailCode();
  await pressControl('Continue');
}

async function renderLinkFromSettings() {
  const app = await renderApp({
    initialUrl: '/settings',
    serverState: { existingAccount: EXISTING_ACCOUNT },
  });
  await pressControl('Link an email');
  return app;
}

async function renderLinkFromAccountReset() {
  const app = await renderApp({
    initialUrl: '/settings',
    serverState: { email: 'mia@example.com', profile: { pregnant: true } },
  });
  app.server.state.token = 'another-token';
  await triggerRefetch(app.device);
  await pressControl('Sign in to my account');
  return app;
}

/** Stops after the server has merged the accounts, and before the app has its reply. */
async function renderPendingMerge() {
  const app = await renderLinkFromSettings();
  const delayedReply = delayNextReply(app.server, 'POST', VERIFY_PATH);
  await requestEmailCode();
  await enterEmailCode();
  return { ...app, ...delayedReply };
}

test("continues from Onboarding to Profile Setup with the existing account's flags", async () => {
  const { server } = await renderApp({ isSignedIn: false });
  await pressControl('I understand', 'checkbox');
  await pressControl('Use an Apple or email account');
  server.state.existingAccount = EXISTING_ACCOUNT;

  await linkEmailAndContinue();

  expect(screen).toHavePathname('/onboarding/profile');
  expect(screen.getByRole('switch', { name: 'Baby' })).toBeChecked();
});

test('stays signed in to the existing account after a relaunch', async () => {
  const { device } = await renderLinkFromSettings();
  await linkEmailAndContinue();

  await relaunchApp(device, '/settings');

  expect(screen.getByText('mia@example.com')).toBeVisible();
});

test("ignores a 401 for the merged account's token while the link is pending", async () => {
  const { server, device, deliverReply } = await renderPendingMerge();

  await triggerRefetch(device);
  await deliverReply();

  expect(server.listRequests('create_anonymous_session')).toEqual([]);
  expect(screen.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
});

test('offers to sign in again after the reply of a merge was lost', async () => {
  const { dropReply } = await renderPendingMerge();
  await dropReply();

  await pressControl('Verify code');

  expect(screen.getByRole('button', { name: 'Sign in to my account' })).toBeVisible();
});

describe('after an account reset', () => {
  test("replaces the notice with the recovered account's flags", async () => {
    const { server } = await renderLinkFromAccountReset();
    server.state.existingAccount = EXISTING_ACCOUNT;

    await linkEmailAndContinue();

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('switch', { name: 'Baby' })).toBeChecked();
  });

  test('keeps the previous flags when the address no longer has an account', async () => {
    await renderLinkFromAccountReset();

    await linkEmailAndContinue();

    expect(screen.getByRole('alert')).toHaveTextContent(/We started a new account/);
    expect(screen.getByRole('switch', { name: 'Pregnant' })).toBeChecked();
  });
});
