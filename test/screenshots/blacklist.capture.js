import { captureState } from './captureState';
import { swipeRowLeft } from '../browser/controls';

const ENTRIES = [
  { ingredientId: 'parfum' },
  { ingredientId: 'methylisothiazolinone' },
  { ingredientId: 'sodium-hyaluronate' },
  { familyId: 'parabens' },
];

function captureBlacklist(name, { blacklist = ENTRIES, prepareServer }, arrangeState) {
  captureState(`blacklist-${name}`, async ({ page, openApp }) => {
    await openApp({ initialUrl: '/blacklist', serverState: { blacklist }, prepareServer });
    return arrangeState(page);
  });
}

function captureSearch(name, searchText, expectedText) {
  captureBlacklist(name, {}, async (page) => {
    await page.getByRole('searchbox').fill(searchText);
    return page.getByText(expectedText, { exact: true });
  });
}

captureBlacklist('list', {}, (page) => page.getByText('You avoid'));

captureBlacklist('long-name', { blacklist: [{ ingredientId: 'long-name' }, ...ENTRIES] }, (page) =>
  page.getByText('You avoid'),
);

captureBlacklist('empty', { blacklist: [] }, (page) => page.getByText('What do you avoid?'));

captureSearch('suggestions', 'retin', 'Retinol');

captureSearch('already-listed', 'fragrance', 'Already on your blacklist');

captureSearch('no-match', 'xyzzy', 'No ingredient found');

captureBlacklist('swiped', {}, async (page) => {
  await swipeRowLeft(page, page.getByRole('button', { name: /Methylisothiazolinone/ }));
  return page.getByRole('button', { name: 'Delete' });
});

captureBlacklist('undo', {}, async (page) => {
  await swipeRowLeft(page, page.getByRole('button', { name: /Parabens/ }));
  await page.getByRole('button', { name: 'Delete' }).click();
  return page.getByText('Undo');
});

captureBlacklist('family-sheet', {}, async (page) => {
  await page.getByText('Parabens').click();
  return page.getByText('Remove from blacklist');
});

captureBlacklist(
  'loading',
  { prepareServer: (server) => server.suspendOperation('list_blacklist_entries') },
  (page) => page.getByRole('progressbar'),
);

captureBlacklist(
  'failed',
  {
    prepareServer: (server) =>
      server.failOperation('list_blacklist_entries', 503, 'database_unavailable'),
  },
  (page) => page.getByText("We couldn't load this"),
);

captureBlacklist('offline', {}, async (page) => {
  await page.getByText('Often avoided').waitFor();
  await page.context().setOffline(true);
  return page.getByRole('alert');
});
