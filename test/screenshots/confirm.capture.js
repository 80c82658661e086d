import { captureState } from './captureState';
import { importPhoto } from './scanSteps';
import { getButton } from '../browser/controls';
import { dragOverPhoto } from '../browser/photoSteps';

async function cropToList(page) {
  await dragOverPhoto(page, [0, 0], [0.22, 0.3]);
  await dragOverPhoto(page, [1, 1], [0.78, 0.54]);
}

/** `arrangeState(page, server)` starts on Confirm Photo. */
function captureConfirm(name, arrangeState) {
  captureState(name, async ({ page, openApp }) => {
    const server = await openApp();
    await importPhoto(page);
    return arrangeState(page, server);
  });
}

captureConfirm('confirm-whole-photo', (page) => getButton(page, 'Analyze'));

captureConfirm('confirm-cropping', async (page) => {
  await cropToList(page);
  return getButton(page, 'Reset crop');
});

captureConfirm('confirm-rotated', async (page) => {
  await cropToList(page);
  await getButton(page, 'Rotate').click();
  return getButton(page, 'Analyze');
});

captureConfirm('confirm-two-sides', async (page) => {
  await importPhoto(page, 'Add another side');
  return getButton(page, 'Analyze 2 photos');
});

captureConfirm('confirm-discard', async (page) => {
  await importPhoto(page, 'Add another side');
  await getButton(page, 'Side 2').waitFor();
  await getButton(page, 'Back').click();
  return page.getByText('Discard these photos?');
});

captureConfirm('confirm-uploading', async (page, server) => {
  server.suspendOperation('submit_photos');
  await getButton(page, 'Analyze').click();
  return getButton(page, 'Uploading');
});

captureConfirm('confirm-upload-failed', async (page, server) => {
  server.isReachable = false;
  await getButton(page, 'Analyze').click();
  return page.getByText('Check your connection');
});

captureConfirm('confirm-quota-exceeded', async (page, server) => {
  server.state.usedCount = 3;
  await getButton(page, 'Analyze').click();
  return page.getByText('Go Premium');
});

captureConfirm('confirm-rate-limited', async (page, server) => {
  server.failOperation('submit_photos', 429, 'rate_limited');
  await getButton(page, 'Analyze').click();
  return page.getByText('Try again in an hour');
});

captureConfirm('confirm-offline', async (page) => {
  await getButton(page, 'Analyze').waitFor();
  await page.context().setOffline(true);
  return page.getByText('Your photo is kept');
});
