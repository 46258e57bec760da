import RNCalendarEvents, {
  type CalendarEventReadable,
} from 'react-native-calendar-events';
import type { CalendarItem } from '../core/types';
import type { CalendarReader } from '../services/CalendarReader';

const IS_READ_ONLY = true;

// Despite the library's types, missing text is null on Android and "" on iOS.
function toCalendarItem(calendarEvent: CalendarEventReadable): CalendarItem {
  return {
    id: calendarEvent.id,
    title: calendarEvent.title ?? '',
    location: calendarEvent.location?.trim() || null,
    startAt: Date.parse(calendarEvent.startDate),
    isAllDay: calendarEvent.allDay ?? false,
    isRecurring: Boolean(calendarEvent.recurrence),
  };
}

export function createCalendarReader(): CalendarReader {
  return {
    async hasPermission() {
      const status = await RNCalendarEvents.checkPermissions(IS_READ_ONLY);
      return status === 'authorized';
    },
    async requestPermission() {
      const status = await RNCalendarEvents.requestPermissions(IS_READ_ONLY);
      return status === 'authorized';
    },
    async getCalendars() {
      const calendars = await RNCalendarEvents.findCalendars();
      // The store selects the first calendar until the user chooses one.
      const primaryCalendars = calendars.filter(({ isPrimary }) => isPrimary);
      const otherCalendars = calendars.filter(({ isPrimary }) => !isPrimary);
      return [...primaryCalendars, ...otherCalendars].map(calendar => ({
        id: calendar.id,
        title: calendar.title ?? '',
        accountName: calendar.source ?? '',
      }));
    },
    async getItems(calendarId, startAt, endAt) {
      const calendarEvents = await RNCalendarEvents.fetchAllEvents(
        new Date(startAt).toISOString(),
        new Date(endAt).toISOString(),
        [calendarId],
      );
      // iOS searches every calendar if calendarId no longer exists.
      return calendarEvents
        .filter(calendarEvent => calendarEvent.calendar?.id === calendarId)
        .map(toCalendarItem)
        .filter(item => !Number.isNaN(item.startAt));
    },
  };
}
