import type { EventDraft } from '../drafts/eventDraft';
import { findEvent, type EventCollection } from '../events/eventCollection';
import { findOpenOccurrence } from '../events/recurrence';
import { isEventOpen } from '../events/status';

export const FREE_EVENT_CAP = 3;

function replacesOpenEvent(
  collection: EventCollection,
  draft: EventDraft,
): boolean {
  const storedEvent = findEvent(collection, draft.id);
  if (!storedEvent) {
    return false;
  }
  // An occurrence that ended during the edit replaces the one that followed it.
  const replacesNextOccurrence =
    findOpenOccurrence(collection.openEvents, storedEvent) !== undefined;
  return isEventOpen(storedEvent) || replacesNextOccurrence;
}

/** True if saving draft would raise the open event count above FREE_EVENT_CAP. */
export function exceedsEventCap(
  collection: EventCollection,
  draft: EventDraft,
): boolean {
  return (
    collection.openEvents.length >= FREE_EVENT_CAP &&
    !replacesOpenEvent(collection, draft)
  );
}
