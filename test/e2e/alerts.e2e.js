import { expect } from '@playwright/test';

import { getButton, submitSampleLabel } from './appSteps';
import { test } from './fixtures';

test('acceptance 6: a label with retinol shows a pregnancy alert', async ({ page, user }) => {
  await user.updateProfile({ pregnant: true });

  await submitSampleLabel(page, 'night-cream.jpg');

  await expect(page.getByText('Pregnancy: Retinol')).toBeVisible();
});

test('acceptance 7: a label with parfum shows a blacklist alert for fragrance', async ({
  page,
  user,
}) => {
  const [fragrance] = await user.fetchJson('GET', '/ingredients?q=fragrance');
  await user.fetchJson('POST', '/blacklist', { ingredientId: fragrance.id });

  await submitSampleLabel(page, 'night-cream.jpg');

  await expect(getButton(page, /^Blacklist: Parfum/)).toContainText('You avoid Fragrance');
});

test('correcting an unrecognized entry of a pasted list raises its alert', async ({
  page,
  user,
}) => {
  await user.updateProfile({ pregnant: true });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/scan/text');
  await page.evaluate(() =>
    navigator.clipboard.writeText('Aqua, Glycerin, Renewal Complex, Squalane, Panthenol'),
  );
  await getButton(page, 'Paste').click();
  await getButton(page, 'Analyze').click();

  await getButton(page, /Fix 1 entry/).click();
  await page.getByRole('searchbox').fill('retinol');
  await page.getByText('Retinol', { exact: true }).click();

  await expect(page.getByText('Pregnancy: Retinol')).toBeVisible();
  await expect(page.getByText('5 of 5 ingredients recognized')).toBeVisible();
});
