// NFD does not decompose these letters.
const ASCII_BY_LETTER: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};
const WORD_BY_ABBREVIATION: Record<string, string> = {
  ft: 'fort',
  mt: 'mount',
  st: 'saint',
};

const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const LETTER_PATTERN = /[æðđıłøœß]/g;
// A final "st" is not expanded: it may be the start of "Stuttgart".
const ABBREVIATION_PATTERN = /\b(ft|mt|st)[ ,.-]+(?=\w)/g;
const IGNORED_PUNCTUATION_PATTERN = /[.'`‘’]/g;
// Other scripts are kept, so that "улица Ленина, Omsk" does not equal "Omsk".
const SEPARATOR_PATTERN = /[ !"#&()*+,/:;?_–—“”-]+/g;

function normalizeLines(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(LETTER_PATTERN, letter => ASCII_BY_LETTER[letter])
    .replace(
      ABBREVIATION_PATTERN,
      (_match, abbreviation) => `${WORD_BY_ABBREVIATION[abbreviation]} `,
    )
    .replace(IGNORED_PUNCTUATION_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ');
}

/** Equal for texts that differ only in case, accents or punctuation. */
export function getSearchKey(text: string): string {
  return normalizeLines(text.replace(/\s/g, ' ')).trim();
}

/**
 * getSearchKey for many single-line names. They are normalised as one string
 * because each normalize call is a slow platform call on Hermes.
 */
export function getSearchKeys(names: string[]): string[] {
  return normalizeLines(names.join('\n'))
    .split('\n')
    .map(key => key.trim());
}
