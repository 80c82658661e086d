import { captureState } from './captureState';
import { createEntitlement } from '../fake-server/builders';
import { createCardOptions, createResultOptions } from '../fake-server/resultScenarios';

function captureCard(name, ingredientId, expectedText, options) {
  captureState(`ingredient-${name}`, async ({ page, openApp }) => {
    await openApp(createCardOptions(ingredientId, options));
    return page.getByText(expectedText).first();
  });
}

captureCard('comedogenic', 'isopropyl-myristate', '5 of 5');
captureCard('flags', 'retinol', 'Why moderate risk');
captureCard('locked', 'retinol', 'Annex III, entry 376');
captureCard('premium', 'retinol', 'In depth', { entitlement: createEntitlement() });
captureCard('prohibited', 'butylphenyl-methylpropional', 'Banned in the EU');
captureCard('limited-data', 'sodium-hyaluronate-crosspolymer', 'Limited data');
captureCard('no-findings', 'adapalene', 'References');
captureCard('blacklisted', 'parfum', 'We flag it in every scan', {
  blacklist: [{ ingredientId: 'parfum' }],
});
captureCard('family', 'linalool', 'Already covered', {
  blacklist: [{ familyId: 'fragrance-allergens' }],
});
captureCard('long-name', 'long-name', 'Film former');
captureCard('not-found', 'unknown', "We couldn't find this ingredient");

captureState('ingredient-offline', async ({ page, openApp }) => {
  await openApp(createResultOptions({ entries: ['aqua'] }));
  const row = page.getByRole('button', { name: 'Aqua' });
  await row.waitFor();
  await page.context().setOffline(true);
  await row.click();
  return page.getByText("when you're back online");
});

captureState('ingredient-loading-details', async ({ page, openApp }) => {
  const server = await openApp(createResultOptions({ entries: ['aqua'] }));
  server.suspendOperation('get_ingredient_card');
  await page.getByRole('button', { name: 'Aqua' }).click();
  return page.getByRole('progressbar');
});
