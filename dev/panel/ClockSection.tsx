import { toWallClockTime } from '../../src/core/time/localTime';
import {
  formatCalendarDate,
  formatMinuteOfDay,
} from '../../src/core/time/timeFormat';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/core/time/units';
import type { FakeServices } from '../fakes/createFakeServices';
import { CheckboxControl, SelectControl } from './controls';

const JUMPS_MS = {
  '1 m': MINUTE_MS,
  '5 m': 5 * MINUTE_MS,
  '1 h': HOUR_MS,
  '1 d': DAY_MS,
};
const TIME_ZONE_IDS = [
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Asia/Kolkata',
  'Australia/Sydney',
];

export function ClockSection({
  services: { clock, device, notifier },
}: {
  services: FakeServices;
}) {
  const { date, minuteOfDay } = toWallClockTime(
    clock.getCurrentTime(),
    clock.timeZone,
  );
  const nextFireAt = notifier.getPendingNotifications().at(0)?.fireAt;
  return (
    <section>
      <h2>
        Clock: {formatCalendarDate(date, date)},{' '}
        {formatMinuteOfDay(minuteOfDay, true)}
      </h2>
      {Object.entries(JUMPS_MS).map(([label, jumpMs]) => (
        <button
          key={label}
          onClick={() => clock.setCurrentTime(clock.getCurrentTime() + jumpMs)}
        >
          Jump {label}
        </button>
      ))}
      {nextFireAt && (
        <button onClick={() => clock.setCurrentTime(nextFireAt)}>
          Jump to notification
        </button>
      )}
      <button onClick={() => clock.setCurrentTime(Date.now())}>
        Real time
      </button>
      <button onClick={() => device.reopenApp()}>Reopen the app</button>
      <CheckboxControl
        label="In the foreground"
        value={device.isInForeground()}
        onChange={value => device.setForeground(value)}
      />
      <SelectControl
        label="Zone"
        value={clock.getTimeZoneId()}
        options={[...new Set([...TIME_ZONE_IDS, clock.getTimeZoneId()])]}
        onChange={timeZoneId => {
          clock.setTimeZone(timeZoneId);
          device.reopenApp();
        }}
      />
      <CheckboxControl
        label="24-hour clock"
        value={device.is24HourClock}
        onChange={value => {
          device.is24HourClock = value;
          device.reopenApp();
        }}
      />
    </section>
  );
}
