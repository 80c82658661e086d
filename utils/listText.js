const MAX_LIST_LENGTH = 10_000;

const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085]/g;
// Control characters other than tab and line feed, and unpaired surrogates.
const UNPRINTABLE_CHARACTER_PATTERN = /^[\u0000-\u0008\u000E-\u001F\u007F-\u009F\uD800-\uDFFF]$/;

/** Removes the invisible characters that text copied from a PDF can hold, which the API refuses. */
export function sanitizeListText(text) {
  return [...text.replace(LINE_BREAK_PATTERN, '\n')]
    .filter((character) => !UNPRINTABLE_CHARACTER_PATTERN.test(character))
    .join('')
    .trim();
}

/** Counts the code points beyond MAX_LIST_LENGTH, as the API does. */
export function countExcessCharacters(text) {
  return Math.max(0, [...text].length - MAX_LIST_LENGTH);
}
