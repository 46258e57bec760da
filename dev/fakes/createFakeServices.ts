import { createGazetteerGeocoder } from '../../src/adapters/createGazetteerGeocoder';
import { FakeBilling } from './FakeBilling';
import { FakeCalendarReader } from './FakeCalendarReader';
import { FakeClock } from './FakeClock';
import { FakeConnectivityMonitor } from './FakeConnectivityMonitor';
import { FakeDeviceService } from './FakeDeviceService';
import { FakeGeocoder } from './FakeGeocoder';
import { FakeLocator } from './FakeLocator';
import { FakeNotifier } from './FakeNotifier';
import { FakeStorage } from './FakeStorage';
import { FakeWidgetWriter } from './FakeWidgetWriter';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices(timeZoneId: string) {
  const clock = new FakeClock(timeZoneId);
  const deviceGeocoder = new FakeGeocoder();
  return {
    billing: new FakeBilling(),
    calendarReader: new FakeCalendarReader(),
    clock,
    connectivityMonitor: new FakeConnectivityMonitor(),
    device: new FakeDeviceService(),
    deviceGeocoder,
    geocoder: createGazetteerGeocoder(deviceGeocoder),
    locator: new FakeLocator(),
    notifier: new FakeNotifier(clock),
    storage: new FakeStorage(),
    widgetWriter: new FakeWidgetWriter(),
  };
}
