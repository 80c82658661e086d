import { getButton } from '../browser/controls';
import { API_URL, getSampleLabelPath } from '../browser/environment';
import { choosePhoto } from '../browser/photoSteps';

export { getButton };

export function getScoreGauge(page) {
  return page.getByLabel(/^Score \d+ out of 100/);
}

export function getIngredientRow(page, inciName) {
  return page.getByRole('button', { name: new RegExp(`^${inciName} `) });
}

export function isPhotoUpload(request) {
  return request.method() === 'POST' && request.url() === `${API_URL}/analyses`;
}

export function importSampleLabel(page, fileName, buttonName = 'Import from album') {
  return choosePhoto(page, getButton(page, buttonName), getSampleLabelPath(fileName));
}

/** The fake camera shows night-cream.jpg. */
export async function takePhoto(page) {
  await getButton(page, 'Take photo').click();
  // In Chromium the shutter is enabled before the video has its first frame.
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await getButton(page, 'Capture photo').click();
}

/** Opens Home, submits a photo from the album, and resolves to the id of the analysis. */
export async function submitSampleLabel(page, fileName) {
  await page.goto('/');
  await importSampleLabel(page, fileName);
  const [response] = await Promise.all([
    page.waitForResponse((candidate) => isPhotoUpload(candidate.request())),
    getButton(page, 'Analyze').click(),
  ]);
  return (await response.json()).id;
}
