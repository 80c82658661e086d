import { screen } from 'expo-router/testing-library';

import { enterEmailCode, requestEmailCode } from '../support/accountLinking';
import { advanceTime, enterText, pressControl, renderApp, setOnline } from '../support/renderApp';

const LINKED_HEADING = { name: 'Your account is linked' };

async function renderEmailEntry() {
  const app = await renderApp({ initialUrl: '/settings' });
  await pressControl('Link an email');
  return app;
}

async function renderCodeEntry() {
  const app = await renderEmailEntry();
  await requestEmailCode();
  return app;
}

/** Moves the clock without running timers, as happens while the user is in their mail app. */
async function resumeAfter(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(250);
}

describe('email entry', () => {
  test('sends a code to the address without its surrounding spaces', async () => {
    const { server } = await renderEmailEntry();

    await requestEmailCode(' mia@example.com ');

    expect(server.listRequests('send_email_code')[0].body).toEqual({ email: 'mia@example.com' });
  });

  test('explains an invalid address', async () => {
    await renderEmailEntry();

    await requestEmailCode('mia.example.com');

    expect(screen.getByText("That doesn't look like an email address.")).toBeVisible();
  });

  test('explains a mail outage and keeps the address', async () => {
    const { server } = await renderEmailEntry();
    server.failOperation('send_email_code', 503, 'mail_unavailable');

    await requestEmailCode();

    expect(screen.getByRole('alert')).toHaveTextContent(/We can't send email right now/);
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('mia@example.com');
  });

  test('disables sending while offline', async () => {
    const { device } = await renderEmailEntry();
    await enterText('Email address', 'mia@example.com');

    await setOnline(device, false);

    expect(screen.getByRole('button', { name: 'Email me a code' })).toBeDisabled();
  });
});

describe('code entry', () => {
  test('links the account with a pasted code that has spaces', async () => {
    await renderCodeEntry();

    await enterEmailCode(' 482 915 ');

    expect(screen.getByRole('heading', LINKED_HEADING)).toBeVisible();
  });

  test('does not verify an incomplete code', async () => {
    const { server } = await renderCodeEntry();

    await enterEmailCode('48291');

    expect(server.listRequests('link_email')).toEqual([]);
  });

  test('explains a wrong code and clears the field', async () => {
    await renderCodeEntry();

    await enterEmailCode('000000');

    expect(screen.getByText(/That code isn't right/)).toBeVisible();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test.each([
    ['code_expired', 422, /That code has expired/],
    ['already_linked', 409, /already signed in to a different/],
  ])('explains %s', async (errorCode, status, expectedMessage) => {
    const { server } = await renderCodeEntry();
    server.failOperation('link_email', status, errorCode);

    await enterEmailCode();

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('verifies the same code again after a network failure', async () => {
    const { server } = await renderCodeEntry();
    server.isReachable = false;
    await enterEmailCode();
    server.isReachable = true;

    await pressControl('Verify code');

    expect(screen.getByRole('heading', LINKED_HEADING)).toBeVisible();
  });

  test('counts time in the background toward the resend countdown', async () => {
    await renderCodeEntry();

    await resumeAfter(20_000);

    expect(screen.getByRole('button', { name: 'Send a new code in 10 seconds' })).toBeDisabled();
  });

  test('sends a new code and restarts the countdown', async () => {
    const { server } = await renderCodeEntry();
    await resumeAfter(30_000);

    await pressControl('Send a new code');

    expect(server.listRequests('send_email_code')).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Send a new code in 30 seconds' })).toBeDisabled();
  });

  test.each(['Use a different email', 'Back'])(
    'returns to the typed address on %s',
    async (name) => {
      await renderCodeEntry();

      await pressControl(name);

      expect(screen.getByLabelText('Email address')).toHaveDisplayValue('mia@example.com');
    },
  );
});

test('shows the linked address in Settings', async () => {
  await renderCodeEntry();
  await enterEmailCode();

  await pressControl('Continue');

  expect(screen).toHavePathname('/settings');
  expect(screen.getByText('mia@example.com')).toBeVisible();
});
