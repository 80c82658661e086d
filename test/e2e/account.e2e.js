import { expect } from '@playwright/test';

import { getButton, getScoreGauge, takePhoto } from './appSteps';
import { test } from './fixtures';
import { findSignInCode } from './serverProcess';

function getDisclaimerCheckbox(page) {
  return page.getByRole('checkbox', { name: 'I understand' });
}

async function linkEmail(user, email) {
  await expect(await user.sendRequest('POST', '/auth/link/email', { email })).toBeOK();
  await user.fetchJson('POST', '/auth/link/email/verify', { email, code: findSignInCode(email) });
}

async function signInByEmail(page, email) {
  await getDisclaimerCheckbox(page).click();
  await getButton(page, 'Use an Apple or email account').click();
  await page.getByLabel('Email address').fill(email);
  await getButton(page, 'Email me a code').click();
  await page.getByText('Check your email').waitFor();
  await page.getByLabel('6-digit code').fill(findSignInCode(email));
  await page.getByText('Welcome back').waitFor();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Save and continue').click();
}

test('acceptance 1: Continue is disabled while the disclaimer is unchecked', async ({
  freshPage,
}) => {
  await freshPage.goto('/');

  await expect(getDisclaimerCheckbox(freshPage)).not.toBeChecked();
  await expect(getButton(freshPage, 'Continue')).toBeDisabled();
});

test('a new user goes from Onboarding to a scored Result for their profile', async ({
  freshPage,
}) => {
  await freshPage.goto('/');
  await getDisclaimerCheckbox(freshPage).click();
  await getButton(freshPage, 'Continue').click();
  await freshPage.getByRole('switch', { name: 'Acne-prone' }).click();
  await getButton(freshPage, 'Save and continue').click();

  await takePhoto(freshPage);
  await getButton(freshPage, 'Analyze').click();

  await expect(getScoreGauge(freshPage)).toHaveAccessibleName('Score 79 out of 100, Caution');
  await expect(freshPage.getByText('Acne-prone: Isopropyl Myristate')).toBeVisible();
});

test('signing in by email on a fresh install restores the scans', async ({ freshPage, user }) => {
  const email = `${user.session.userId}@example.com`;
  await user.createAnalysis('Toner');
  await linkEmail(user, email);
  await freshPage.goto('/');

  await signInByEmail(freshPage, email);

  await expect(getButton(freshPage, /^Toner/)).toBeVisible();
});

test('acceptance 11: deleting the account returns to Onboarding, and its analyses are 404', async ({
  page,
  user,
}) => {
  const analysisId = await user.createAnalysis('Toner');
  await page.goto('/settings');

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete everything').click();

  await expect(getDisclaimerCheckbox(page)).toBeVisible();
  const response = await user.sendRequest('GET', `/analyses/${analysisId}`);
  expect(response.status()).toBe(404);
});
