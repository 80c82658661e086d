import { expect } from '@playwright/test';

import { getButton, isPhotoUpload } from './appSteps';
import { test } from './fixtures';

test.describe('with 0 analyses left', () => {
  test.beforeEach(async ({ page, user }) => {
    await user.exhaustQuota();
    await page.goto('/');
    await page.getByText('0 of 3 left').waitFor();
  });

  test('acceptance 3: Take photo opens the Quota sheet and uploads nothing', async ({ page }) => {
    const requests = [];
    page.on('request', (request) => requests.push(request));

    await getButton(page, 'Take photo').click();

    await expect(page.getByText("You've used this month's free analyses")).toBeVisible();
    expect(requests.filter(isPhotoUpload)).toHaveLength(0);
  });

  test('acceptance 4: a full rewarded ad leaves 1 analysis', async ({ page, user }) => {
    await getButton(page, 'Take photo').click();

    await getButton(page, 'Watch ad for 1 analysis').click();

    await expect(page.getByText('You have 1 analysis to use')).toBeVisible();
    expect((await user.getAccount()).quota.remaining).toBe(1);
  });
});

test('acceptance 10: the monthly plan starts a trial and unlocks the deep card', async ({
  page,
  user,
}) => {
  await page.goto('/ingredient/retinol');
  await getButton(page, /Unlock with Premium/).click();
  await page.getByRole('radio', { name: 'Monthly' }).click();

  await getButton(page, 'Subscribe').click();

  await expect(page.getByText("If you're pregnant", { exact: true })).toBeVisible();
  expect((await user.getAccount()).entitlement).toMatchObject({
    active: true,
    isTrial: true,
    planId: 'monthly',
  });
});
