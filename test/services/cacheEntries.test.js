import { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../services/api/queryKeys';
import { restoreEntries, serializeEntries } from '../../services/offline/cacheEntries';
import { createAnalysis, createUserState } from '../fake-server/builders';
import { serializeAnalysis } from '../fake-server/serializers';
import version1Cache from '../fixtures/offlineCacheVersion1.json';

const ANDROID_ENTRY_LIMIT_BYTES = 2_000_000;
const ANDROID_TOTAL_LIMIT_BYTES = 6_000_000;
const PAGE_SIZE = 20;
const ENTRY_NAMES = Object.keys(version1Cache);
// Parfum has a reason for most flags, so it is larger than a typical ingredient.
const TEMPLATE_ANALYSIS = serializeAnalysis(
  createUserState(),
  createAnalysis({ entries: ['parfum'] }),
);
const [TEMPLATE_ENTRY] = TEMPLATE_ANALYSIS.ingredients;

function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

function createList(length, createItem) {
  return Array.from({ length }, (_, index) => createItem(index));
}

function createIngredient(index) {
  return { ...TEMPLATE_ENTRY.ingredient, id: `numbered-ingredient-${index}` };
}

/** Holds a full blacklist and six pages, each of which has `distinctCount` ingredients. */
function createFilledClient({
  entryCount,
  distinctCount,
  rawText = 'Caprylic/Capric Triglyceride',
}) {
  const createItem = (itemIndex) => ({
    ...TEMPLATE_ANALYSIS,
    id: String(itemIndex),
    fetchedAt: 0,
    ingredients: createList(entryCount, (position) => {
      const ingredient = createIngredient((itemIndex * entryCount + position) % distinctCount);
      return { ...TEMPLATE_ENTRY, position, rawText, ingredientId: ingredient.id, ingredient };
    }),
  });
  const pages = createList(6, (pageIndex) => ({
    items: createList(PAGE_SIZE, (index) => createItem(pageIndex * PAGE_SIZE + index)),
    nextCursor: String(pageIndex),
    hiddenCount: 0,
  }));
  const blacklist = createList(500, (index) => ({
    ...version1Cache.blacklist[0],
    ingredient: createIngredient(index),
  }));
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.history(), { pages });
  queryClient.setQueryData(queryKeys.blacklist, blacklist);
  return queryClient;
}

function restoreClient(values) {
  const queryClient = createQueryClient();
  restoreEntries(queryClient, values);
  return queryClient;
}

function listAnalyses(queryClient) {
  return queryClient.getQueryData(queryKeys.history()).pages.flatMap(({ items }) => items);
}

function createVersion1Values() {
  return new Map(ENTRY_NAMES.map((name) => [name, JSON.stringify(version1Cache[name])]));
}

function listDroppedNames(values) {
  const retainedValues = serializeEntries(restoreClient(values));
  return ENTRY_NAMES.filter((name) => !retainedValues.has(name));
}

test('restores every entry of format version 1', () => {
  expect(listDroppedNames(createVersion1Values())).toEqual([]);
});

describe('size limits', () => {
  test('keeps the newest 100 results of 60 ingredients unchanged', () => {
    const queryClient = createFilledClient({ entryCount: 60, distinctCount: 600 });

    const analyses = listAnalyses(restoreClient(serializeEntries(queryClient)));

    expect(analyses).toHaveLength(100);
    expect(analyses[99]).toEqual(listAnalyses(queryClient)[99]);
  });

  describe.each([
    ['300 shared ingredients', { entryCount: 300, distinctCount: 300 }, 60],
    ['300 unique ingredients', { entryCount: 300, distinctCount: 6000 }, 5],
    [
      'long three-byte names',
      { entryCount: 300, distinctCount: 300, rawText: '水'.repeat(100) },
      10,
    ],
  ])('with results of %s', (_description, options, expectedCount) => {
    let values;
    beforeAll(() => {
      values = serializeEntries(createFilledClient(options));
    });

    test("stays within Android's limits", () => {
      const byteCounts = [...values.values()].map((value) => Buffer.byteLength(value));

      expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES);
      expect(byteCounts.reduce((sum, count) => sum + count)).toBeLessThan(
        ANDROID_TOTAL_LIMIT_BYTES,
      );
    });

    test(`keeps the blacklist and the newest ${expectedCount} results`, () => {
      const queryClient = restoreClient(values);

      expect(queryClient.getQueryData(queryKeys.blacklist)).toHaveLength(500);
      expect(listAnalyses(queryClient).map(({ id }) => id)).toEqual(
        createList(expectedCount, String),
      );
    });
  });
});

describe('corrupt entries', () => {
  describe.each(ENTRY_NAMES)('%s', (name) => {
    test.each(['', '{"page":', 'null', '"text"', '{}', '[{}]'])(
      'is dropped alone if it is %p',
      (value) => {
        const values = createVersion1Values().set(name, value);

        expect(listDroppedNames(values)).toEqual([name]);
      },
    );
  });

  test.each([
    ['account', '"pregnant":true', '"pregnant":null'],
    ['blacklist', '"aliases":', '"renamed":'],
    ['families', '"exampleNames":', '"renamed":'],
    ['history.0', '"alerts":["blacklist"]', '"alerts":null'],
    ['history.0', '"createdAt":"', '"createdAt":"x-'],
    ['history.0', '"riskLevel":"moderate"', '"riskLevel":"unknown"'],
    ['history.0', '"parfum":', '"renamed":'],
  ])('drops %s when %s becomes %s', (name, validText, corruptText) => {
    const values = createVersion1Values();
    values.set(name, values.get(name).replace(validText, corruptText));

    expect(listDroppedNames(values)).toEqual([name]);
  });

  test('restores the History pages after a corrupt one', () => {
    const values = serializeEntries(createFilledClient({ entryCount: 1, distinctCount: 1 }));
    values.set('history.1', '{');

    expect(listAnalyses(restoreClient(values))).toHaveLength(80);
  });
});
