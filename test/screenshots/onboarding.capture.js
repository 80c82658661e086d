import { captureState } from './captureState';

async function submitDisclaimer(page) {
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

captureState('onboarding-unchecked', async ({ page, openApp }) => {
  await openApp({ isSignedIn: false });
  return page.getByText('Brand-neutral');
});

captureState('onboarding-checked', async ({ page, openApp }) => {
  await openApp({ isSignedIn: false });
  await page.getByRole('checkbox').click();
  return page.getByRole('checkbox', { checked: true });
});

captureState('onboarding-signing-in', async ({ page, openApp }) => {
  const server = await openApp({ isSignedIn: false });
  server.suspendOperation('create_anonymous_session');
  await submitDisclaimer(page);
  return page.getByRole('progressbar');
});

captureState('onboarding-sign-in-failed', async ({ page, openApp }) => {
  const server = await openApp({ isSignedIn: false });
  server.isReachable = false;
  await submitDisclaimer(page);
  return page.getByRole('alert');
});

captureState('onboarding-profile', async ({ page, openApp }) => {
  await openApp({ isSignedIn: false });
  await submitDisclaimer(page);
  await page.getByRole('switch', { name: 'Pregnant' }).click();
  await page.getByRole('switch', { name: 'Sensitive skin' }).click();
  return page.getByText('Save and continue');
});

captureState('onboarding-account-reset', async ({ page, openApp }) => {
  const server = await openApp({
    serverState: { email: 'mia@example.com', profile: { pregnant: true } },
  });
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.endsWith('account')),
  );
  server.state.token = 'another-token';
  await page.reload();
  return page.getByText('Save and continue');
});

captureState('app-unknown-route', async ({ page, openApp }) => {
  await openApp({ initialUrl: '/unknown' });
  return page.getByText('Go to Home');
});
