import { getLocalDate, toInstant } from '../src/core/time/localTime';
import { ENTITLEMENT_KEY, parseRecord } from '../src/store/persistence/records';
import { entitlementSchema } from '../src/store/persistence/schemas';
import {
  createFakeServices,
  type FakeServices,
} from './fakes/createFakeServices';
import type { FakeClock } from './fakes/FakeClock';
import type { FakeStorage } from './fakes/FakeStorage';
import { buildCalendarWeek } from './fixtures/samples';

const CLOCK_OFFSET_KEY = 'dev:clockOffsetMs';

function persistClockJumps(clock: FakeClock): void {
  let storedOffsetMs = Number(localStorage.getItem(CLOCK_OFFSET_KEY));
  clock.offsetMs = storedOffsetMs;
  clock.subscribeToTicks(() => {
    if (clock.offsetMs !== storedOffsetMs) {
      storedOffsetMs = clock.offsetMs;
      localStorage.setItem(CLOCK_OFFSET_KEY, String(storedOffsetMs));
    }
  });
}

function mirrorToLocalStorage(storage: FakeStorage): void {
  storage.items = new Map(Object.entries(localStorage));
  storage.subscribeToChanges(key => {
    const value = storage.items.get(key);
    if (value === undefined) {
      localStorage.removeItem(key);
    } else {
      localStorage.setItem(key, value);
    }
  });
}

/** Returns fakes that follow the browser's clock and locale and survive a reload. */
export function createBrowserServices(): FakeServices {
  const { timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const services = createFakeServices(timeZone);
  const { billing, calendarReader, clock, device, notifier, storage } =
    services;

  device.is24HourClock = !hour12;
  device.regionCode = /-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? '';
  document.addEventListener('visibilitychange', () =>
    device.setForeground(!document.hidden),
  );

  persistClockJumps(clock);
  mirrorToLocalStorage(storage);
  // A device persists the subscription and the notification permission outside
  // the app's storage, so both are inferred from the stored records.
  billing.setPro(
    parseRecord(entitlementSchema, storage.items.get(ENTITLEMENT_KEY) ?? '')
      ?.isPro ?? false,
  );
  if ([...storage.items.keys()].some(key => key.startsWith('event:'))) {
    notifier.permissionStatus = 'granted';
  }

  const today = getLocalDate(clock.getCurrentTime(), clock.timeZone);
  calendarReader.itemsByCalendarId.personal = buildCalendarWeek(
    toInstant({ date: today, minuteOfDay: 0 }, clock.timeZone),
  );
  return services;
}
