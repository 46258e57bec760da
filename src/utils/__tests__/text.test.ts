import { getNameKey, normalizeName, truncateCodePoints } from '../text';

describe('normalizeName', () => {
  it.each([
    [
      'trims and collapses whitespace',
      ' Get \n\t dressed\u3000',
      'Get dressed',
    ],
    ['composes accents', 'Cafe\u0301', 'Caf\u00e9'],
    ['trims zero-width spaces', '\u200b Shower \u200b', 'Shower'],
    [
      'keeps the zero-width space between Khmer words',
      'ងូត\u200bទឹក',
      'ងូត\u200bទឹក',
    ],
    ['keeps the joiner in an emoji sequence', '👩\u200d💻', '👩\u200d💻'],
  ])('%s', (_title, text, expected) => {
    expect(normalizeName(text)).toBe(expected);
  });
});

describe('getNameKey', () => {
  it.each(['Make up', ' MAKE  UP ', 'makeup', 'make\u200bup'])(
    'ignores the case and spacing of %j',
    name => {
      expect(getNameKey(name)).toBe('makeup');
    },
  );
});

describe('truncateCodePoints', () => {
  it('never splits a surrogate pair', () => {
    expect(truncateCodePoints('a🚿🚿', 2)).toBe('a🚿');
  });
});
