/** "1 task" or "3 tasks", for a noun whose plural adds "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/**
 * Trims text, collapses whitespace and composes accents (NFC). An inner zero-width
 * space is kept, because it separates words in Khmer and Thai.
 */
export function normalizeName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/^[ \u200b]+|[ \u200b]+$/g, '');
}

// String.normalize is a slow platform call on Hermes, and the history repeats names.
const nameKeyCache = new Map<string, string>();

/** Equal for names that differ only in case or spacing. */
export function getNameKey(name: string): string {
  let nameKey = nameKeyCache.get(name);
  if (nameKey === undefined) {
    nameKey = normalizeName(name)
      .toLowerCase()
      .replace(/[ \u200b]/g, '');
    nameKeyCache.set(name, nameKey);
  }
  return nameKey;
}

// The zero of the Arabic-Indic, Persian, Devanagari, Bengali and Thai digits.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find(
    zero => codePoint >= zero && codePoint <= zero + 9,
  );
  return zeroCodePoint ? String(codePoint - zeroCodePoint) : character;
}

/** Trims and lower-cases text and converts its digits to ASCII. */
export function normalizeNumericInput(text: string): string {
  const compatibleText = normalizeName(text).normalize('NFKC').toLowerCase();
  return Array.from(compatibleText, toAsciiDigit).join('');
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
