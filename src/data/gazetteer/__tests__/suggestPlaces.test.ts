import { suggestPlaces } from '..';

const BOSTON = { lat: 42.3601, lng: -71.0589 };
const DAKAR = { lat: 14.6928, lng: -17.4467 };
const LONDON = { lat: 51.5074, lng: -0.1278 };
const EAST_NEW_YORK = { lat: 40.667, lng: -73.882 };
const LONDON_ONTARIO = { lat: 42.9849, lng: -81.2453 };
const SYDNEY = { lat: -33.8688, lng: 151.2093 };

function suggestLabels(query, origin) {
  return suggestPlaces(query, origin).map(place => place.label);
}

describe.each([
  ['new york', 'New York City, New York, United States'],
  ['sao paulo', 'São Paulo, Brazil'],
  ['koln', 'Köln, Germany'],
  ['LHR', 'London Heathrow Airport (LHR), United Kingdom'],
  ['heathrow', 'London Heathrow Airport (LHR), United Kingdom'],
  ['lodz', 'Łódź, Poland'],
  ['istanbul', 'Istanbul, Turkey'],
  ['Portland, OR', 'Portland, Oregon, United States'],
  ['London, UK', 'London, United Kingdom'],
  ['paris france', 'Paris, France'],
])('the first suggestion for "%s"', (query, expectedLabel) => {
  it(`is ${expectedLabel} with no origin`, () => {
    expect(suggestLabels(query)[0]).toBe(expectedLabel);
  });

  it.each([BOSTON, EAST_NEW_YORK, LONDON, LONDON_ONTARIO, SYDNEY])(
    'is the same from %j',
    origin => {
      expect(suggestLabels(query, origin)[0]).toBe(expectedLabel);
    },
  );
});

describe.each(['st louis', 'saint louis'])(
  'the first suggestion for "%s"',
  query => {
    it.each([[undefined], [BOSTON], [LONDON]])(
      'is in Missouri from %j',
      origin => {
        expect(suggestLabels(query, origin)[0]).toBe(
          'St. Louis, Missouri, United States',
        );
      },
    );

    it('is in Senegal from Dakar', () => {
      expect(suggestLabels(query, DAKAR)[0]).toBe('Saint-Louis, Senegal');
    });
  },
);

describe('suggestPlaces', () => {
  it('returns the centre of a place, marked as approximate', () => {
    expect(suggestPlaces('koln')[0]).toEqual({
      label: 'Köln, Germany',
      lat: 50.933,
      lng: 6.95,
      isApproximate: true,
    });
  });

  it('returns at most 5 places', () => {
    expect(suggestPlaces('san')).toHaveLength(5);
  });

  it('ranks the larger place first when there is no origin', () => {
    expect(suggestLabels('portl')[0]).toBe('Portland, Oregon, United States');
  });

  it('ranks a near place above a larger, distant one', () => {
    expect(suggestLabels('portland', BOSTON)[0]).toBe(
      'Portland, Maine, United States',
    );
  });

  it('ranks a whole name above a partial match of a larger place', () => {
    expect(suggestLabels('york')[0]).toBe('York, United Kingdom');
  });

  it('ranks a near partial match above a distant airport code', () => {
    expect(suggestLabels('can', LONDON)[0]).toBe(
      'Canary Wharf, United Kingdom',
    );
  });

  it('matches a partly typed region', () => {
    expect(suggestLabels('london, cana')).toEqual(['London, Canada']);
  });

  it('matches an alias', () => {
    expect(suggestLabels('münchen')[0]).toBe('Munich, Germany');
  });

  it('matches an airport by its city', () => {
    expect(suggestLabels('boston airport')).toEqual([
      'Logan International Airport (BOS), Massachusetts, United States',
    ]);
  });

  it('lists a place once when several of its names match', () => {
    expect(suggestLabels('gatwick')).toEqual([
      'London Gatwick Airport (LGW), United Kingdom',
    ]);
  });

  it('distinguishes homonyms in one country by a nearby city', () => {
    expect(suggestLabels('richmond australia').slice(0, 2)).toEqual([
      'Richmond (Melbourne), Australia',
      'Richmond (Adelaide), Australia',
    ]);
  });

  it.each([
    '',
    '  ',
    'a',
    '.*',
    '🏠',
    'zzzz',
    '12 Hill Street, Richmond, London',
  ])('suggests nothing for "%s"', query => {
    expect(suggestPlaces(query, LONDON)).toEqual([]);
  });
});
