import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, enterText, flushUpdates, relaunchApp, renderApp } from './renderApp';

const SEARCH_DELAY_MS = 200;

export function renderHistory(analyses, { prepareServer, ...serverState } = {}) {
  return renderApp({
    initialUrl: '/history',
    serverState: { analyses, ...serverState },
    prepareServer,
  });
}

export async function relaunchOffline(device, initialUrl) {
  await act(async () => device.setOnline(false));
  await relaunchApp(device, initialUrl);
}

export async function searchHistory(searchText) {
  await enterText('Search by product name', searchText);
  await advanceTime(SEARCH_DELAY_MS);
}

export async function searchIngredients(searchText) {
  await enterText('Add an ingredient', searchText);
  await advanceTime(SEARCH_DELAY_MS);
}

export function getRow(title) {
  return screen.getByRole('button', { name: new RegExp(`^${title}`) });
}

/** Jest cannot swipe a row open, so this uses the screen reader's equivalent. */
export async function triggerDeleteAction(title) {
  fireEvent(getRow(title), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await flushUpdates();
}

export async function pullToRefresh(listTestId) {
  await act(async () => {
    screen.getByTestId(listTestId).props.refreshControl.props.onRefresh();
  });
  await flushUpdates();
}
