import { captureState } from './captureState';
import { EMAIL_CODE } from '../fake-server/handlers/accounts';

const initialUrl = '/link-account';
const EXPIRED_CODE_AGE_MS = 11 * 60 * 1000;

async function requestCode(page, email = 'mia@example.com') {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

function enterCode(page, code) {
  return page.getByLabel('6-digit code').fill(code);
}

captureState('link-email-entry', async ({ page, openApp }) => {
  await openApp({ initialUrl });
  return page.getByLabel('Email address');
});

captureState('link-invalid-address', async ({ page, openApp }) => {
  await openApp({ initialUrl });
  await requestCode(page, 'mia.example.com');
  return page.getByText(/doesn't look like an email/);
});

captureState('link-mail-outage', async ({ page, openApp }) => {
  const server = await openApp({ initialUrl });
  server.failOperation('send_email_code', 503, 'mail_unavailable');
  await requestCode(page);
  return page.getByRole('alert');
});

captureState('link-code-entry-with-countdown', async ({ page, openApp }) => {
  await openApp({ initialUrl });
  await requestCode(page);
  await enterCode(page, '4829');
  return page.getByText(/Send a new code in/);
});

captureState('link-wrong-code', async ({ page, openApp }) => {
  await openApp({ initialUrl });
  await requestCode(page, 'mia.alexandra.lindqvist-okafor@students.example.com');
  await enterCode(page, '000000');
  return page.getByText(/That code isn't right/);
});

captureState('link-expired-code', async ({ page, openApp }) => {
  const server = await openApp({ initialUrl });
  server.failOperation('link_email', 422, 'code_expired');
  await requestCode(page);
  await enterCode(page, EMAIL_CODE);
  await page.clock.setFixedTime(Date.now() + EXPIRED_CODE_AGE_MS);
  return page.getByText(/That code has expired/);
});

captureState('link-linked', async ({ page, openApp }) => {
  await openApp({ initialUrl });
  await requestCode(page);
  await enterCode(page, EMAIL_CODE);
  return page.getByText('Your account is linked');
});
