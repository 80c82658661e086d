import { screen } from 'expo-router/testing-library';

import { pressControl, relaunchApp, renderApp } from '../support/renderApp';

async function submitDisclaimer() {
  await pressControl('I understand', 'checkbox');
  await pressControl('Continue');
}

async function renderProfileSetup() {
  const app = await renderApp({ isSignedIn: false });
  await submitDisclaimer();
  return app;
}

test('acceptance 1: disables Continue while the disclaimer checkbox is unchecked', async () => {
  await renderApp({ isSignedIn: false });

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('opens Profile Setup after the disclaimer is accepted', async () => {
  await renderProfileSetup();

  expect(screen).toHavePathname('/onboarding/profile');
});

test('shows Continue as busy while signing in', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.suspendOperation('create_anonymous_session');

  await submitDisclaimer();

  expect(screen.getByRole('button', { name: 'Continue' })).toBeBusy();
});

test('explains a sign-in that was rate limited', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.failOperation('create_anonymous_session', 429, 'rate_limited');

  await submitDisclaimer();

  expect(screen.getByRole('alert')).toHaveTextContent(/Try again in an hour/);
});

test('creates one account when the user goes back and continues again', async () => {
  const { server } = await renderProfileSetup();

  await pressControl('Back');
  await pressControl('Continue');

  expect(server.listRequests('create_anonymous_session')).toHaveLength(1);
});

test('saves the chosen profile flags', async () => {
  const { server } = await renderProfileSetup();

  await pressControl('Pregnant', 'switch');
  await pressControl('Save and continue');

  expect(server.state.profile).toEqual({
    pregnant: true,
    sensitive: false,
    acneProne: false,
    baby: false,
  });
});

test('opens Home after the profile is saved', async () => {
  await renderProfileSetup();

  await pressControl('Save and continue');

  expect(screen.getByRole('heading', { name: "What's in your bottle?" })).toBeVisible();
});

test('keeps the chosen flags when saving fails', async () => {
  const { server } = await renderProfileSetup();
  server.isReachable = false;

  await pressControl('Pregnant', 'switch');
  await pressControl('Save and continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/We can't reach Dewcode/);
  expect(screen.getByRole('switch', { name: 'Pregnant' })).toBeChecked();
});

test('does not skip Profile Setup after a relaunch', async () => {
  const { device } = await renderProfileSetup();

  await relaunchApp(device);

  expect(screen).toHavePathname('/onboarding');
});
