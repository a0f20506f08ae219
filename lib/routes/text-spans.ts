export interface TextSpan {
  text: string;
  isMatch: boolean;
}

/** `parts` alternate between other text and matches, as `split` with a capture group returns them. */
function toSpans(parts: readonly string[]): TextSpan[] {
  return parts
    .map((text, index) => ({ text, isMatch: index % 2 === 1 }))
    .filter(({ text }) => text !== "");
}

/** Marks each start of a word in `name` that is a word of `query`, ignoring case and apostrophes. */
export function markQueryMatches(name: string, query: string): TextSpan[] {
  const words = query.replace(/['’]/g, "").match(/[a-z\d]+/gi);
  if (!words) return toSpans([name]);
  const patterns = words
    .sort((first, second) => second.length - first.length)
    .map((word) => word.split("").join("['’]?"));
  return toSpans(name.split(new RegExp(`\\b(${patterns.join("|")})`, "i")));
}

/** Marks the last occurrence of `phrase` in `sentence`. */
export function markPhrase(
  sentence: string,
  phrase: string | null,
): TextSpan[] {
  if (!phrase || !sentence.includes(phrase)) return toSpans([sentence]);
  const index = sentence.lastIndexOf(phrase);
  return toSpans([
    sentence.slice(0, index),
    phrase,
    sentence.slice(index + phrase.length),
  ]);
}
