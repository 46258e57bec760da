import { suggestPlaces } from '../../data/gazetteer';
import { createGazetteerGeocoder } from '../createGazetteerGeocoder';

const LONDON = { lat: 51.5308, lng: -0.1238 };
const SALEM_OREGON = { lat: 44.9429, lng: -123.0351 };
const DEVICE_PLACE = { label: 'Device result', lat: 51.4592, lng: -0.3056 };

function createGeocoders(devicePlace = DEVICE_PLACE) {
  const deviceGeocoder = { geocode: jest.fn().mockResolvedValue(devicePlace) };
  return { deviceGeocoder, geocoder: createGazetteerGeocoder(deviceGeocoder) };
}

describe('a whole name within 100 km of the origin', () => {
  it.each(['Portland', 'Portland, US'])(
    'resolves "%s" from the gazetteer',
    async query => {
      const { geocoder } = createGeocoders();

      expect(await geocoder.geocode(query, SALEM_OREGON)).toEqual({
        label: 'Portland, Oregon, United States',
        lat: 45.523,
        lng: -122.676,
        isApproximate: true,
      });
    },
  );

  it('does not call the device geocoder', async () => {
    const { deviceGeocoder, geocoder } = createGeocoders();

    await geocoder.geocode('Portland', SALEM_OREGON);

    expect(deviceGeocoder.geocode).not.toHaveBeenCalled();
  });

  it('resolves to a place 99 km away, not to a larger homonym', async () => {
    const { geocoder } = createGeocoders();

    const place = await geocoder.geocode('Portland', {
      lat: 44.55,
      lng: -70.257,
    });

    expect(place.label).toBe('Portland, Maine, United States');
  });

  it('resolves the label of a suggestion to that suggestion', async () => {
    const { geocoder } = createGeocoders();
    const [suggestion] = suggestPlaces('heathr', LONDON);

    expect(await geocoder.geocode(suggestion.label, LONDON)).toEqual(
      suggestion,
    );
  });
});

describe('a whole name farther than 100 km', () => {
  it('prefers the device result to a place 101 km away', async () => {
    const { geocoder } = createGeocoders();

    const place = await geocoder.geocode('Portland', {
      lat: 44.568,
      lng: -70.257,
    });

    expect(place.label).toBe('Device result');
  });

  it('resolves from the gazetteer if the device finds nothing', async () => {
    const { geocoder } = createGeocoders(null);

    const place = await geocoder.geocode('Paris', LONDON);

    expect(place.label).toBe('Paris, France');
  });

  it('rejects if the device geocoder fails', async () => {
    const { deviceGeocoder, geocoder } = createGeocoders();
    deviceGeocoder.geocode.mockRejectedValue(new Error('Network error'));

    await expect(geocoder.geocode('Paris', LONDON)).rejects.toThrow(
      'Network error',
    );
  });
});

describe('a whole name with no origin', () => {
  it('prefers the device result', async () => {
    const { geocoder } = createGeocoders();

    const place = await geocoder.geocode('London');

    expect(place.label).toBe('Device result');
  });

  it('resolves to the largest homonym if the device finds nothing', async () => {
    const { geocoder } = createGeocoders(null);

    const place = await geocoder.geocode('London');

    expect(place.label).toBe('London, United Kingdom');
  });
});

describe('a street address', () => {
  it('passes the query and the origin to the device geocoder', async () => {
    const { deviceGeocoder, geocoder } = createGeocoders();

    await geocoder.geocode('12 Hill Street, Richmond, London', LONDON);

    expect(deviceGeocoder.geocode).toHaveBeenCalledWith(
      '12 Hill Street, Richmond, London',
      { lat: 51.5308, lng: -0.1238 },
    );
  });

  it('resolves to the device result', async () => {
    const { geocoder } = createGeocoders();

    expect(
      await geocoder.geocode('12 Hill Street, Richmond, London', LONDON),
    ).toEqual({ label: 'Device result', lat: 51.4592, lng: -0.3056 });
  });

  it.each([
    '12 Hill Street, Richmond, London',
    'London Road',
    'Oxford St',
    'London SW1A 1AA',
  ])(
    'resolves "%s" to null, not to a city centre, if the device finds nothing',
    async query => {
      const { geocoder } = createGeocoders(null);

      expect(await geocoder.geocode(query, LONDON)).toBeNull();
    },
  );
});
