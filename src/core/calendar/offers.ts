import { normalizeName, truncateCodePoints } from '../../utils/text';
import { MAX_TITLE_LENGTH } from '../input/limits';
import { DAY_MS } from '../time/units';
import type { CalendarItem, PrepEvent } from '../types';

const OFFER_WINDOW_MS = 7 * DAY_MS;

export interface CalendarOffer {
  key: string;
  item: CalendarItem;
  /** The event that was imported from item, if any. */
  importedEventId: string | null;
}

/** Occurrences of a recurring item share an id, so the key includes the start. */
export function getImportKey(itemId: string, startAt: number): string {
  return `${itemId}:${startAt}`;
}

export function indexEventIdsByImportKey(
  events: PrepEvent[],
): Map<string, string> {
  const eventIdsByKey = new Map<string, string>();
  for (const { id, calendarEventId, calendarStartAt } of events) {
    if (calendarEventId !== null && calendarStartAt !== null) {
      eventIdsByKey.set(getImportKey(calendarEventId, calendarStartAt), id);
    }
  }
  return eventIdsByKey;
}

export function getImportTitle(item: CalendarItem): string {
  const title = truncateCodePoints(normalizeName(item.title), MAX_TITLE_LENGTH);
  return title.trim() || 'Calendar event';
}

export function listCalendarOffers(
  items: CalendarItem[],
  events: PrepEvent[],
  now: number,
): CalendarOffer[] {
  const eventIdsByKey = indexEventIdsByImportKey(events);
  const offersByKey = new Map<string, CalendarOffer>();
  for (const item of items) {
    const { id, startAt, isAllDay } = item;
    if (!isAllDay && now < startAt && startAt <= now + OFFER_WINDOW_MS) {
      const key = getImportKey(id, startAt);
      const importedEventId = eventIdsByKey.get(key) ?? null;
      offersByKey.set(key, { key, item, importedEventId });
    }
  }
  return [...offersByKey.values()].sort(
    (first, second) => first.item.startAt - second.item.startAt,
  );
}
