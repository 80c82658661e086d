const IGNORED_CHARACTERS = /[\p{Mn}'‘’]/gu;

/** Follows the server's History search: every word, ignoring case, accents and apostrophes. */
export function matchesSearchText(text, searchText) {
  const normalizedText = normalizeText(text);
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

function normalizeText(text) {
  // Unlike lower case, upper case also folds "ß" to "SS".
  return text.normalize('NFKD').toUpperCase().replace(IGNORED_CHARACTERS, '');
}
