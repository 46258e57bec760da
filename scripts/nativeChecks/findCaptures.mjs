/** Returns the distinct values of the first capture group of a global pattern. */
export function findCaptures(text, pattern) {
  return [...new Set(Array.from(text.matchAll(pattern), match => match[1]))];
}
