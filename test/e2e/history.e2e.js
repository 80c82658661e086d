import { expect } from '@playwright/test';

import { getButton, getIngredientRow } from './appSteps';
import { test } from './fixtures';
import { swipeRowLeft } from '../browser/controls';
import { API_URL } from '../browser/environment';

function getScanRows(page) {
  return page.getByRole('button', { name: /Score \d+/ });
}

/** The browser needs the network to load the bundle, so only the API is blocked until then. */
async function relaunchOffline(page) {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await getButton(page, 'Take photo').waitFor();
  await page.context().setOffline(true);
}

test.beforeEach(async ({ user }) => {
  await user.createAnalysis('Toner');
  await user.createAnalysis('Serum');
});

test('acceptance 8: offline, scanning is disabled and History and a scan open from the cache', async ({
  page,
}) => {
  await page.goto('/');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Serum'));

  await relaunchOffline(page);

  await expect(getButton(page, 'Take photo')).toBeDisabled();
  await expect(getButton(page, 'Import from album')).toBeDisabled();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(getScanRows(page)).toContainText(['Serum', 'Toner']);
  await getButton(page, /^Toner/).click();
  await expect(getIngredientRow(page, 'Glycerin')).toBeVisible();
});

test('deletes a swiped scan from History and the server', async ({ page, user }) => {
  await page.goto('/history');

  await swipeRowLeft(page, getButton(page, /^Toner/));
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete scan').click();

  await expect(getScanRows(page)).toHaveText([/Serum/]);
  await expect.poll(() => user.listProductNames()).toEqual(['Serum']);
});
