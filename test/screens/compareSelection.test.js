import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createAnalysis, createEntitlement } from '../fake-server/builders';
import { createNumberedAnalyses } from '../support/historyBuilders';
import { renderHistory, searchHistory } from '../support/listSteps';
import { pressControl } from '../support/renderApp';

async function startSelection(analyses = createNumberedAnalyses(3)) {
  await renderHistory(analyses, { entitlement: createEntitlement() });
  await pressControl('Compare');
  return analyses.map(({ id }) => id);
}

async function toggleProducts(...productNumbers) {
  for (const productNumber of productNumbers) {
    await pressControl(new RegExp(`^Product ${productNumber}`), 'checkbox');
  }
}

test('opens the Paywall for a free user', async () => {
  await renderHistory(createNumberedAnalyses(2));

  await pressControl('Compare');

  expect(screen).toHavePathname('/paywall');
});

test('opens Compare with the two selected scans, across a search', async () => {
  const [firstId, , secondId] = await startSelection();
  await toggleProducts(1);
  await searchHistory('Product 3');
  await toggleProducts(3);

  await pressControl('Compare these two');

  expect(screen).toHavePathnameWithParams(`/compare?firstId=${firstId}&secondId=${secondId}`);
});

test('disables the button again when a scan is deselected', async () => {
  await startSelection();

  await toggleProducts(1, 2, 1);

  expect(screen.getByRole('button', { name: 'Choose 1 more scan' })).toBeDisabled();
});

test('replaces the earliest selection with a third one', async () => {
  await startSelection();

  await toggleProducts(1, 2, 3);

  expect(screen.getByRole('checkbox', { checked: false })).toHaveAccessibleName(/^Product 1/);
});

test('disables a running scan', async () => {
  await startSelection([createAnalysis({ stage: 1 }), ...createNumberedAnalyses(2)]);

  expect(screen.getByRole('checkbox', { name: /Running/ })).toBeDisabled();
});

test('explains that one finished scan is too few', async () => {
  await startSelection(createNumberedAnalyses(1));

  expect(screen.getByText('You need two finished scans to compare.')).toBeVisible();
});

test('ends the selection on Cancel', async () => {
  await startSelection();

  await pressControl('Cancel');

  expect(screen.queryAllByRole('checkbox')).toEqual([]);
});

if (Platform.OS === 'android') {
  test('ends the selection on the back button, and stays on History', async () => {
    await startSelection();

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('button', { name: 'Compare' })).toBeVisible();
  });
}
