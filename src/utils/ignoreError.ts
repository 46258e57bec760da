/** A rejection handler for a best-effort call whose failure changes nothing. */
export function ignoreError(): undefined {
  return undefined;
}
