/** In code points, as the server counts. `String.length` and a text input's `maxLength` count an emoji twice. */
export const MAX_TITLE_LENGTH = 60;

export type TitleError = "empty" | "too_long";

// The server refuses NUL and unpaired surrogates. With the `u` flag, the range matches no paired ones.
const SEPARATOR_PATTERN = /[\s\u0000-\u001f\ud800-\udfff]+/gu;

/** Returns `text` as one trimmed line with single spaces. */
export function normalizeTitle(text: string): string {
  return text.replace(SEPARATOR_PATTERN, " ").trim();
}

export function findTitleError(text: string): TitleError | null {
  const codePointCount = Array.from(normalizeTitle(text)).length;
  if (codePointCount === 0) return "empty";
  return codePointCount > MAX_TITLE_LENGTH ? "too_long" : null;
}

/** Returns the normalized title, or throws a RangeError if `text` is not a valid one. */
export function parseTitle(text: string): string {
  if (findTitleError(text)) {
    throw new RangeError(
      `title must have 1 to ${MAX_TITLE_LENGTH} code points`,
    );
  }
  return normalizeTitle(text);
}
