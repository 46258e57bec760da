import type { Services } from '../services/Services';
import { createBilling } from './createBilling';
import { createCalendarReader } from './createCalendarReader';
import { createClock } from './createClock';
import { createConnectivityMonitor } from './createConnectivityMonitor';
import { createDevice } from './createDevice';
import { createDeviceGeocoder } from './createDeviceGeocoder';
import { createGazetteerGeocoder } from './createGazetteerGeocoder';
import { createKeyValueStorage } from './createKeyValueStorage';
import { createLocator } from './createLocator';
import { createWidgetWriter } from './createWidgetWriter';
import { createNotifier } from './notifee/createNotifier';

export function createDeviceServices(): Services {
  const storage = createKeyValueStorage();
  return {
    billing: createBilling(),
    calendarReader: createCalendarReader(),
    clock: createClock(),
    connectivityMonitor: createConnectivityMonitor(),
    device: createDevice(),
    geocoder: createGazetteerGeocoder(createDeviceGeocoder()),
    locator: createLocator(),
    notifier: createNotifier(storage),
    storage,
    widgetWriter: createWidgetWriter(),
  };
}
