import { screen } from 'expo-router/testing-library';

import {
  createResultOptions,
  MISREAD_RETINOL_ENTRY,
  NIGHT_CREAM_SCENARIO,
  NON_INGREDIENT_ENTRY,
} from '../fake-server/resultScenarios';
import { pressControl, renderApp, setOnline } from '../support/renderApp';

const NO_ALERTS_SCENARIO = {
  entries: ['aqua', 'glycerin', 'squalane'],
  profile: { pregnant: true },
};
const PARTLY_READ_SCENARIO = { ...NO_ALERTS_SCENARIO, entries: ['aqua', NON_INGREDIENT_ENTRY] };

function renderResultWithEntry(entry) {
  const entries = [...NO_ALERTS_SCENARIO.entries, entry];
  return renderApp(createResultOptions({ ...NO_ALERTS_SCENARIO, entries }));
}

async function blacklistGlycerin() {
  await pressControl(/^Glycerin/);
  await pressControl('Add to blacklist', 'switch');
  await pressControl('Back');
}

test('acceptance 6: shows a pregnancy alert with its reason for retinol', async () => {
  await renderResultWithEntry('retinol');

  expect(screen.getByRole('button', { name: 'Pregnancy: Retinol' })).toHaveTextContent(
    /Usually avoided, as a precaution/,
  );
});

test('acceptance 7: shows a blacklist alert for parfum when fragrance is blacklisted', async () => {
  await renderApp(createResultOptions(NIGHT_CREAM_SCENARIO));

  expect(screen.getByRole('button', { name: 'Blacklist: Parfum' })).toHaveTextContent(
    /You avoid Fragrance/,
  );
});

test('opens one ingredient of an alert that has several', async () => {
  await renderApp(createResultOptions(NIGHT_CREAM_SCENARIO));

  await pressControl('Sensitive skin: 3 ingredients');
  await pressControl('Can cause dryness and stinging');

  expect(screen).toHavePathname('/ingredient/retinol');
});

test('shows a prohibited ingredient whatever the profile', async () => {
  await renderApp(createResultOptions({ entries: ['butylphenyl-methylpropional'] }));

  expect(screen.getByText('Also called Lilial. Banned in the EU.')).toBeVisible();
});

test('shows a possible match instead of claiming no alerts', async () => {
  await renderResultWithEntry(MISREAD_RETINOL_ENTRY);

  expect(screen.getByRole('button', { name: 'Possible match: Retinol' })).toHaveTextContent(
    /Pregnancy.*We read “Ret1no”/,
  );
  expect(screen.queryByText(/No alerts/)).toBeNull();
});

test('names the checks that were on when there are no alerts', async () => {
  await renderApp(createResultOptions(NO_ALERTS_SCENARIO));

  expect(screen.getByRole('heading', { name: 'No alerts in what we read' })).toBeVisible();
  expect(screen.getByText(/^Checked for pregnancy\./)).toBeVisible();
});

test('counts unchecked entries when there are no alerts', async () => {
  await renderResultWithEntry(NON_INGREDIENT_ENTRY);

  expect(screen.getByText("1 entry couldn't be checked")).toBeVisible();
});

test('says that personal alerts are off when no check is on', async () => {
  await renderApp(createResultOptions());

  expect(screen.getByRole('heading', { name: 'Personal alerts are off' })).toBeVisible();
});

test('opens Settings to edit the checks', async () => {
  await renderApp(createResultOptions(NO_ALERTS_SCENARIO));

  await pressControl('Edit skin profile');

  expect(screen).toHavePathname('/settings');
});

test('shows neither a band nor "no alerts" for a partly read label', async () => {
  await renderApp(createResultOptions(PARTLY_READ_SCENARIO));

  expect(screen.getByLabelText('Score 100 out of 100, Partly read')).toBeVisible();
  expect(screen.queryByText(/No alerts|Good/)).toBeNull();
});

test('opens the camera to retake a partly read label', async () => {
  await renderApp(createResultOptions(PARTLY_READ_SCENARIO));

  await pressControl('Retake photo');

  expect(screen).toHavePathname('/scan/camera');
});

test('shows the alert for an ingredient that was blacklisted on its card', async () => {
  await renderApp(createResultOptions(NO_ALERTS_SCENARIO));

  await blacklistGlycerin();

  expect(screen.getByText('Blacklist: Glycerin')).toBeVisible();
});

test.each(['add_blacklist_entry', 'get_analysis'])(
  'says that alerts are updating while %s is pending after a blacklist change',
  async (operationId) => {
    const { server } = await renderApp(createResultOptions(NO_ALERTS_SCENARIO));
    server.suspendOperation(operationId);

    await blacklistGlycerin();

    expect(screen.getByText('Updating your alerts')).toBeVisible();
    expect(screen.queryByText(/No alerts/)).toBeNull();
  },
);

test('says that stale alerts need a connection while offline', async () => {
  const { server, device } = await renderApp(createResultOptions(NO_ALERTS_SCENARIO));
  server.suspendOperation('get_analysis');
  await blacklistGlycerin();

  await setOnline(device, false);

  expect(screen.getByText('Your alerts need a connection')).toBeVisible();
  expect(screen.queryByText(/No alerts/)).toBeNull();
});

test('says that alerts are updating while a profile change is being saved', async () => {
  const options = createResultOptions(NO_ALERTS_SCENARIO);
  const { server } = await renderApp({ ...options, initialUrl: '/settings' });
  server.suspendOperation('update_profile');
  await pressControl('Baby', 'switch');
  await pressControl('History', 'tab');

  await pressControl(/Score/);

  expect(screen.getByText('Updating your alerts')).toBeVisible();
});
