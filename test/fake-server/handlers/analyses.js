import { createAnalysis, createEntry, getTimestampFromNow } from '../builders';
import { findOrThrow404, HttpError } from '../HttpError';
import { isPremium, serializeAnalysis, serializeQuota } from '../serializers';

const MAX_FREE_FAVORITE_COUNT = 5;
const FREE_HISTORY_DAY_COUNT = 30;

function isVisible(state, analysis) {
  return isPremium(state) || analysis.createdAt >= getTimestampFromNow(-FREE_HISTORY_DAY_COUNT);
}

function isListed(analysis) {
  return !analysis.errorCode && !analysis.isCancelled;
}

function getAnalysis(state, params) {
  return findOrThrow404(
    state.analyses,
    (analysis) => analysis.id === params.analysis_id && isVisible(state, analysis),
  );
}

function submitAnalysis(state, inputKind) {
  if (serializeQuota(state).remaining === 0) {
    throw new HttpError(403, 'quota_exceeded');
  }
  state.usedCount += 1;
  state.analyses.unshift(createAnalysis({ inputKind, stage: 0, entries: state.labelEntries }));
  return { id: state.analyses[0].id };
}

function completeNextStage(state, analysis) {
  if (analysis.stage === 1 && analysis.entries.length === 0) {
    analysis.errorCode = 'no_ingredients';
    state.usedCount -= 1;
  } else {
    analysis.stage += 1;
  }
}

function hasIngredient(analysis, ingredientId) {
  return analysis.entries.some((entry) => entry.ingredientId === ingredientId);
}

function removeEntry({ analysis, position }) {
  const remainingEntries = analysis.entries.filter((entry) => entry.position !== position);
  if (!remainingEntries.some((entry) => entry.ingredientId)) {
    throw new HttpError(409, 'last_ingredient');
  }
  analysis.entries = remainingEntries;
}

/** Returns a handler that applies `editAnalysis` and replies with the analysis. */
function createEditHandler(editAnalysis) {
  return (state, { params, body }) => {
    const analysis = getAnalysis(state, params);
    editAnalysis({ state, analysis, body, position: Number(params.position) });
    return serializeAnalysis(state, analysis);
  };
}

export const analysisHandlers = {
  submit_photos: (state) => submitAnalysis(state, 'photo'),

  submit_text: (state) => submitAnalysis(state, 'text'),

  get_analysis(state, { params }) {
    const analysis = getAnalysis(state, params);
    const reply = serializeAnalysis(state, analysis);
    if (reply.finishedAt === null && !analysis.isStalled) {
      completeNextStage(state, analysis);
    }
    return reply;
  },

  list_analyses(state, { query: { q = '', favorite, cursor = 0, limit } }) {
    const matches = state.analyses
      .filter((analysis) => isListed(analysis) && (favorite !== 'true' || analysis.favorite))
      .filter(({ productName }) => productName.toLowerCase().includes(q.toLowerCase()));
    const visibleMatches = matches.filter((analysis) => isVisible(state, analysis));
    const endIndex = Number(cursor) + Number(limit);
    return {
      items: visibleMatches
        .slice(Number(cursor), endIndex)
        .map((item) => serializeAnalysis(state, item)),
      nextCursor: endIndex < visibleMatches.length ? String(endIndex) : null,
      hiddenCount: matches.length - visibleMatches.length,
    };
  },

  delete_analysis(state, { params }) {
    const deletedAnalysis = getAnalysis(state, params);
    state.analyses = state.analyses.filter((analysis) => analysis !== deletedAnalysis);
  },

  update_analysis: createEditHandler(({ state, analysis, body }) => {
    const favoriteCount = state.analyses.filter(({ favorite }) => favorite).length;
    if (body.favorite && !isPremium(state) && favoriteCount >= MAX_FREE_FAVORITE_COUNT) {
      throw new HttpError(403, 'favorite_limit_reached');
    }
    Object.assign(analysis, body);
  }),

  cancel_analysis: createEditHandler(({ state, analysis }) => {
    if (analysis.stage >= 2) {
      throw new HttpError(409, 'analysis_not_cancellable');
    }
    analysis.isCancelled = true;
    state.usedCount -= 1;
  }),

  add_analysis_ingredient: createEditHandler(({ analysis, body }) => {
    if (!hasIngredient(analysis, body.ingredientId)) {
      analysis.entries.push(createEntry(body, analysis.entries.at(-1).position + 1));
    }
  }),

  replace_analysis_ingredient: createEditHandler(({ analysis, body, position }) => {
    const replacedEntry = findOrThrow404(analysis.entries, (entry) => entry.position === position);
    if (!hasIngredient(analysis, body.ingredientId)) {
      Object.assign(replacedEntry, body, { closestIngredientId: null });
    } else if (replacedEntry.ingredientId !== body.ingredientId) {
      removeEntry({ analysis, position });
    }
  }),

  remove_analysis_ingredient: createEditHandler(removeEntry),
};
