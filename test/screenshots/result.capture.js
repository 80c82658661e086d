import { captureState } from './captureState';
import { INGREDIENTS } from '../fake-server/ingredients';
import {
  createResultOptions,
  MISREAD_RETINOL_ENTRY,
  NIGHT_CREAM_SCENARIO,
  NON_INGREDIENT_ENTRY,
  UNREAD_ENTRY,
  UNRECOGNIZED_ENTRY,
  WRONG_MATCH_ENTRY,
} from '../fake-server/resultScenarios';

const GENTLE_SCENARIO = {
  productName: 'Gentle cleanser',
  favorite: true,
  entries: ['aqua', 'glycerin', 'squalane'],
  profile: { pregnant: true, sensitive: true },
  blacklist: [{ ingredientId: 'parfum' }],
};
const POOR_SCENARIO = {
  productName: 'Body butter',
  entries: INGREDIENTS.filter(({ prohibitedIn }) => prohibitedIn.length === 0).map(({ id }) => id),
  profile: { sensitive: true },
};
const PARTLY_READ_SCENARIO = {
  productName: '',
  entries: ['aqua', 'linalool', UNRECOGNIZED_ENTRY, NON_INGREDIENT_ENTRY],
};
const UNREAD_SCENARIO = { entries: ['aqua', 'glycerin', ...Array(6).fill(UNREAD_ENTRY)] };
const LONG_NAMES_SCENARIO = {
  productName: 'Overnight barrier repair cream with ceramides for very dry skin, travel size 5ml',
  entries: [{ ingredientId: 'long-name', mayContain: true }, 'methylisothiazolinone'],
  profile: { sensitive: true },
  blacklist: [{ ingredientId: 'long-name' }],
};
const WRONG_MATCH_SCENARIO = {
  entries: ['aqua', 'glycerin', WRONG_MATCH_ENTRY, UNRECOGNIZED_ENTRY],
};

/** Opens Result, runs `steps` (button names or functions) and captures `expectedText`. */
function captureResult(name, scenario, expectedText, steps = []) {
  captureState(name, async ({ page, openApp }) => {
    const server = await openApp(createResultOptions(scenario));
    for (const step of steps) {
      await (typeof step === 'function'
        ? step({ page, server })
        : page.getByRole('button', { name: step }).last().click());
    }
    return page.getByText(expectedText).last();
  });
}

async function disconnectNetwork({ page }) {
  await page.getByText('You avoid Fragrance').waitFor();
  await page.context().setOffline(true);
}

async function blacklistWithoutRefetch({ page, server }) {
  server.failOperation('get_analysis', 503, 'database_unavailable');
  await page.getByRole('switch').click();
}

captureResult('result-alerts', NIGHT_CREAM_SCENARIO, '3 alerts for you');
captureResult('result-list', NIGHT_CREAM_SCENARIO, 'Comedogenic 5/5');
captureResult('result-list-end', NIGHT_CREAM_SCENARIO, 'personal reference only');
captureResult('result-flagged', NIGHT_CREAM_SCENARIO, 'Comedogenic 5/5', ['Flagged']);
captureResult('result-no-alerts', GENTLE_SCENARIO, 'No alerts in what we read');
captureResult('result-no-checks', {}, 'Personal alerts are off');
captureResult('result-unread', UNREAD_SCENARIO, 'We could only read part');
captureResult('result-unread-list', UNREAD_SCENARIO, "Part of the list wasn't read");
captureResult(
  'result-one-unread',
  { ...GENTLE_SCENARIO, entries: [...GENTLE_SCENARIO.entries, UNREAD_ENTRY] },
  'No alerts in what we read',
);
captureResult('result-poor', POOR_SCENARIO, 'General score');
captureResult('result-expanded-alert', POOR_SCENARIO, '1 alert for you', ['Sensitive skin:']);
captureResult(
  'result-prohibited',
  { entries: ['aqua', 'butylphenyl-methylpropional'], profile: { sensitive: true } },
  'Contains a banned ingredient',
);
captureResult(
  'result-possible-match',
  { ...GENTLE_SCENARIO, entries: [...GENTLE_SCENARIO.entries, MISREAD_RETINOL_ENTRY] },
  'Possible match',
);
captureResult('result-partly-read', PARTLY_READ_SCENARIO, 'Name this product');
captureResult('result-long-names', LONG_NAMES_SCENARIO, 'alerts for you');
captureResult('result-long-names-list', LONG_NAMES_SCENARIO, 'Film former');
captureResult('result-menu', {}, 'Delete scan', ['More actions']);
captureResult('result-rename', {}, 'Save', ['Night cream']);
captureResult('result-delete', {}, 'Cancel', ['More actions', 'Delete scan']);
captureResult('result-offline', NIGHT_CREAM_SCENARIO, "You're offline", [disconnectNetwork]);
captureResult('result-stale-alerts', GENTLE_SCENARIO, 'Your alerts need a connection', [
  'Glycerin',
  blacklistWithoutRefetch,
  'Back',
]);
captureResult('result-not-found', { ageInDays: 40 }, 'Go to History');
captureResult(
  'result-loading',
  { prepareServer: (server) => server.suspendOperation('get_analysis') },
  'Result',
);
captureResult(
  'result-failed',
  { prepareServer: (server) => server.failOperation('get_analysis', 503, 'database_unavailable') },
  "We couldn't load this",
);

captureResult('correction-suggestions', NIGHT_CREAM_SCENARIO, 'Crosspolymer', ['Fix 1 entry']);
captureResult('correction-steps', PARTLY_READ_SCENARIO, 'No close names', [
  'Fix 2 entries',
  'Skip',
]);
captureResult('correction-failed', NIGHT_CREAM_SCENARIO, 'unavailable for a moment', [
  'Fix 1 entry',
  ({ server }) => server.failOperation('replace_analysis_ingredient', 503, 'database_unavailable'),
  'Crosspolymer',
]);
captureResult('correction-saved', NIGHT_CREAM_SCENARIO, 'List updated', [
  'Fix 1 entry',
  'Crosspolymer',
]);
captureResult('correction-edit-list', WRONG_MATCH_SCENARIO, 'Compare these with the label', [
  'More actions',
  'Correct the ingredients',
]);
captureResult('correction-replace', WRONG_MATCH_SCENARIO, 'MIT', ['Edit list', 'Methylparaben']);
captureResult('correction-remove', WRONG_MATCH_SCENARIO, 'Cancel', [
  'Edit list',
  'Methylparaben',
  'Remove from this scan',
]);
captureResult('correction-add', GENTLE_SCENARIO, 'Small typos are fine', ['Add a missing']);
captureResult('correction-search', GENTLE_SCENARIO, 'Lilial', [
  'Add a missing',
  ({ page }) => page.getByRole('searchbox').fill('methyl'),
]);
