/**
 * The shapes that screens rely on. An entry of another shape is dropped, because it would crash
 * every launch. Entries outlive releases, so a field that is added to the API is optional here.
 */
import * as v from 'valibot';

const strings = v.array(v.string());
const timestamp = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

const ingredientSchema = v.object({
  id: v.string(),
  inciName: v.string(),
  commonName: v.nullable(v.string()),
  aliases: strings,
  function: v.string(),
  summary: v.string(),
  familyIds: strings,
  riskLevel: v.picklist(['low', 'moderate', 'high']),
  prohibitedIn: strings,
  comedogenic: v.nullable(v.number()),
  ...v.entriesFromList(
    ['sensitizer', 'pregnancyCaution', 'babyCaution', 'sensitiveCaution'],
    v.boolean(),
  ),
  sources: strings,
});

const familySchema = v.object({
  ...v.entriesFromList(['id', 'name', 'description'], v.string()),
  memberCount: v.number(),
  exampleNames: strings,
});

const analysisEntrySchema = v.object({
  position: v.number(),
  rawText: v.string(),
  ingredientId: v.nullable(v.string()),
  matched: v.boolean(),
  highlightRed: v.boolean(),
  alerts: strings,
  possibleMatch: v.nullable(v.object({ ingredient: ingredientSchema, alerts: strings })),
});

const analysisSchema = v.object({
  ...v.entriesFromList(['id', 'productName', 'status'], v.string()),
  ...v.entriesFromList(['stage', 'recognizedCount', 'fetchedAt'], v.number()),
  ...v.entriesFromList(['favorite', 'partlyRead'], v.boolean()),
  createdAt: timestamp,
  finishedAt: v.nullable(timestamp),
  score: v.nullable(v.number()),
  band: v.nullable(v.picklist(['good', 'caution', 'poor'])),
  deductions: v.array(
    v.object({ reason: v.string(), ingredientCount: v.number(), points: v.number() }),
  ),
  ingredients: v.array(analysisEntrySchema),
});

export const historyPageSchema = v.object({
  page: v.object({
    items: v.array(analysisSchema),
    nextCursor: v.nullable(v.string()),
    hiddenCount: v.number(),
  }),
  ingredientsById: v.record(v.string(), ingredientSchema),
});

export const accountSchema = v.object({
  isAnonymous: v.boolean(),
  email: v.nullable(v.string()),
  plan: v.picklist(['free', 'premium']),
  entitlement: v.nullable(v.object({ active: v.boolean(), expiresAt: timestamp })),
  profile: v.object(v.entriesFromList(['pregnant', 'sensitive', 'acneProne', 'baby'], v.boolean())),
  quota: v.object({
    ...v.entriesFromList(['limit', 'used', 'bonus', 'remaining', 'rewardsRemaining'], v.number()),
    resetsAt: timestamp,
  }),
});

export const blacklistSchema = v.array(
  v.union([
    v.object({ id: v.string(), label: v.string(), ingredient: ingredientSchema, family: v.null() }),
    v.object({ id: v.string(), label: v.string(), ingredient: v.null(), family: familySchema }),
  ]),
);

export const familiesSchema = v.array(familySchema);

export const changeTimeSchema = v.number();
