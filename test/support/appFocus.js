import { focusManager } from '@tanstack/react-query';
import { act } from 'expo-router/testing-library';

import { flushUpdates } from './renderApp';

beforeEach(() => focusManager.setFocused(true));

/** Moves the app to the foreground or to the background. */
export async function setAppFocused(isFocused) {
  await act(async () => focusManager.setFocused(isFocused));
  await flushUpdates();
}
