import { captureState } from './captureState';
import { createEntitlement, getTimestampFromNow } from '../fake-server/builders';

const initialUrl = '/settings';
const ENTITLEMENTS_BY_STATE = {
  'anonymous-free': null,
  trial: createEntitlement({ isTrial: true, expiresAt: getTimestampFromNow(3) }),
  premium: createEntitlement({ planId: 'annual', expiresAt: getTimestampFromNow(300) }),
  lapsed: createEntitlement({
    active: false,
    willRenew: false,
    expiresAt: getTimestampFromNow(-5),
  }),
};

function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

for (const [state, entitlement] of Object.entries(ENTITLEMENTS_BY_STATE)) {
  captureState(`settings-${state}`, async ({ page, openApp }) => {
    await openApp({
      initialUrl,
      serverState: { entitlement, profile: { pregnant: true, sensitive: true } },
    });
    return page.getByText('Skin profile');
  });
}

captureState('settings-linked', async ({ page, openApp }) => {
  const email = 'mia.alexandra.lindqvist-okafor@students.example.com';
  await openApp({ initialUrl, serverState: { email, isAppleLinked: true } });
  return page.getByText('Sources and method');
});

captureState('settings-loading', async ({ page, openApp }) => {
  await openApp({ initialUrl, prepareServer: (server) => server.suspendOperation('get_account') });
  return page.getByRole('progressbar');
});

captureState('settings-failed', async ({ page, openApp }) => {
  await openApp({ initialUrl, prepareServer: (server) => (server.isReachable = false) });
  return page.getByText("We couldn't load this");
});

captureState('settings-offline', async ({ page, openApp }) => {
  await openApp({ initialUrl });
  await page.getByText('Skin profile').waitFor();
  await page.context().setOffline(true);
  return page.getByRole('alert');
});

captureState('settings-toggle-failed', async ({ page, openApp }) => {
  const server = await openApp({ initialUrl });
  server.failOperation('update_profile', 503, 'database_unavailable');
  await page.getByRole('switch', { name: 'Pregnant' }).click();
  return page.getByText(/We couldn't save/);
});

captureState('settings-delete-confirmation', async ({ page, openApp }) => {
  await openApp({ initialUrl, serverState: { entitlement: createEntitlement() } });
  await clickButton(page, 'Delete account');
  return page.getByText('Delete your account?');
});

captureState('settings-deletion-failed', async ({ page, openApp }) => {
  const server = await openApp({ initialUrl });
  await clickButton(page, 'Delete account');
  server.isReachable = false;
  await clickButton(page, 'Delete everything');
  return page.getByRole('alert');
});

captureState('settings-deleted', async ({ page, openApp }) => {
  await openApp({ initialUrl });
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete everything');
  return page.getByText('Your account was deleted.');
});

captureState('app-render-error', async ({ page, openApp }) => {
  // Settings throws while rendering an account that has no fields.
  await openApp({
    initialUrl,
    prepareServer: (server) => (server.sendRequest = async () => Response.json({})),
  });
  // The development build draws its error overlay over the app's own message.
  await page.addStyleTag({ content: 'body > :not(#root) { display: none !important; }' });
  return page.getByRole('heading', { name: 'Something went wrong' });
});
