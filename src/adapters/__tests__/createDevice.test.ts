import { AppState, Linking, Share } from 'react-native';
import { createDevice } from '../createDevice';

jest.mock('../specs/NativeDoorbyDevice', () => ({}));

const device = createDevice();

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
])('maps the app state %s to isInForeground=%s', (appState, expected) => {
  AppState.currentState = appState;

  expect(device.isInForeground()).toBe(expected);
});

it('reports only transitions between foreground and background', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  device.subscribeToForegroundChanges(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'inactive', 'active'].forEach(emitAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('resolves to null if no URL launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue(undefined);

  expect(await device.getInitialUrl()).toBeNull();
});

it('reports a URL opened while the app runs', () => {
  const listener = jest.fn();
  device.subscribeToUrls(listener);
  const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;

  emitUrlEvent({ url: 'doorby://event/work' });

  expect(listener).toHaveBeenCalledWith('doorby://event/work');
});

it('passes text to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await device.shareText('Arriving at 09:05');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Arriving at 09:05' });
});
