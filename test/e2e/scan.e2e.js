import { expect } from '@playwright/test';

import {
  getButton,
  getIngredientRow,
  getScoreGauge,
  importSampleLabel,
  submitSampleLabel,
  takePhoto,
} from './appSteps';
import { test } from './fixtures';
import { countStoredPhotos } from './serverProcess';
import { dragOverPhoto } from '../browser/photoSteps';

const RED_TEXT_COLOR = 'rgb(193, 39, 27)';
const STAGE_TITLES = ['Reading label', 'Matching ingredients', 'Scoring', 'Personal alerts'];
// The fraction of night-cream.jpg's height that has 9 of its 19 ingredients above it.
const CROP_BOTTOM = 0.511;

/** Checks on every frame, because a locator's polling could miss a screen that lasts a second. */
async function waitForProgressLines(page) {
  const handle = await page.waitForFunction(
    (title) => document.body.innerText.includes(title) && document.body.innerText,
    STAGE_TITLES[0],
  );
  return (await handle.jsonValue()).split('\n');
}

test('acceptance 2: a camera scan shows 4 stages, then isopropyl myristate in red with rating 5', async ({
  page,
}) => {
  await page.goto('/');
  await takePhoto(page);

  const [progressLines] = await Promise.all([
    waitForProgressLines(page),
    getButton(page, 'Analyze').click(),
  ]);

  expect(progressLines).toEqual(expect.arrayContaining(STAGE_TITLES));
  const row = getIngredientRow(page, 'Isopropyl Myristate');
  await expect(row.getByText('Isopropyl Myristate')).toHaveCSS('color', RED_TEXT_COLOR);
  await expect(row).toContainText('Comedogenic 5/5');
});

test('acceptance 5: a photo with no list fails with no_ingredients and uses no analysis', async ({
  page,
  user,
}) => {
  await user.createAnalysis('Toner');

  const analysisId = await submitSampleLabel(page, 'front-of-pack.jpg');

  await expect(page.getByRole('heading', { name: 'Retake with the label in focus' })).toBeVisible();
  expect(await user.getAnalysis(analysisId)).toMatchObject({
    status: 'failed',
    errorCode: 'no_ingredients',
  });
  expect((await user.getAccount()).quota).toMatchObject({ used: 1, remaining: 2 });
});

test('acceptance 9: the photo table holds no row for a finished analysis', async ({ page }) => {
  const analysisId = await submitSampleLabel(page, 'gentle-cleanser.jpg');
  await getScoreGauge(page).waitFor();

  const photoCount = countStoredPhotos(analysisId);

  expect(photoCount).toBe(0);
});

test('a crop dragged through the list gives an incomplete result', async ({ page }) => {
  await page.goto('/');
  await importSampleLabel(page, 'night-cream.jpg');

  await dragOverPhoto(page, [0.5, 1], [0.5, CROP_BOTTOM]);
  await getButton(page, 'Analyze').click();

  await expect(page.getByText('ingredients recognized')).toContainText('· 9 of 10');
  await expect(page.getByText('This list looks incomplete')).toBeVisible();
});

test('joins photos of two sides of a bottle into one list', async ({ page }) => {
  await page.goto('/');
  await importSampleLabel(page, 'body-lotion-left.jpg');
  await importSampleLabel(page, 'body-lotion-right.jpg', 'Add another side');

  await getButton(page, 'Analyze 2 photos').click();

  await expect(page.getByText('ingredients recognized')).toContainText('· 16 of 16');
});
