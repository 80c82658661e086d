import { captureState } from './captureState';
import { createAnalysis, createEntitlement } from '../fake-server/builders';

const LONG_PRODUCT_NAME =
  'Advanced Overnight Barrier Repair Concentrate with Ceramides and Peptides, 50 ml';

function createReturningUser(overrides) {
  return {
    usedCount: 1,
    profile: { pregnant: true, sensitive: true },
    blacklist: [{ familyId: 'parabens' }, { ingredientId: 'parfum' }],
    analyses: [
      createAnalysis({ productName: 'Night cream' }),
      createAnalysis({
        productName: 'Gentle cleanser',
        entries: ['aqua', 'glycerin'],
        favorite: true,
        ageInDays: 3,
      }),
      createAnalysis({
        productName: 'Body butter',
        entries: ['methylparaben', 'parfum', 'methylisothiazolinone'],
        ageInDays: 6,
      }),
    ],
    ...overrides,
  };
}

function captureHome(name, serverState) {
  captureState(name, async ({ page, openApp }) => {
    await openApp({ serverState });
    return page.getByText(/of \d+ left/);
  });
}

captureHome('home-no-scans', {});
captureHome('home-recent-scans', createReturningUser());
captureHome('home-quota-exhausted', createReturningUser({ usedCount: 3 }));
captureHome('home-bonus', createReturningUser({ usedCount: 5, bonusCount: 3 }));
captureHome(
  'home-premium',
  createReturningUser({
    usedCount: 12,
    entitlement: createEntitlement(),
    profile: { pregnant: true, sensitive: true, acneProne: true, baby: true },
  }),
);

captureState('home-analysis-running', async ({ page, openApp }) => {
  const analyses = [
    createAnalysis({ stage: 1, isStalled: true }),
    createAnalysis({ productName: LONG_PRODUCT_NAME }),
  ];
  await openApp({ serverState: createReturningUser({ analyses }) });
  return page.getByText(LONG_PRODUCT_NAME);
});

captureState('home-loading', async ({ page, openApp }) => {
  await openApp({
    prepareServer: (server) => {
      server.suspendOperation('get_account');
      server.suspendOperation('list_analyses');
    },
  });
  return page.getByRole('progressbar').first();
});

captureState('home-failed', async ({ page, openApp }) => {
  await openApp({ prepareServer: (server) => (server.isReachable = false) });
  return page.getByText("We can't reach Dewcode");
});

captureState('home-offline', async ({ page, openApp }) => {
  await openApp({ serverState: createReturningUser() });
  await page.getByText('Night cream').waitFor();
  await page.context().setOffline(true);
  return page.getByText("You're offline.");
});
