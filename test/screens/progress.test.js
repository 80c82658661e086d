import { notificationAsync } from 'expo-haptics';
import { screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { POLL_INTERVAL_MS } from '../../hooks/analyses';
import { EARLY_POLL_DELAY_MS } from '../../hooks/useAnalysisProgress';
import { colors } from '../../utils/theme';
import { createAnalysis } from '../fake-server/builders';
import { advanceTime, pressControl, relaunchApp, renderApp } from '../support/renderApp';
import {
  failLatestAnalysis,
  listIdempotencyKeys,
  pollAllStages,
  renderSubmittedPhoto,
} from '../support/scanSteps';

jest.mock('expo-haptics');

const STEP_LABEL_PATTERN = /^(Reading label|Matching ingredients|Scoring|Personal alerts):/;

function listStepLabels() {
  return screen.getAllByLabelText(STEP_LABEL_PATTERN).map(({ props }) => props['aria-label']);
}

function renderStalledAnalysis(analysisFields) {
  const analysis = createAnalysis({ isStalled: true, ...analysisFields });
  return renderApp({
    initialUrl: `/analysis/${analysis.id}/progress`,
    serverState: { usedCount: 1, analyses: [analysis] },
  });
}

async function renderUnreadableLabel(serverState) {
  const app = await renderSubmittedPhoto({ serverState: { labelEntries: [], ...serverState } });
  await pollAllStages();
  return app;
}

describe('a successful analysis', () => {
  test('acceptance 2: shows 4 stages, then isopropyl myristate in red with rating 5', async () => {
    await renderSubmittedPhoto({ serverState: { labelEntries: ['aqua', 'isopropyl-myristate'] } });
    const stepLabels = listStepLabels();

    await pollAllStages();

    const row = within(screen.getByRole('button', { name: /Isopropyl Myristate/ }));
    expect(stepLabels).toHaveLength(4);
    expect(row.getByText('Isopropyl Myristate')).toHaveStyle({ color: colors.danger });
    expect(row.getByText(/^Comedogenic 5/)).toBeVisible();
  });

  test('shows the completed steps at the early poll, before Result', async () => {
    const { server } = await renderSubmittedPhoto();
    server.state.analyses[0].stage = 4;

    await advanceTime(EARLY_POLL_DELAY_MS);

    expect(listStepLabels()).toEqual([
      'Reading label: Done · photo deleted',
      'Matching ingredients: 12 found',
      'Scoring: Done',
      'Personal alerts: Done',
    ]);
  });

  test('returns from Result to Home with the new quota and scan', async () => {
    await renderSubmittedPhoto();
    await pollAllStages();

    await pressControl('Back');

    expect(screen.getByText('2 of 3 left')).toBeVisible();
    expect(screen.getByRole('button', { name: /Score 79/ })).toBeVisible();
  });

  test('plays the success haptic once', async () => {
    await renderSubmittedPhoto();
    notificationAsync.mockClear();

    await pollAllStages();

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('leaves no temporary photo', async () => {
    const { photos } = await renderSubmittedPhoto();

    await pollAllStages();

    expect(photos.temporaryUris.size).toBe(0);
  });

  test('resumes from Home after a relaunch', async () => {
    const { server, device } = await renderSubmittedPhoto();
    await relaunchApp(device);
    await pressControl(/Step \d of 4/);

    await pollAllStages();

    expect(screen).toHavePathname(`/analysis/${server.state.analyses[0].id}`);
  });
});

describe('a running analysis', () => {
  test('shows every step as waiting while queued', async () => {
    await renderStalledAnalysis({ stage: 0, status: 'queued' });

    expect(screen.getAllByText('Waiting')).toHaveLength(4);
  });

  test('announces the current stage', async () => {
    await renderStalledAnalysis({ stage: 3 });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Step 4 of 4. Checking it for you',
    );
  });

  test('shows the ingredient names after stage 2', async () => {
    await renderStalledAnalysis({ stage: 2 });

    expect(screen.getByText('Niacinamide')).toBeVisible();
    expect(screen.getByText('+2 more')).toBeVisible();
  });

  test('keeps the steps under the retry banner when a poll fails', async () => {
    const { server } = await renderStalledAnalysis({ stage: 1 });
    server.isReachable = false;

    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText("We can't reach Dewcode")).toBeVisible();
    expect(screen.getByText('Step 2 of 4')).toBeVisible();
  });
});

describe('cancelling', () => {
  test('returns to Home with the unit refunded', async () => {
    await renderSubmittedPhoto();

    await pressControl('Cancel');

    expect(screen.getByText('3 of 3 left')).toBeVisible();
  });

  test('shows the button as busy until the server replies', async () => {
    const { server } = await renderStalledAnalysis({ stage: 1 });
    server.suspendOperation('cancel_analysis');

    await pressControl('Cancel');

    expect(screen.getByRole('button', { name: 'Canceling' })).toBeBusy();
  });

  test('is disabled after stage 2', async () => {
    await renderStalledAnalysis({ stage: 2 });

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });

  test('explains a request that arrives after stage 2', async () => {
    const { server } = await renderStalledAnalysis({ stage: 1 });
    server.state.analyses[0].stage = 2;

    await pressControl('Cancel');

    expect(screen.getByText(/too late to cancel/)).toBeOnTheScreen();
  });
});

describe('a failed analysis', () => {
  test('acceptance 5: leaves the used count unchanged after no_ingredients', async () => {
    await renderUnreadableLabel({ usedCount: 1 });
    expect(screen.getByRole('heading', { name: 'Retake with the label in focus' })).toBeVisible();

    await pressControl('Close');

    expect(screen.getByText(/^1 used/)).toBeVisible();
  });

  test.each([
    ['Retake photo', '/scan/camera'],
    ['Type or paste the list', '/scan/text'],
  ])('offers "%s" for an unreadable label', async (buttonName, expectedPathname) => {
    await renderUnreadableLabel();

    await pressControl(buttonName);

    expect(screen).toHavePathname(expectedPathname);
  });

  test('deletes the photo of an unreadable label at once', async () => {
    const { photos } = await renderUnreadableLabel();

    expect(photos.temporaryUris.size).toBe(0);
  });

  test.each(['timeout', 'photo_missing', 'internal_error'])(
    'resubmits the photo with a new Idempotency-Key after %s',
    async (errorCode) => {
      const { server } = await renderSubmittedPhoto();
      await failLatestAnalysis(server, errorCode);

      await pressControl('Try again');

      expect(new Set(listIdempotencyKeys(server, 'submit_photos')).size).toBe(2);
      expect(screen).toHavePathname(`/analysis/${server.state.analyses[0].id}/progress`);
    },
  );

  test('keeps the photo when the retry also times out', async () => {
    const { server, photos } = await renderSubmittedPhoto();
    await failLatestAnalysis(server, 'timeout');
    await pressControl('Try again');

    await failLatestAnalysis(server, 'timeout');

    expect([...photos.temporaryUris]).toEqual(['file:///cache/ImagePicker/1.jpg']);
  });

  test('offers a new photo after a timeout when no input is retained', async () => {
    await renderStalledAnalysis({ stage: 0, errorCode: 'timeout' });

    expect(screen.getByRole('button', { name: 'Retake photo' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  test('does not ask for a retake when typed text had no ingredients', async () => {
    await renderStalledAnalysis({ stage: 1, errorCode: 'no_ingredients', inputKind: 'text' });

    expect(screen.getByRole('heading', { name: 'No ingredients found' })).toBeVisible();
    expect(screen.queryByText(/Retake/)).toBeNull();
  });
});
