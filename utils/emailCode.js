export const EMAIL_CODE_LENGTH = 6;

/** Returns the code in typed or pasted `text`, which may have separators or full-width digits. */
export function extractEmailCode(text) {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
}
