import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { createResultOptions } from '../fake-server/resultScenarios';
import { flushUpdates, pressControl, renderApp, setOnline } from '../support/renderApp';

/** Opens an Ingredient Card above Result and History. */
async function renderStackedScreens() {
  const options = createResultOptions({ entries: ['aqua', 'glycerin'] });
  const app = await renderApp({ ...options, initialUrl: '/history' });
  await pressControl(/Score/);
  await pressControl('Glycerin');
  return { ...app, resultUrl: options.initialUrl };
}

test('closes one screen on a double tap of Back', async () => {
  const { resultUrl } = await renderStackedScreens();
  const backButton = screen.getByRole('button', { name: 'Back' });

  act(() => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });
  await flushUpdates();

  expect(screen).toHavePathname(resultUrl);
});

test("announces only the focused screen's offline banner", async () => {
  const { device } = await renderStackedScreens();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await setOnline(device, false);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ["You're offline. Showing saved ratings."],
  ]);
});
