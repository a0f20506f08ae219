export const EMAIL_CODE_LENGTH = 6;

// The server validates the address fully. This pattern only saves a request for an obvious typo.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const DELIMITED_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

export function isPlausibleEmail(email: string): boolean {
  return EMAIL_PATTERN.test(email);
}

/** Returns up to six digits from `text`, which may be a partial code, "123 456" or a pasted sentence. */
export function extractEmailCode(text: string): string {
  const codeText = DELIMITED_CODE_PATTERN.exec(text)?.[0] ?? text;
  return codeText.replace(/\D/g, "").slice(0, EMAIL_CODE_LENGTH);
}
