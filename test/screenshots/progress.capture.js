import { captureState } from './captureState';
import { importPhoto } from './scanSteps';
import { getButton } from '../browser/controls';
import { createAnalysis } from '../fake-server/builders';

const LONG_INCI_NAME =
  'Hydroxyethyl Acrylate/Sodium Acryloyldimethyl Taurate/Methacrylamidolauric Acid/Vinylpyrrolidone/Beheneth-25 Crosspolymer';

function openProgress(openApp, analysisFields, prepareServer) {
  const analysis = createAnalysis({ isStalled: true, ...analysisFields });
  return openApp({
    initialUrl: `/analysis/${analysis.id}/progress`,
    serverState: { usedCount: 1, analyses: [analysis] },
    prepareServer,
  });
}

function captureProgress(name, analysisFields, expectedText) {
  captureState(name, async ({ page, openApp }) => {
    await openProgress(openApp, analysisFields);
    return page.getByText(expectedText);
  });
}

captureProgress('progress-queued', { stage: 0, status: 'queued' }, 'Starting soon');
captureProgress('progress-reading', { stage: 0 }, 'Step 1 of 4');
captureProgress('progress-matching', { stage: 1 }, 'Step 2 of 4');
captureProgress('progress-scoring', { stage: 2 }, 'Step 3 of 4');
captureProgress(
  'progress-alerting-typed',
  { stage: 3, inputKind: 'text', entries: ['aqua', { rawText: LONG_INCI_NAME }, 'parfum'] },
  LONG_INCI_NAME,
);

for (const errorCode of [
  'no_ingredients',
  'too_many_ingredients',
  'photo_missing',
  'internal_error',
]) {
  const name = `progress-${errorCode.replaceAll('_', '-')}`;
  captureProgress(name, { stage: 1, errorCode }, "This didn't use an analysis");
}

captureState('progress-timeout', async ({ page, openApp }) => {
  const server = await openApp();
  await importPhoto(page);
  await getButton(page, 'Analyze').click();
  await page.getByText('Reading label').waitFor();
  server.state.analyses[0].errorCode = 'timeout';
  return getButton(page, 'Try again');
});

captureState('progress-cancelling', async ({ page, openApp }) => {
  const server = await openProgress(openApp, { stage: 1 });
  server.suspendOperation('cancel_analysis');
  await getButton(page, 'Cancel').click();
  return getButton(page, 'Canceling');
});

captureState('progress-loading', async ({ page, openApp }) => {
  await openProgress(openApp, { stage: 0 }, (server) => server.suspendOperation('get_analysis'));
  return page.getByRole('progressbar');
});

captureState('progress-offline', async ({ page, openApp }) => {
  await openProgress(openApp, { stage: 1 });
  await page.getByText('Step 2 of 4').waitFor();
  await page.context().setOffline(true);
  return page.getByText("You're offline.");
});
