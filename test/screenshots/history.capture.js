import { expect } from '@playwright/test';

import { captureState } from './captureState';
import { swipeRowLeft } from '../browser/controls';
import { createAnalysis, createEntitlement } from '../fake-server/builders';
import { createNumberedAnalyses } from '../support/historyBuilders';

const LONG_PRODUCT_NAME =
  'Advanced Overnight Barrier Recovery Cream with Ceramides and Peptides, Dry Skin!';
const UNRECOGNIZED_ENTRY = { rawText: 'Retlnal', closestIngredientId: 'retinol' };

const ANALYSES = [
  { productName: 'Night cream' },
  { productName: 'Gentle cleanser', ageInDays: 3, favorite: true, entries: ['aqua', 'glycerin'] },
  { productName: 'Body butter', ageInDays: 6, entries: ['parfum', 'methylisothiazolinone'] },
  { productName: 'Baby balm', ageInDays: 20, favorite: true, entries: ['squalane', 'panthenol'] },
  { productName: 'Daily sunscreen', ageInDays: 29, entries: ['aqua', 'isopropyl-myristate'] },
].map(createAnalysis);
const HIDDEN_ANALYSES = createNumberedAnalyses(7, { ageInDays: 40 });

function captureHistory(name, { prepareServer, ...serverState }, arrangeState) {
  captureState(`history-${name}`, async ({ page, openApp }) => {
    const server = await openApp({
      initialUrl: '/history',
      prepareServer,
      serverState: {
        profile: { pregnant: true, sensitive: true },
        blacklist: [{ ingredientId: 'parfum' }],
        analyses: ANALYSES,
        ...serverState,
      },
    });
    return arrangeState(page, server);
  });
}

/** Answers every page after the first with `handleRoute`, and scrolls to the end of the list. */
async function scrollToFooter(page, footerText, handleRoute) {
  await page.route(/cursor=/, handleRoute);
  await page.getByText('Product 2', { exact: true }).hover();
  const footer = page.getByText(footerText);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Product 20')).toBeInViewport({ timeout: 500 });
  }).toPass();
  return footer;
}

captureHistory('list', { analyses: [...ANALYSES, ...HIDDEN_ANALYSES] }, (page) =>
  page.getByText('Night cream'),
);

captureHistory('older-hidden', { analyses: [...ANALYSES, ...HIDDEN_ANALYSES] }, (page) =>
  page.getByText('See them with Premium'),
);

captureHistory(
  'row-states',
  {
    analyses: [
      { stage: 1, isStalled: true },
      {
        productName: LONG_PRODUCT_NAME,
        favorite: true,
        entries: ['aqua', 'parfum', 'butylphenyl-methylpropional', UNRECOGNIZED_ENTRY],
      },
      { productName: 'Toner', entries: ['aqua', { rawText: 'Xqzt' }] },
      { productName: 'Hand cream', favorite: true, entries: ['linalool'] },
    ].map(createAnalysis),
  },
  (page) => page.getByText(LONG_PRODUCT_NAME),
);

captureHistory('empty', { analyses: [] }, (page) => page.getByText('No scans yet'));

captureHistory('all-hidden', { analyses: HIDDEN_ANALYSES }, (page) =>
  page.getByText('See them with Premium'),
);

captureHistory('no-match', {}, async (page) => {
  await page.getByRole('searchbox').fill('shampoo');
  return page.getByText('No scans match');
});

captureHistory('no-favorites', { analyses: ANALYSES.slice(0, 1) }, async (page) => {
  await page.getByRole('button', { name: 'Favorites' }).click();
  return page.getByText('No favorites yet');
});

captureHistory('swiped', {}, async (page) => {
  await swipeRowLeft(page, page.getByRole('button', { name: /Body butter/ }));
  return page.getByRole('button', { name: 'Delete' });
});

captureHistory('delete-confirmation', {}, async (page) => {
  await swipeRowLeft(page, page.getByRole('button', { name: /Body butter/ }));
  await page.getByRole('button', { name: 'Delete' }).click();
  return page.getByText('Delete this scan?');
});

captureHistory('next-page', { analyses: createNumberedAnalyses(30) }, (page) =>
  scrollToFooter(page, 'Loading older scans', () => {}),
);

captureHistory('next-page-failed', { analyses: createNumberedAnalyses(30) }, (page) =>
  scrollToFooter(page, "We couldn't load older scans.", (route) => route.abort()),
);

captureHistory('choosing-two', { entitlement: createEntitlement() }, async (page) => {
  await page.getByRole('button', { name: 'Compare' }).click();
  await page.getByRole('checkbox', { name: /Night cream/ }).click();
  await page.getByRole('checkbox', { name: /Body butter/ }).click();
  return page.getByText('Compare these two');
});

captureHistory(
  'loading',
  { prepareServer: (server) => server.suspendOperation('list_analyses') },
  (page) => page.getByRole('progressbar'),
);

captureHistory(
  'failed',
  { prepareServer: (server) => server.failOperation('list_analyses', 503, 'database_unavailable') },
  (page) => page.getByText("We couldn't load this"),
);

captureHistory('retry-banner', {}, async (page, server) => {
  await page.getByText('Night cream').waitFor();
  server.isReachable = false;
  await page.reload();
  return page.getByText("We can't reach Dewcode");
});

captureHistory('stale-alerts', {}, async (page, server) => {
  await page.getByText('Night cream').waitFor();
  server.failOperation('list_analyses', 503, 'database_unavailable');
  await page.getByRole('tab', { name: 'Blacklist' }).click();
  await page.getByRole('button', { name: 'Add Silicones' }).click();
  await page.getByRole('tab', { name: 'History' }).click();
  return page.getByRole('alert');
});

captureHistory('offline', {}, async (page) => {
  await page.getByText('Night cream').waitFor();
  await page.context().setOffline(true);
  return page.getByRole('alert');
});
