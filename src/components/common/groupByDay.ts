import { getLocalDate } from '../../core/time/localTime';
import { formatDay } from '../../core/time/timeFormat';
import type { LocalDate, TimeZone } from '../../core/types';
import type { PanelSection } from './PanelSectionList';

/** Returns one section per local date, earliest first. Items keep their order. */
export function groupByDay<Item>(
  items: Item[],
  getInstant: (item: Item) => number,
  today: LocalDate,
  timeZone: TimeZone,
): PanelSection<Item>[] {
  const itemsByDate = new Map<LocalDate, Item[]>();
  for (const item of items) {
    const date = getLocalDate(getInstant(item), timeZone);
    const dayItems = itemsByDate.get(date) ?? [];
    dayItems.push(item);
    itemsByDate.set(date, dayItems);
  }
  return [...itemsByDate]
    .sort(([firstDate], [secondDate]) => (firstDate < secondDate ? -1 : 1))
    .map(([date, data]) => ({ key: formatDay(date, today), data }));
}
