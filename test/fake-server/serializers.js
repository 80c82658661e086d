/** Derives the API's replies from the fake server's state. */
import { findIngredient } from './ingredients';

const STATUS_BY_STAGE = ['reading', 'matching', 'scoring', 'alerting', 'done'];
const CARD_ONLY_FIELDS = [
  'comedogenicOrigin',
  'findings',
  'citations',
  'deepTextPreview',
  'deepText',
  'pregnancyAdvice',
  'sensitiveAdvice',
];
const BANDS = [
  { band: 'good', minScore: 80 },
  { band: 'caution', minScore: 50 },
  { band: 'poor', minScore: 0 },
];
const DEDUCTION_RULES = [
  { reason: 'high_risk', points: 15, appliesTo: ({ riskLevel }) => riskLevel === 'high' },
  { reason: 'moderate_risk', points: 5, appliesTo: ({ riskLevel }) => riskLevel === 'moderate' },
  { reason: 'sensitizer', points: 4, appliesTo: ({ sensitizer }) => sensitizer },
  { reason: 'comedogenic', points: 3, appliesTo: ({ comedogenic }) => comedogenic >= 3 },
];

export function isPremium(state) {
  return Boolean(state.entitlement?.active);
}

export function serializeQuota(state) {
  const today = new Date();
  const limit = isPremium(state) ? 30 : 3;
  return {
    limit,
    used: state.usedCount,
    bonus: state.bonusCount,
    remaining: Math.max(0, limit + state.bonusCount - state.usedCount),
    rewardsRemaining: 3 - state.bonusCount,
    resetsAt: new Date(Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + 1)).toISOString(),
  };
}

export function serializeAccount(state) {
  return {
    id: state.userId,
    createdAt: '2026-12-01T09:00:00Z',
    isAnonymous: state.email === null && !state.isAppleLinked,
    email: state.email,
    isAppleLinked: state.isAppleLinked,
    plan: isPremium(state) ? 'premium' : 'free',
    premiumExpiresAt: isPremium(state) ? state.entitlement.expiresAt : null,
    entitlement: state.entitlement,
    profile: state.profile,
    quota: serializeQuota(state),
  };
}

export function serializeIngredientSummary(ingredient) {
  return Object.fromEntries(
    Object.entries(ingredient).filter(([field]) => !CARD_ONLY_FIELDS.includes(field)),
  );
}

export function serializeAnalysis(state, analysis) {
  const { entries, isCancelled, isStalled, ...storedFields } = analysis;
  const status = getStatus(analysis);
  const ingredients =
    analysis.stage >= 2 ? entries.map((entry) => serializeEntry(state, entry)) : [];
  const matchedIngredients = ingredients.flatMap((entry) => entry.ingredient ?? []);
  return {
    ...storedFields,
    userId: state.userId,
    modelTier: isPremium(state) ? 'priority' : 'standard',
    status,
    finishedAt: ['done', 'failed', 'cancelled'].includes(status) ? analysis.createdAt : null,
    ingredients,
    recognizedCount: matchedIngredients.length,
    partlyRead: matchedIngredients.length < 0.7 * ingredients.length,
    ...(analysis.stage >= 3
      ? calculateScore(matchedIngredients)
      : { score: null, band: null, deductions: [] }),
  };
}

function getStatus({ status, stage, errorCode, isCancelled }) {
  if (errorCode) {
    return 'failed';
  }
  return isCancelled ? 'cancelled' : (status ?? STATUS_BY_STAGE[stage]);
}

function calculateScore(ingredients) {
  const deductions = DEDUCTION_RULES.map(({ reason, points, appliesTo }) => {
    const ingredientCount = ingredients.filter(appliesTo).length;
    return { reason, ingredientCount, points: points * ingredientCount };
  }).filter(({ points }) => points > 0);
  const score = Math.max(
    0,
    deductions.reduce((total, { points }) => total - points, 100),
  );
  return { score, band: BANDS.find(({ minScore }) => score >= minScore).band, deductions };
}

function serializeEntry(state, { closestIngredientId, ...entry }) {
  const ingredient = findIngredient(entry.ingredientId);
  const closestIngredient = findIngredient(closestIngredientId);
  return {
    rawText: ingredient?.inciName,
    ...entry,
    matched: ingredient !== null,
    highlightRed: ingredient !== null && (ingredient.sensitizer || ingredient.comedogenic >= 3),
    alerts: ingredient ? calculateAlerts(state, ingredient) : [],
    ingredient: ingredient && serializeIngredientSummary(ingredient),
    possibleMatch: closestIngredient && {
      ingredient: serializeIngredientSummary(closestIngredient),
      alerts: calculateAlerts(state, closestIngredient),
    },
  };
}

function calculateAlerts({ profile, blacklist }, ingredient) {
  const isBlacklisted = blacklist.some(
    (entry) =>
      entry.ingredientId === ingredient.id || ingredient.familyIds.includes(entry.familyId),
  );
  return [
    profile.pregnant && ingredient.pregnancyCaution && 'pregnancy',
    profile.sensitive && ingredient.sensitiveCaution && 'sensitive',
    profile.acneProne && ingredient.comedogenic >= 3 && 'acne',
    profile.baby && ingredient.babyCaution && 'baby',
    isBlacklisted && 'blacklist',
  ].filter(Boolean);
}
