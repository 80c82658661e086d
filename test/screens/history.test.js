import { fireEvent, screen } from 'expo-router/testing-library';

import { createAnalysis } from '../fake-server/builders';
import { createNumberedAnalyses, createSampleAnalyses } from '../support/historyBuilders';
import {
  pullToRefresh,
  renderHistory,
  searchHistory,
  triggerDeleteAction,
} from '../support/listSteps';
import { enterText, flushUpdates, pressControl } from '../support/renderApp';
import { delayNextReply } from '../support/requestTiming';

async function scrollToEnd() {
  fireEvent(screen.getByTestId('history-list'), 'endReached');
  await flushUpdates();
}

/** Lists 101 analyses, one more than the background fetch loads. */
async function renderLongHistory() {
  const app = await renderHistory(createNumberedAnalyses(101));
  await flushUpdates();
  return app;
}

function listCursors(server) {
  return server.listRequests('list_analyses').map(({ query }) => query.cursor);
}

async function deleteScan(productName) {
  await triggerDeleteAction(productName);
  await pressControl('Delete scan');
}

describe('loading', () => {
  test('shows a skeleton until the first page arrives', async () => {
    await renderHistory([], {
      prepareServer: (server) => server.suspendOperation('list_analyses'),
    });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('lists the scans after a failed load is retried', async () => {
    let restoreOperation;
    await renderHistory(createSampleAnalyses(), {
      prepareServer: (server) => {
        restoreOperation = server.failOperation('list_analyses', 503, 'database_unavailable');
      },
    });
    restoreOperation();

    await pressControl('Try again');

    expect(screen.getByText('Night cream')).toBeVisible();
  });

  test('opens the camera from the empty state', async () => {
    await renderHistory([]);
    expect(screen.getByRole('heading', { name: 'No scans yet' })).toBeVisible();

    await pressControl('Scan a label');

    expect(screen).toHavePathname('/scan/camera');
  });

  test('lists a scan from another phone after pull to refresh', async () => {
    const { server } = await renderHistory(createSampleAnalyses());
    server.state.analyses.unshift(createAnalysis({ productName: 'Toner' }));

    await pullToRefresh('history-list');

    expect(screen.getByText('Toner')).toBeVisible();
  });
});

describe('search and filter', () => {
  test('finds a scan that is not loaded yet', async () => {
    await renderLongHistory();

    await searchHistory(' product 101 ');

    expect(screen.getByText(/^Product/)).toHaveTextContent('Product 101');
  });

  test('sends one request for quickly typed text', async () => {
    const { server } = await renderHistory(createSampleAnalyses());
    await enterText('Search by product name', 'ni');

    await searchHistory('night');

    expect(server.listRequests('list_analyses').map(({ query }) => query.q)).toEqual(['', 'night']);
  });

  test('returns to all scans from a search with no match', async () => {
    await renderHistory(createSampleAnalyses());
    await searchHistory('shampoo');
    expect(screen.getByText('No scans match')).toBeVisible();

    await pressControl('Show all scans');

    expect(await screen.findByText('Night cream')).toBeVisible();
  });

  test('lists only favorites under the Favorites filter', async () => {
    await renderHistory(createSampleAnalyses());

    await pressControl('Favorites');

    expect(screen.getByText('Gentle cleanser')).toBeVisible();
    expect(screen.queryByText('Night cream')).toBeNull();
  });

  test('explains favorites when there are none', async () => {
    await renderHistory([createAnalysis()]);

    await pressControl('Favorites');

    expect(screen.getByText('No favorites yet')).toBeVisible();
  });

  test('applies the search within the favorites', async () => {
    await renderHistory(createSampleAnalyses());
    await pressControl('Favorites');

    await searchHistory('night');

    expect(screen.getByText('No favorites match')).toBeVisible();
  });
});

describe('pagination', () => {
  test('fetches five pages without scrolling', async () => {
    const { server } = await renderLongHistory();

    expect(listCursors(server)).toEqual([undefined, '20', '40', '60', '80']);
  });

  test('fetches the next page at the end of the list', async () => {
    const { server } = await renderLongHistory();
    server.suspendOperation('list_analyses');

    await scrollToEnd();

    expect(listCursors(server).at(-1)).toBe('100');
    expect(screen.getByText('Loading older scans')).toBeVisible();
  });

  test('fetches the next page when the end was reached during a refetch', async () => {
    const { server } = await renderLongHistory();
    const { deliverReply } = delayNextReply(server, 'GET', '/analyses');
    await pullToRefresh('history-list');
    await scrollToEnd();

    await deliverReply();

    expect(listCursors(server).at(-1)).toBe('100');
  });

  test('retries only the page that failed', async () => {
    const { server } = await renderLongHistory();
    const restoreOperation = server.failOperation('list_analyses', 503, 'database_unavailable');
    await scrollToEnd();
    restoreOperation();

    await pressControl('Try again');

    expect(listCursors(server).slice(5)).toEqual(['100', '100']);
    expect(screen.queryByText("We couldn't load older scans.")).toBeNull();
  });
});

describe("scans outside the free plan's 30 days", () => {
  test.each([
    ['some scans are', [createAnalysis()]],
    ['every scan is', []],
  ])('leads to the Paywall when %s hidden', async (_description, visibleAnalyses) => {
    await renderHistory([...visibleAnalyses, ...createNumberedAnalyses(2, { ageInDays: 31 })]);
    expect(screen.getByText(/2 older scans are saved/)).toBeVisible();

    await pressControl('See them with Premium');

    expect(screen).toHavePathname('/paywall');
  });
});

describe('deletion', () => {
  test('sends no request when the confirmation is cancelled', async () => {
    const { server } = await renderHistory(createSampleAnalyses());
    await triggerDeleteAction('Night cream');

    await pressControl('Cancel');

    expect(server.listRequests('delete_analysis')).toEqual([]);
  });

  test('deletes the confirmed scan on the server', async () => {
    const { server } = await renderHistory(createSampleAnalyses());

    await deleteScan('Night cream');

    expect(server.state.analyses).toMatchObject([{ productName: 'Gentle cleanser' }]);
  });

  test('keeps the row hidden through a refetch while the deletion is pending', async () => {
    const { server } = await renderHistory(createSampleAnalyses());
    server.suspendOperation('delete_analysis');
    await deleteScan('Night cream');

    await pullToRefresh('history-list');

    expect(screen.queryByText('Night cream')).toBeNull();
  });

  test('restores the row with a message when the deletion fails', async () => {
    const { server } = await renderHistory(createSampleAnalyses());
    server.failOperation('delete_analysis', 503, 'database_unavailable');

    await deleteScan('Night cream');

    expect(screen.getByText('Night cream')).toBeVisible();
    expect(screen.getByText(/Dewcode is unavailable/)).toBeVisible();
  });

  test('drops the row when Result finds that another phone deleted the scan', async () => {
    const { server } = await renderHistory(createSampleAnalyses());
    server.state.analyses.shift();
    await pressControl(/^Night cream/);

    await pressControl('Back');

    expect(screen.queryByText('Night cream')).toBeNull();
  });
});
