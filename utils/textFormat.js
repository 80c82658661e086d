import { t } from '../i18n';

/** A few INCI names run to thousands of characters. Only the Ingredient Card shows them whole. */
export const NAME_LINE_LIMIT = 5;

const MAX_SUMMARY_NAME_COUNT = 3;
const MAX_INLINE_NAME_LENGTH = 50;
const MAX_DISPLAY_HEADING_LENGTH = 20;
const MAX_TITLE_HEADING_LENGTH = 80;

/** Returns "A, B and C". Hermes has no Intl.ListFormat. */
export function joinPhrases(phrases) {
  if (phrases.length < 2) {
    return phrases.join('');
  }
  return t('result.listConjunction', {
    leading: phrases.slice(0, -1).join(', '),
    last: phrases.at(-1),
  });
}

/** Shortens a `name` that is part of a sentence, where a line limit would cut the rest off. */
export function truncateName(name) {
  return name.length > MAX_INLINE_NAME_LENGTH
    ? `${name.slice(0, MAX_INLINE_NAME_LENGTH).trimEnd()}…`
    : name;
}

/** Returns "A, B and C", or "A, B and 9 more" for over MAX_SUMMARY_NAME_COUNT entries. */
export function summarizeEntryNames(entries) {
  const names = entries.map((entry) => truncateName(entry.ingredient.inciName));
  if (names.length <= MAX_SUMMARY_NAME_COUNT) {
    return joinPhrases(names);
  }
  const shownNames = names.slice(0, MAX_SUMMARY_NAME_COUNT - 1);
  const count = names.length - shownNames.length;
  return joinPhrases([...shownNames, t('result.moreCount', { count })]);
}

/** Returns "A · B", without the falsy `details`. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

/** Returns "A. B.", without the falsy `sentences`. */
export function joinSentences(sentences) {
  return `${sentences.filter(Boolean).join('. ')}.`;
}

/** Returns the `AppText` variant in which `name` fits a page heading. */
export function getHeadingVariant(name) {
  if (name.length > MAX_TITLE_HEADING_LENGTH) {
    return 'headline';
  }
  return name.length > MAX_DISPLAY_HEADING_LENGTH ? 'title' : 'display';
}
