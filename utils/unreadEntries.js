/** The server's `rawText` for a name that it could not see, such as one beyond the photo's edge. */
export const UNREAD_RAW_TEXT = '…';

function isUnread({ matched, rawText }) {
  return !matched && rawText === UNREAD_RAW_TEXT;
}

/** Their number is the server's estimate of the missing names. */
export function listUnreadEntries(analysis) {
  return analysis.ingredients.filter(isUnread);
}

export function listReadEntries(analysis) {
  return analysis.ingredients.filter((entry) => !isUnread(entry));
}

/** Tells whether the label is known to have names that the analysis lacks. */
export function isListIncomplete(analysis) {
  return analysis.partlyRead || analysis.ingredients.some(isUnread);
}
