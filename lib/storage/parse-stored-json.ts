/** Returns the object or array in `text`, or null if `text` is missing or corrupt. */
export function parseStoredJson<Value extends object>(
  text: string | null,
): Value | null {
  try {
    const value: unknown = JSON.parse(text ?? "null");
    return typeof value === "object" ? (value as Value | null) : null;
  } catch {
    return null;
  }
}
