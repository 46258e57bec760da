import type { Billing } from './Billing';
import type { CalendarReader } from './CalendarReader';
import type { Clock } from './Clock';
import type { ConnectivityMonitor } from './ConnectivityMonitor';
import type { DeviceService } from './DeviceService';
import type { Geocoder } from './Geocoder';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Locator } from './Locator';
import type { Notifier } from './Notifier';
import type { WidgetWriter } from './WidgetWriter';

/** Everything the app needs from the device. The entry point supplies it. */
export interface Services {
  billing: Billing;
  calendarReader: CalendarReader;
  clock: Clock;
  connectivityMonitor: ConnectivityMonitor;
  device: DeviceService;
  geocoder: Geocoder;
  locator: Locator;
  notifier: Notifier;
  storage: KeyValueStorage;
  widgetWriter: WidgetWriter;
}
