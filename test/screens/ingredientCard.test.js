import { screen } from 'expo-router/testing-library';

import { createAnalysis, createEntitlement } from '../fake-server/builders';
import { createCardOptions, createResultOptions } from '../fake-server/resultScenarios';
import { pressControl, relaunchApp, renderApp, setOnline } from '../support/renderApp';

test.each([
  ['other names', 'parfum', ['Common name: Fragrance · Also listed as Perfume']],
  ['the risk level and its reason', 'parfum', ['Moderate risk', 'An undisclosed mixture']],
  ['a comedogenic rating', 'isopropyl-myristate', ['5 of 5', /Fulton/, /Rated on its own/]],
  ['a comedogenic rating of 0', 'glycerin', ['0 of 5']],
  ['a missing comedogenic rating', 'aqua', ['Not rated']],
  ['limited data', 'sodium-hyaluronate-crosspolymer', ['Limited data']],
  ['a prohibition', 'butylphenyl-methylpropional', ['Banned in the EU']],
  ['findings and citations', 'retinol', ['Annex III, entry 376', /^Data from .*2026/, /2024\/996/]],
  ['that no source lists it', 'adapalene', [/isn't listed by CIR/]],
])('shows %s for %s', async (_subject, ingredientId, expectedTexts) => {
  await renderApp(createCardOptions(ingredientId));

  expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeVisible());
});

test('lists the flags that are set before the others', async () => {
  await renderApp(createCardOptions('linalool'));

  const titles = screen.getAllByText(/^(Pregnancy|Sensitizer|Sensitive skin|Baby)$/);
  expect(titles.map((title) => title.props.children)).toEqual([
    'Sensitizer',
    'Sensitive skin',
    'Baby',
    'Pregnancy',
  ]);
});

test.each([
  ['Unlock with Premium', '/paywall'],
  ['Sources and method', '/about/sources'],
])('%s opens %s', async (name, expectedPathname) => {
  await renderApp(createCardOptions('retinol'));

  await pressControl(name);

  expect(screen).toHavePathname(expectedPathname);
});

test('shows the advice and the deep text to a Premium user', async () => {
  await renderApp(createCardOptions('retinol', { entitlement: createEntitlement() }));

  expect(screen.getByText(/most doctors suggest pausing it/)).toBeVisible();
  expect(screen.getByText(/who should take care with it/)).toBeVisible();
});

test('adds the ingredient to the blacklist', async () => {
  const { server } = await renderApp(createCardOptions('retinol'));

  await pressControl('Add to blacklist', 'switch');

  expect(server.state.blacklist).toMatchObject([{ ingredientId: 'retinol' }]);
});

test("removes the ingredient from the blacklist and keeps its family's entry", async () => {
  const blacklist = [{ familyId: 'retinoids' }, { ingredientId: 'retinol' }];
  const { server } = await renderApp(createCardOptions('retinol', { blacklist }));

  await pressControl('Add to blacklist', 'switch');

  expect(server.state.blacklist).toMatchObject([{ familyId: 'retinoids' }]);
});

test('explains that a blacklisted family covers the ingredient', async () => {
  await renderApp(createCardOptions('retinol', { blacklist: [{ familyId: 'retinoids' }] }));

  expect(screen.getByText('Already covered, because you avoid Retinoids')).toBeVisible();
});

test('shows the ratings of the open result before the card arrives', async () => {
  const { server } = await renderApp(createResultOptions());
  server.suspendOperation('get_ingredient_card');

  await pressControl('Retinol');

  expect(screen.getByText('Usually avoided, as a precaution')).toBeVisible();
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('loads the findings on a retry after a failure', async () => {
  const { server } = await renderApp(createResultOptions());
  const restoreOperation = server.failOperation('get_ingredient_card', 500, 'internal_error');
  await pressControl('Retinol');
  restoreOperation();

  await pressControl('Retry');

  expect(screen.getByText('Annex III, entry 376')).toBeVisible();
});

test.each([
  ['/history', { analyses: [createAnalysis()] }],
  ['/blacklist', { blacklist: [{ ingredientId: 'retinol' }] }],
])(
  'opens read-only from the cache of %s after an offline relaunch',
  async (initialUrl, serverState) => {
    const { device } = await renderApp({ initialUrl, serverState });
    await setOnline(device, false);

    await relaunchApp(device, '/ingredient/retinol');

    expect(screen.getByText('Usually avoided, as a precaution')).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Add to blacklist' })).toBeDisabled();
  },
);

test('explains an ingredient that is not found', async () => {
  await renderApp(createCardOptions('unknown'));

  expect(screen.getByRole('heading', { name: "We couldn't find this ingredient" })).toBeVisible();
});
