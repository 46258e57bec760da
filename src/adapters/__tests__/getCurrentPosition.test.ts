import Geolocation from '@react-native-community/geolocation';
import { getCurrentPosition } from '../getCurrentPosition';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 51.5308, longitude: -0.1238 } }),
  );
});

it('resolves to the coordinates', async () => {
  expect(await getCurrentPosition()).toEqual({
    lat: 51.5308,
    lng: -0.1238,
  });
});

it('requests low accuracy with a timeout and a maximum age', async () => {
  await getCurrentPosition();

  expect(Geolocation.getCurrentPosition).toHaveBeenCalledWith(
    expect.any(Function),
    expect.any(Function),
    { enableHighAccuracy: false, maximumAge: 600000, timeout: 8000 },
  );
});

it("disables the library's permission dialog", async () => {
  await getCurrentPosition();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
  });
});

it.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
  [4, 'unavailable'],
])('maps error code %i to %s', async (code, reason) => {
  Geolocation.getCurrentPosition.mockImplementation((_, onError) =>
    onError({ code }),
  );

  await expect(getCurrentPosition()).rejects.toMatchObject({
    reason,
  });
});
