import { randomUUID } from 'node:crypto';

const DAY_MS = 24 * 60 * 60 * 1000;

export const NIGHT_CREAM_ENTRIES = [
  'aqua',
  'glycerin',
  'isopropyl-myristate',
  'niacinamide',
  'cetearyl-alcohol',
  'squalane',
  'dimethicone',
  'panthenol',
  'retinol',
  'tocopherol',
  'parfum',
  'linalool',
];

export function getTimestampFromNow(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

/** The fake server's whole state. `blacklist` is a list of `{ ingredientId }` or `{ familyId }`. */
export function createUserState({ profile, blacklist = [], ...overrides } = {}) {
  return {
    userId: randomUUID(),
    token: randomUUID(),
    email: null,
    isAppleLinked: false,
    entitlement: null,
    usedCount: 0,
    bonusCount: 0,
    profile: { pregnant: false, sensitive: false, acneProne: false, baby: false, ...profile },
    blacklist: blacklist.map(createBlacklistEntry),
    analyses: [],
    // What the next submission is read as. An empty list fails with no_ingredients.
    labelEntries: NIGHT_CREAM_ENTRIES,
    ...overrides,
  };
}

/** An active entitlement makes the user Premium. */
export function createEntitlement(overrides) {
  return {
    active: true,
    productId: 'app.dewcode.premium.monthly',
    planId: 'monthly',
    store: 'app_store',
    isTrial: false,
    willRenew: true,
    expiresAt: getTimestampFromNow(30),
    ...overrides,
  };
}

export function createBlacklistEntry({ ingredientId = null, familyId = null }) {
  return { id: randomUUID(), ingredientId, familyId, createdAt: getTimestampFromNow(0) };
}

/**
 * A stored analysis, finished unless `stage` is under 4. A running one completes a stage after each
 * poll, unless `isStalled`. An entry is an ingredient id, or fields of `createEntry`.
 */
export function createAnalysis({
  entries = NIGHT_CREAM_ENTRIES,
  ageInDays = 0,
  ...overrides
} = {}) {
  return {
    id: randomUUID(),
    productName: '',
    favorite: false,
    inputKind: 'photo',
    createdAt: getTimestampFromNow(-ageInDays),
    stage: 4,
    errorCode: null,
    isCancelled: false,
    isStalled: false,
    entries: entries.map(createEntry),
    ...overrides,
  };
}

export function createEntry(entry, position) {
  const fields = typeof entry === 'string' ? { ingredientId: entry } : entry;
  return { position, ingredientId: null, closestIngredientId: null, mayContain: false, ...fields };
}
