import { createConnectivityMonitor } from '../createConnectivityMonitor';
import NativeDoorbyConnectivity from '../specs/NativeDoorbyConnectivity';

jest.mock('../specs/NativeDoorbyConnectivity', () => ({
  isOnline: jest.fn(),
  onConnectivityChange: jest.fn(() => ({ remove: jest.fn() })),
}));

function emitConnectivityChange(isOnline) {
  NativeDoorbyConnectivity.isOnline.mockResolvedValue(isOnline);
  const [handleChange] =
    NativeDoorbyConnectivity.onConnectivityChange.mock.lastCall;
  return handleChange();
}

it('reports each change once', async () => {
  const listener = jest.fn();
  createConnectivityMonitor().subscribeToChanges(listener);

  await emitConnectivityChange(false);
  await emitConnectivityChange(true);
  await emitConnectivityChange(true);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('discards a result that arrives after unsubscribing', async () => {
  const listener = jest.fn();
  const unsubscribe = createConnectivityMonitor().subscribeToChanges(listener);

  const pendingChange = emitConnectivityChange(false);
  unsubscribe();
  await pendingChange;

  expect(listener).not.toHaveBeenCalled();
});
