import { screen } from 'expo-router/testing-library';

import { createBlacklistEntry } from '../fake-server/builders';
import { FAMILIES, INGREDIENTS } from '../fake-server/ingredients';
import {
  getRow,
  pullToRefresh,
  searchIngredients,
  triggerDeleteAction,
} from '../support/listSteps';
import { pressControl, renderApp } from '../support/renderApp';
import { delayNextReply } from '../support/requestTiming';

const FRAGRANCE = { ingredientId: 'parfum' };
const PARABENS = { familyId: 'parabens' };

function renderBlacklist(blacklist = [], prepareServer = undefined) {
  return renderApp({ initialUrl: '/blacklist', serverState: { blacklist }, prepareServer });
}

describe('the list', () => {
  test('explains the blacklist when it is empty', async () => {
    await renderBlacklist();

    expect(screen.getByText(/We'll alert you when it's on a label/)).toBeVisible();
  });

  test('shows a skeleton while loading', async () => {
    await renderBlacklist([], (server) => server.suspendOperation('list_blacklist_entries'));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('offers a retry when loading fails', async () => {
    await renderBlacklist([], (server) =>
      server.failOperation('list_blacklist_entries', 503, 'database_unavailable'),
    );

    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });

  test("shows an ingredient's other names", async () => {
    await renderBlacklist([FRAGRANCE]);

    expect(screen.getByText('Also listed as Parfum, Perfume')).toBeVisible();
  });

  test('mounts only the first rows of a long list', async () => {
    await renderBlacklist([...INGREDIENTS.map(({ id }) => ({ ingredientId: id })), PARABENS]);

    expect(screen.getByText('Aqua')).toBeVisible();
    expect(screen.queryByText('Parabens')).toBeNull();
  });

  test('lists an entry from another phone after pull to refresh', async () => {
    const { server } = await renderBlacklist();
    server.state.blacklist.push(createBlacklistEntry(FRAGRANCE));

    await pullToRefresh('blacklist-list');

    expect(screen.getByText('Fragrance')).toBeVisible();
  });

  test("opens an ingredient's card", async () => {
    await renderBlacklist([{ ingredientId: 'retinol' }]);

    await pressControl(/^Retinol/);

    expect(screen).toHavePathname('/ingredient/retinol');
  });

  test("opens a sheet with a family's members", async () => {
    await renderBlacklist([PARABENS]);

    await pressControl(/^Parabens/);

    expect(screen.getByText('We flag 24 ingredients, including:')).toBeVisible();
    expect(screen.getByText('Propylparaben')).toBeVisible();
  });

  test('offers chips only for families that are not listed', async () => {
    await renderBlacklist(FAMILIES.slice(1).map(({ id }) => ({ familyId: id })));

    expect(screen.getByRole('button', { name: /^Add / })).toHaveAccessibleName('Add Parabens');
  });
});

describe('adding', () => {
  test('adds a suggested family and clears the search', async () => {
    const { server } = await renderBlacklist();
    await searchIngredients('paraben');

    await pressControl('Add Parabens');

    expect(server.state.blacklist).toMatchObject([PARABENS]);
    expect(screen.getByLabelText('Add an ingredient')).toHaveDisplayValue('');
  });

  test('reports a search with no match', async () => {
    await renderBlacklist();

    await searchIngredients('xyzzy');

    expect(screen.getByText('No ingredient found')).toBeVisible();
  });

  test('offers a retry when the search fails', async () => {
    const { server } = await renderBlacklist();
    server.isReachable = false;
    await searchIngredients('retinol');
    server.isReachable = true;

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Add Retinol' })).toBeVisible();
  });

  test('marks a suggestion that is already listed', async () => {
    await renderBlacklist([FRAGRANCE]);

    await searchIngredients('perfume');

    expect(screen.getByText('Already on your blacklist')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add Parfum' })).toBeNull();
  });

  test('shows the entry before the server replies', async () => {
    await renderBlacklist([], (server) => server.suspendOperation('add_blacklist_entry'));

    await pressControl('Add Sulfates');

    expect(getRow('Sulfates')).toHaveTextContent(/The whole family/);
  });

  test('removes the entry with a message when the blacklist is full', async () => {
    await renderBlacklist([], (server) =>
      server.failOperation('add_blacklist_entry', 422, 'blacklist_full'),
    );

    await pressControl('Add Sulfates');

    expect(screen.queryByText('The whole family')).toBeNull();
    expect(screen.getByText(/Your blacklist is full/)).toBeVisible();
  });

  test('shows an entry that the server stored although its reply was lost', async () => {
    const { server } = await renderBlacklist();
    const { dropReply } = delayNextReply(server, 'POST', '/blacklist');
    await pressControl('Add Sulfates');

    await dropReply();

    expect(getRow('Sulfates')).toHaveTextContent(/The whole family/);
  });
});

describe('deleting', () => {
  test('deletes an entry through its accessibility action', async () => {
    const { server } = await renderBlacklist([PARABENS, FRAGRANCE]);

    await triggerDeleteAction('Parabens');

    expect(server.state.blacklist).toMatchObject([FRAGRANCE]);
  });

  test("deletes a family from the family's sheet", async () => {
    const { server } = await renderBlacklist([PARABENS]);
    await pressControl(/^Parabens/);

    await pressControl('Remove from blacklist');

    expect(server.state.blacklist).toEqual([]);
  });

  test('restores the entry when Undo precedes the reply to the deletion', async () => {
    const { server } = await renderBlacklist([PARABENS]);
    const path = `/blacklist/${server.state.blacklist[0].id}`;
    const { deliverReply } = delayNextReply(server, 'DELETE', path);
    await triggerDeleteAction('Parabens');

    await pressControl('Undo');
    await deliverReply();

    expect(server.state.blacklist).toMatchObject([PARABENS]);
    expect(screen.getByText('The whole family')).toBeVisible();
  });

  test('deletes an entry whose addition is still pending', async () => {
    const { server } = await renderBlacklist();
    const { deliverReply } = delayNextReply(server, 'POST', '/blacklist');
    await pressControl('Add Sulfates');

    await triggerDeleteAction('Sulfates');
    await deliverReply();

    expect(server.state.blacklist).toEqual([]);
    expect(screen.queryByText('The whole family')).toBeNull();
  });

  test('restores the entry with a message when the deletion fails', async () => {
    const { server } = await renderBlacklist([PARABENS]);
    server.failOperation('delete_blacklist_entry', 503, 'database_unavailable');

    await triggerDeleteAction('Parabens');

    expect(screen.getByText('The whole family')).toBeVisible();
    expect(screen.getByText(/Dewcode is unavailable/)).toBeVisible();
  });
});
