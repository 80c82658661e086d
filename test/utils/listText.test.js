import { countExcessCharacters, sanitizeListText } from '../../utils/listText';

test.each([
  ['removes control characters', 'Aq\u0000ua,\u0007 Gly\u0002cerin\u007F', 'Aqua, Glycerin'],
  [
    'converts line breaks to line feeds',
    'Aqua\r\nUrea\rMica\vTalc\fParfum',
    'Aqua\nUrea\nMica\nTalc\nParfum',
  ],
  ['removes unpaired surrogates', 'Aqua\uD83D, Urea\uDCA7', 'Aqua, Urea'],
  ['keeps tabs, emoji and other scripts', 'Aqua 💧\t水、グリセリン', 'Aqua 💧\t水、グリセリン'],
])('sanitizeListText %s', (_description, text, expectedText) => {
  expect(sanitizeListText(text)).toBe(expectedText);
});

test.each([
  ['a', 10_000, 0],
  ['a', 10_001, 1],
  ['💧', 10_000, 0],
])('countExcessCharacters of "%s" repeated %i times is %i', (character, count, expectedCount) => {
  expect(countExcessCharacters(character.repeat(count))).toBe(expectedCount);
});
