import { screen } from 'expo-router/testing-library';

import { POLL_INTERVAL_MS } from '../../hooks/analyses';
import { colors } from '../../utils/theme';
import { createAnalysis } from '../fake-server/builders';
import { getRow, renderHistory } from '../support/listSteps';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { failLatestAnalysis, pollAllStages } from '../support/scanSteps';

function renderRow(fields, serverState) {
  return renderHistory([createAnalysis({ productName: 'Night cream', ...fields })], serverState);
}

function renderRunningAnalysis(initialUrl) {
  const analyses = [createAnalysis({ stage: 1 })];
  return renderApp({ initialUrl, serverState: { analyses, usedCount: 1 } });
}

describe('the row of a finished analysis', () => {
  test('shows the score, date and ingredient count when there is no warning', async () => {
    await renderRow();

    expect(getRow('Night cream')).toHaveTextContent(/^79Night creamToday · 12 ingredients/);
  });

  test('names the most serious alert and counts the others', async () => {
    await renderRow({}, { profile: { pregnant: true, sensitive: true, baby: true } });

    expect(screen.getByText('Pregnancy +2')).toBeVisible();
  });

  test('names a banned ingredient beside a good score', async () => {
    await renderRow({ entries: ['butylphenyl-methylpropional'] });

    expect(getRow('Night cream')).toHaveTextContent(/^81.*Banned ingredient/);
  });

  test('names a possible match', async () => {
    const entries = ['aqua', { rawText: 'Retlnal', closestIngredientId: 'retinol' }];

    await renderRow({ entries }, { profile: { pregnant: true } });

    expect(screen.getByText('Possible match')).toBeVisible();
  });

  test('shows the score of a partly read label in gray, with a tag', async () => {
    await renderRow({ entries: ['aqua', { rawText: 'Xqzt' }] });

    expect(screen.getByText('100')).toHaveStyle({ color: colors.textSecondary });
    expect(screen.getByText('Partly read')).toBeVisible();
  });

  test('has a label with every alert before the score', async () => {
    await renderRow({ favorite: true }, { profile: { pregnant: true, baby: true } });

    expect(getRow('Night cream')).toHaveAccessibleName(
      'Night cream. Alerts: Pregnancy, Baby. Score 79, Caution. Today. Favorite.',
    );
  });
});

describe('the row of a running analysis', () => {
  test('resumes on Progress', async () => {
    const { server } = await renderRunningAnalysis('/history');

    await pressControl('Unnamed product. Running. Step 2 of 4.');

    expect(screen).toHavePathname(`/analysis/${server.state.analyses[0].id}/progress`);
  });

  test.each(['/', '/history'])('shows the score on %s when the analysis finishes', async (url) => {
    await renderRunningAnalysis(url);

    await pollAllStages();

    expect(getRow('Unnamed product')).toHaveAccessibleName(/Score 79/);
  });

  test('stops polling when the analysis finishes', async () => {
    const { server } = await renderRunningAnalysis('/history');
    await pollAllStages();
    const requestCount = server.listRequests('get_analysis').length;

    await advanceTime(2 * POLL_INTERVAL_MS);

    expect(server.listRequests('get_analysis')).toHaveLength(requestCount);
  });

  test('refetches the quota when the analysis fails', async () => {
    const { server } = await renderRunningAnalysis('/');
    server.state.usedCount = 0;

    await failLatestAnalysis(server, 'timeout');

    expect(screen.getByText('3 of 3 left')).toBeVisible();
    expect(screen.queryByText('Running')).toBeNull();
  });

  test('offers the reason when the analysis fails', async () => {
    const { server } = await renderRunningAnalysis('/history');
    await failLatestAnalysis(server, 'no_ingredients');

    await pressControl('See why');

    expect(screen.getByText('Retake with the label in focus')).toBeVisible();
  });
});
