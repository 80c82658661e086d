import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { createAnalysis } from '../fake-server/builders';
import { createResultOptions, NIGHT_CREAM_SCENARIO } from '../fake-server/resultScenarios';
import { enterText, pressControl, renderApp, setOnline } from '../support/renderApp';

async function openResultFromHistory() {
  const app = await renderApp({ ...createResultOptions(), initialUrl: '/history' });
  await pressControl(/Night cream/);
  return app;
}

async function renameProduct(currentName, newName) {
  await pressControl(currentName);
  await enterText('Product name', newName);
  await pressControl('Save');
}

async function requestDeletion() {
  await pressControl('More actions');
  await pressControl('Delete scan');
}

describe('score and ingredients', () => {
  test('states how many ingredients were recognized', async () => {
    await renderApp(createResultOptions(NIGHT_CREAM_SCENARIO));

    expect(screen.getByText('Today · 12 of 13 ingredients recognized')).toBeVisible();
  });

  test('announces the alerts and the score', async () => {
    await renderApp(createResultOptions(NIGHT_CREAM_SCENARIO));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '3 alerts for you. Score 79 out of 100, Caution.',
    );
  });

  test('explains a deduction with its ingredients and points', async () => {
    await renderApp(createResultOptions({ entries: ['aqua', 'linalool', 'geraniol'] }));

    expect(screen.getByText('2 sensitizers')).toBeVisible();
    expect(screen.getByText('Linalool and Geraniol')).toBeVisible();
    expect(screen.getByText('−8')).toBeVisible();
  });

  test('tags a may-contain ingredient', async () => {
    await renderApp(createResultOptions({ entries: [{ ingredientId: 'aqua', mayContain: true }] }));

    expect(screen.getByRole('button', { name: 'Aqua' })).toHaveTextContent(/May contain/);
  });

  test.each([
    ['Flagged 4', 'Retinol'],
    ['Unrecognized 1', '“Sod um Hyalu”'],
  ])('the filter %s lists %s and hides Aqua', async (filterLabel, expectedName) => {
    await renderApp(createResultOptions(NIGHT_CREAM_SCENARIO));

    await pressControl(filterLabel);

    expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
    expect(screen.queryByText('Aqua')).toBeNull();
  });

  test('renders only the first rows of a list of 300', async () => {
    const unreadEntries = Array.from({ length: 299 }, (_, index) => ({ rawText: `Text ${index}` }));

    await renderApp(createResultOptions({ entries: ['aqua', ...unreadEntries] }));

    expect(screen.getAllByText(/^“Text/).length).toBeLessThan(30);
  });
});

describe('favorite, rename and delete', () => {
  test('saves a favorite', async () => {
    const { server } = await renderApp(createResultOptions());

    await pressControl('Add to favorites');

    expect(server.state.analyses[0].favorite).toBe(true);
  });

  test('shows a favorite before the server replies', async () => {
    const { server } = await renderApp(createResultOptions());
    server.suspendOperation('update_analysis');

    await pressControl('Add to favorites');

    expect(screen.getByRole('button', { name: 'Remove from favorites' })).toBeVisible();
  });

  test('rolls a favorite back with a message when saving fails', async () => {
    const { server } = await renderApp(createResultOptions());
    server.isReachable = false;

    await pressControl('Add to favorites');

    expect(screen.getByRole('button', { name: 'Add to favorites' })).toBeVisible();
    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });

  test("opens the Paywall for a free user's sixth favorite", async () => {
    const { server } = await renderApp(createResultOptions());
    server.state.analyses.push(
      ...Array.from({ length: 5 }, () => createAnalysis({ favorite: true })),
    );

    await pressControl('Add to favorites');

    expect(screen).toHavePathname('/paywall');
  });

  test('saves a trimmed name for an unnamed product', async () => {
    const { server } = await renderApp(createResultOptions({ productName: '' }));

    await renameProduct('Name this product', ' Hand cream ');

    expect(server.state.analyses[0].productName).toBe('Hand cream');
  });

  test('keeps the typed name for another attempt when renaming fails', async () => {
    const { server } = await renderApp(createResultOptions());
    server.isReachable = false;
    await renameProduct('Night cream', 'Hand cream');

    await pressControl('Night cream');

    expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Hand cream');
  });

  test('keeps the scan when the deletion is cancelled', async () => {
    const { server } = await renderApp(createResultOptions());
    await requestDeletion();

    await pressControl('Cancel');

    expect(server.state.analyses).toHaveLength(1);
  });

  test('returns to History without the deleted scan', async () => {
    await openResultFromHistory();
    await requestDeletion();

    await pressControl('Delete');

    expect(screen.getByText('No scans yet')).toBeVisible();
  });
});

describe('loading', () => {
  test('shows a skeleton until the analysis arrives', async () => {
    const prepareServer = (server) => server.suspendOperation('get_analysis');

    await renderApp(createResultOptions({ prepareServer }));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('loads the analysis on a retry after a failure', async () => {
    const { server } = await renderApp(
      createResultOptions({ prepareServer: (newServer) => (newServer.isReachable = false) }),
    );
    server.isReachable = true;

    await pressControl('Try again');

    expect(screen.getByText('Night cream')).toBeVisible();
  });

  test('explains an analysis that is not found', async () => {
    await renderApp(createResultOptions({ ageInDays: 40 }));

    expect(screen.getByRole('heading', { name: "We couldn't find this scan" })).toBeVisible();
  });

  test.each([
    ['running', { stage: 1, isStalled: true }],
    ['failed', { stage: 1, errorCode: 'timeout' }],
  ])('redirects a %s analysis to Progress', async (_status, fields) => {
    const options = createResultOptions(fields);

    await renderApp(options);

    expect(screen).toHavePathname(`${options.initialUrl}/progress`);
  });

  test('disables every edit while offline', async () => {
    const { device } = await renderApp(createResultOptions(NIGHT_CREAM_SCENARIO));

    await setOnline(device, false);

    for (const name of [
      'Night cream',
      'Add to favorites',
      'More actions',
      'Fix 1 entry',
      'Edit list',
      'Add a missing ingredient',
    ]) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
    expect(screen.queryByRole('button', { name: '“Sod um Hyalu”' })).toBeNull();
  });
});
