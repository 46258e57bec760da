import { PermissionsAndroid, Platform } from 'react-native';
import { requestLocationPermission } from '../requestLocationPermission';
import NativeDoorbyLocation from '../specs/NativeDoorbyLocation';

jest.mock('../specs/NativeDoorbyLocation', () => ({
  requestAccess: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
});

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('resolves without another request if access is granted', async () => {
    NativeDoorbyLocation.requestAccess.mockResolvedValue('granted');

    await requestLocationPermission();

    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  it.each(['denied', 'unavailable'])(
    'rejects if access is %s',
    async reason => {
      NativeDoorbyLocation.requestAccess.mockResolvedValue(reason);

      await expect(requestLocationPermission()).rejects.toMatchObject({
        reason,
      });
    },
  );

  it('maps a native failure to unavailable', async () => {
    NativeDoorbyLocation.requestAccess.mockRejectedValue(
      new Error('Native failure'),
    );

    await expect(requestLocationPermission()).rejects.toMatchObject({
      reason: 'unavailable',
    });
  });
});

it('accepts approximate-only permission from the Android dialog', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  NativeDoorbyLocation.requestAccess.mockResolvedValue('denied');
  PermissionsAndroid.requestMultiple.mockImplementation(async () => {
    NativeDoorbyLocation.requestAccess.mockResolvedValue('granted');
    return {
      'android.permission.ACCESS_COARSE_LOCATION': 'granted',
      'android.permission.ACCESS_FINE_LOCATION': 'denied',
    };
  });

  await expect(requestLocationPermission()).resolves.toBeUndefined();
});
