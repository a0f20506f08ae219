/** The rejection handler of a best-effort operation: `await operation().catch(ignoreError)`. */
export function ignoreError(): null {
  return null;
}
