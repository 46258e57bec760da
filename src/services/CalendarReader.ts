import type { CalendarItem } from '../core/types';

export interface DeviceCalendar {
  id: string;
  title: string;
  /** Name of the account that owns the calendar. */
  accountName: string;
}

export interface CalendarReader {
  hasPermission(): Promise<boolean>;
  /** Resolves to true if read access is granted. */
  requestPermission(): Promise<boolean>;
  getCalendars(): Promise<DeviceCalendar[]>;
  /**
   * Items of calendarId that overlap startAt..endAt, in no particular order.
   * An item with an invalid date is omitted; a missing title is an empty string.
   */
  getItems(
    calendarId: string,
    startAt: number,
    endAt: number,
  ): Promise<CalendarItem[]>;
}
