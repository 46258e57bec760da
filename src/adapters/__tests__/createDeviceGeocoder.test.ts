import { createDeviceGeocoder } from '../createDeviceGeocoder';
import NativeDoorbyLocation from '../specs/NativeDoorbyLocation';

jest.mock('../specs/NativeDoorbyLocation', () => ({ geocode: jest.fn() }));

const geocoder = createDeviceGeocoder();

function mockMatch(addressParts) {
  NativeDoorbyLocation.geocode.mockResolvedValue(
    JSON.stringify({ addressParts, lat: 51.4592, lng: -0.3061 }),
  );
}

beforeEach(() => jest.resetAllMocks());

it('resolves to the label and coordinates of the match', async () => {
  mockMatch(['12 Hill Street', 'Richmond', 'London']);

  expect(await geocoder.geocode('12 hill st')).toEqual({
    label: '12 Hill Street, Richmond, London',
    lat: 51.4592,
    lng: -0.3061,
  });
});

it.each([
  [['Berlin', 'BERLIN ', 'Germany'], 'Berlin, Germany'],
  [['', 'Richmond', ' '], 'Richmond'],
  [['London Road', 'London'], 'London Road, London'],
])('labels the address parts %j as "%s"', async (addressParts, label) => {
  mockMatch(addressParts);

  expect(await geocoder.geocode('query')).toMatchObject({ label });
});

it('uses the query as the label of a match without an address', async () => {
  mockMatch([]);

  expect(await geocoder.geocode(' Box Hill ')).toMatchObject({
    label: 'Box Hill',
  });
});

it('biases the lookup to the origin', async () => {
  await geocoder.geocode('Richmond', { lat: 51.5, lng: -0.1 });

  const [, biasJson] = NativeDoorbyLocation.geocode.mock.lastCall;
  expect(JSON.parse(biasJson)).toMatchObject({ lat: 51.5, lng: -0.1 });
});

it('passes no bias without an origin', async () => {
  await geocoder.geocode('Richmond');

  expect(NativeDoorbyLocation.geocode).toHaveBeenCalledWith('Richmond', null);
});

it.each([null, undefined])(
  'maps the native result %s to null',
  async result => {
    NativeDoorbyLocation.geocode.mockResolvedValue(result);

    expect(await geocoder.geocode('Nowhere')).toBeNull();
  },
);

it('rejects if the lookup fails', async () => {
  NativeDoorbyLocation.geocode.mockRejectedValue(new Error('Network failure'));

  await expect(geocoder.geocode('Richmond')).rejects.toThrow('Network failure');
});

it('rejects a match without coordinates', async () => {
  NativeDoorbyLocation.geocode.mockResolvedValue('{"addressParts":[]}');

  await expect(geocoder.geocode('Richmond')).rejects.toThrow('"lat"');
});
