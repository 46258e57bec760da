import { findPlacesByName } from '..';
import { parseRegions } from '../parseRegions';

const ADELAIDE = { lat: -34.9285, lng: 138.6007 };

function findLabels(query, origin) {
  return findPlacesByName(query, origin).map(place => place.label);
}

describe('findPlacesByName', () => {
  it.each(['Portland', 'Portland, US', 'portland u.s.a.'])(
    'finds every place named "%s"',
    query => {
      expect(findLabels(query)).toEqual([
        'Portland, Oregon, United States',
        'Portland, Maine, United States',
      ]);
    },
  );

  it.each(['Portland, ME', 'portland maine', 'Portland, ME, USA'])(
    'restricts "%s" to the state',
    query => {
      expect(findLabels(query)).toEqual(['Portland, Maine, United States']);
    },
  );

  it('accepts a state code that is also an abbreviation', () => {
    expect(findLabels('Billings, MT, US')).toEqual([
      'Billings, Montana, United States',
    ]);
  });

  it('accepts a nation of the UK', () => {
    expect(findLabels('London, England')).toEqual(['London, United Kingdom']);
  });

  it.each([
    'Portl',
    'Portland, Ore',
    'Portland, France',
    'Portland Street',
    '12 Portland',
    'Omsk, улица Ленина',
  ])('finds nothing for "%s"', query => {
    expect(findPlacesByName(query)).toEqual([]);
  });

  it('resolves a label to its own place when a homonym is nearer', () => {
    expect(findLabels('Richmond (Melbourne), Australia', ADELAIDE)).toEqual([
      'Richmond (Melbourne), Australia',
    ]);
  });

  it('resolves every label to its own place', () => {
    const places = parseRegions().flatMap(({ names, rows }) =>
      rows.map(([name, lat, lng]) => ({
        label: `${name}, ${names[0]}`,
        lat,
        lng,
      })),
    );

    const unresolvedPlaces = places.filter(({ label, lat, lng }) => {
      const [result] = findPlacesByName(label);
      return result?.lat !== lat || result.lng !== lng;
    });

    expect(unresolvedPlaces).toEqual([]);
  });
});
