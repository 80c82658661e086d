import {
  describeAlertReason,
  describeChecks,
  describeProhibition,
} from '../../utils/resultDescriptions';
import { findIngredient } from '../fake-server/ingredients';

describe('describeChecks', () => {
  test.each([
    [
      { pregnant: true, sensitive: true },
      [{ ingredientId: 'parfum' }],
      'Checked for pregnancy, sensitive skin and your blacklist. Acne-prone skin and baby are off.',
    ],
    [
      { pregnant: true, sensitive: true, acneProne: true },
      [],
      'Checked for pregnancy, sensitive skin and acne-prone skin. Baby is off.',
    ],
    [
      { pregnant: true, sensitive: true, acneProne: true, baby: true },
      [],
      'Checked for pregnancy, sensitive skin, acne-prone skin and baby.',
    ],
    [{}, [], null],
  ])('describes profile %j and blacklist %j', (profile, blacklist, expectedText) => {
    expect(describeChecks(profile, blacklist)).toBe(expectedText);
  });
});

describe('describeAlertReason', () => {
  test.each([
    ['acne', 'isopropyl-myristate', 'May clog pores, rated 5 of 5'],
    ['baby', 'parfum', 'Fragrance is best avoided on babies'],
    ['blacklist', 'retinol', 'You avoid Retinoids'],
  ])('explains the %s alert of %s', (alert, ingredientId, expectedText) => {
    const entry = { ingredient: findIngredient(ingredientId) };
    const blacklist = [{ familyId: 'retinoids', label: 'Retinoids' }];

    expect(describeAlertReason(alert, entry, blacklist)).toBe(expectedText);
  });

  test('mentions that an ingredient is listed as may-contain', () => {
    const entry = { ingredient: findIngredient('linalool'), mayContain: true };

    expect(describeAlertReason('sensitive', entry)).toBe(
      'A known fragrance allergen · Listed as “may contain”',
    );
  });
});

test('describeProhibition names every jurisdiction', () => {
  expect(describeProhibition({ prohibitedIn: ['eu', 'taiwan', 'japan'] })).toBe(
    'Banned in the EU, Taiwan and Japan',
  );
});
