import { fireEvent, screen } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';

import { createFakeAppleSignIn } from '../support/fakeAppleSignIn';
import { flushUpdates, pressControl, renderApp } from '../support/renderApp';

// Apple's button is a native view that exists only on iOS.
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: require('react-native').View,
}));

afterEach(() => jest.restoreAllMocks());

function renderLinkAccount({ initialUrl = '/link-account', serverState, ...overrides } = {}) {
  const appleSignIn = {
    ...createFakeAppleSignIn(),
    checkAvailability: async () => true,
    ...overrides,
  };
  return renderApp({ initialUrl, serverState, services: { appleSignIn } });
}

async function pressAppleButton() {
  fireEvent.press(screen.getByTestId('apple-link-button'));
  await flushUpdates();
}

test('links an Apple ID from Settings', async () => {
  const { server } = await renderLinkAccount({ initialUrl: '/settings' });
  await pressControl('Link with Apple');

  await pressAppleButton();

  expect(server.state.isAppleLinked).toBe(true);
  expect(screen.getByRole('heading', { name: 'Your account is linked' })).toBeVisible();
});

test('offers only email where Sign in with Apple is unavailable', async () => {
  await renderLinkAccount({ checkAvailability: async () => false });

  expect(screen.queryByTestId('apple-link-button')).toBeNull();
  expect(screen.getByLabelText('Email address')).toBeVisible();
});

test('offers only Apple to an account that has an email address', async () => {
  await renderLinkAccount({ serverState: { email: 'mia@example.com' } });

  expect(screen.getByTestId('apple-link-button')).toBeVisible();
  expect(screen.queryByLabelText('Email address')).toBeNull();
});

test("shows no error when Apple's prompt is cancelled", async () => {
  const { server } = await renderLinkAccount({ requestCredential: async () => null });

  await pressAppleButton();

  expect(screen.queryByRole('alert')).toBeNull();
  expect(server.listRequests('link_apple')).toEqual([]);
});

test('explains an Apple outage', async () => {
  const { server } = await renderLinkAccount();
  server.failOperation('link_apple', 503, 'apple_unavailable');

  await pressAppleButton();

  expect(screen.getByRole('alert')).toHaveTextContent(/We can't reach Apple right now/);
});

test("hides Apple's button while the keyboard is open", async () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);

  await renderLinkAccount();

  expect(screen.queryByTestId('apple-link-button')).toBeNull();
});
