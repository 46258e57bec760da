import { getSearchKey, getSearchKeys } from '../searchKey';

describe('getSearchKey', () => {
  it.each([
    ['São Paulo', 'sao paulo'],
    ['Łódź', 'lodz'],
    ['İSTANBUL', 'istanbul'],
    ['Gießen', 'giessen'],
    ['Tromsø', 'tromso'],
  ])('removes case and accents from %s', (text, expectedKey) => {
    expect(getSearchKey(text)).toBe(expectedKey);
  });

  it.each([
    ['Stoke-on-Trent', 'stoke on trent'],
    ['Washington, D.C.', 'washington dc'],
    ['O’Fallon', 'ofallon'],
    [' New\u00a0York,\nNY ', 'new york ny'],
  ])(
    'removes punctuation and extra whitespace from %j',
    (text, expectedKey) => {
      expect(getSearchKey(text)).toBe(expectedKey);
    },
  );

  it.each([
    ['St. Louis', 'saint louis'],
    ['St-Étienne', 'saint etienne'],
    ['Ft Worth', 'fort worth'],
  ])('expands the abbreviation in %s', (text, expectedKey) => {
    expect(getSearchKey(text)).toBe(expectedKey);
  });

  it('does not expand a final abbreviation', () => {
    expect(getSearchKey('High St')).toBe('high st');
  });

  it('keeps other scripts', () => {
    expect(getSearchKey('渋谷, Tokyo')).toBe('渋谷 tokyo');
  });
});

describe('getSearchKeys', () => {
  it('normalises each name independently of the next', () => {
    expect(getSearchKeys(['High St.', 'Halle (Saale)', 'Köln'])).toEqual([
      'high st',
      'halle saale',
      'koln',
    ]);
  });
});
