import { captureState } from './captureState';
import { createCompareOptions } from '../support/compareOptions';

const UNRECOGNIZED_ENTRIES = [
  { rawText: 'Lin lool', closestIngredientId: 'linalool' },
  { rawText: 'Sod um' },
];

const STATES = {
  comparison: { text: 'Caution', profile: { pregnant: true, sensitive: true } },
  flagged: { text: '3 shared ingredients' },
  'no-alerts': {
    text: 'No alerts in what we read',
    first: { productName: 'Face oil', entries: ['squalane', 'tocopherol'] },
    second: { productName: '', entries: ['aqua', 'glycerin'] },
  },
  'partly-read': {
    text: 'Partly read',
    profile: { pregnant: true, sensitive: true },
    second: { entries: ['aqua', 'glycerin', ...UNRECOGNIZED_ENTRIES] },
  },
  'banned-long-names': {
    text: '1 banned ingredient',
    first: {
      productName:
        'Intensive Overnight Barrier Repair Concentrate with Ceramides and Peptides 50 ml',
      entries: ['aqua', 'retinol', 'butylphenyl-methylpropional', 'long-name'],
    },
    blacklist: [{ ingredientId: 'long-name' }],
    profile: {},
  },
  locked: { text: 'Unlock with Premium', entitlement: null },
  'missing-scan': { text: 'Go to History', analyses: [] },
};

for (const [state, { text, ...options }] of Object.entries(STATES)) {
  captureState(`compare-${state}`, async ({ page, openApp }) => {
    await openApp(createCompareOptions(options));
    return page.getByText(text, { exact: true });
  });
}

captureState('compare-loading', async ({ page, openApp }) => {
  const prepareServer = (server) => server.suspendOperation('get_analysis');
  await openApp({ ...createCompareOptions(), prepareServer });
  return page.getByRole('progressbar');
});

captureState('compare-offline', async ({ page, openApp }) => {
  await openApp(createCompareOptions());
  await page.getByText('Night cream').waitFor();
  await page.context().setOffline(true);
  return page.getByRole('alert');
});
