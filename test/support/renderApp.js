import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { FakeDevice } from './FakeDevice';
import { serializeSession } from './storedSession';
import { ServicesContext } from '../../contexts/ServicesContext';
import { SESSION_STORAGE_KEY } from '../../services/session/sessionStore';
import { FakeServer } from '../fake-server/FakeServer';

// Enough for a chain of several requests, each started by the render that follows the last reply.
const FLUSH_ROUND_COUNT = 8;

// React records a stack for every element that it creates, and Jest sets the depth to 100.
Error.stackTraceLimit = 10;

let currentServer;

afterEach(() => {
  expect(currentServer?.faults ?? []).toEqual([]);
});

/**
 * Launches the whole app against a fake server, on fake timers, and waits for its first requests.
 *
 * @param {object} [options]
 * @param {object} [options.serverState] See `createUserState`.
 * @param {(server: FakeServer) => void} [options.prepareServer] Runs before the first request.
 * @param {object} [options.services] Replacements for the fake device's adapters.
 */
export async function renderApp({
  initialUrl = '/',
  isSignedIn = true,
  serverState,
  prepareServer,
  services,
} = {}) {
  const server = new FakeServer(serverState);
  const device = new FakeDevice(server, services);
  currentServer = server;
  prepareServer?.(server);
  if (isSignedIn) {
    await device.services.secureStorage.setItem(
      SESSION_STORAGE_KEY,
      serializeSession(server.state),
    );
  }
  await launchApp(device, initialUrl);
  return { server, device };
}

/** Closes the app and opens it again on the same device. */
export async function relaunchApp(device, initialUrl = '/') {
  screen.unmount();
  await launchApp(device, initialUrl);
}

async function launchApp(device, initialUrl) {
  const wrapper = ({ children }) => (
    <ServicesContext value={device.services}>{children}</ServicesContext>
  );
  await renderRouter('./app', { initialUrl, wrapper });
  await flushUpdates();
}

/** Lets pending requests and the renders that they cause finish. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function setOnline(device, isOnline) {
  await act(async () => device.setOnline(isOnline));
  await flushUpdates();
}
