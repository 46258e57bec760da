import type { CalendarItem } from '../../src/core/types';
import type {
  CalendarReader,
  DeviceCalendar,
} from '../../src/services/CalendarReader';
import { CallGate } from './CallGate';

export class FakeCalendarReader implements CalendarReader {
  grantsPermission = true;
  calendars: DeviceCalendar[] = [
    { id: 'personal', title: 'Personal', accountName: 'On this phone' },
    { id: 'family', title: 'Family', accountName: 'Shared' },
  ];
  itemsByCalendarId: Record<string, CalendarItem[] | undefined> = {};
  gate = new CallGate();

  async hasPermission() {
    return this.grantsPermission;
  }

  async requestPermission() {
    return this.grantsPermission;
  }

  async getCalendars() {
    return this.calendars;
  }

  async getItems(calendarId: string, startAt: number, endAt: number) {
    await this.gate.admitCall();
    const items = this.itemsByCalendarId[calendarId] ?? [];
    return items.filter(
      item => startAt <= item.startAt && item.startAt <= endAt,
    );
  }
}
