import { getNameKey } from '../../utils/text';
import type { EventCollection } from '../events/eventCollection';
import type { CommuteSelection, PrepEvent } from '../types';

const MAX_RECENT_DESTINATION_COUNT = 5;

export type RecentDestination = CommuteSelection & { destinationLabel: string };

/** After an event has started or ended, updatedAt no longer marks a save. */
function getRecencyTimestamp(event: PrepEvent): number {
  return event.status === 'planned' ? event.updatedAt : event.createdAt;
}

/** Returns all events, the most recently planned first. */
export function sortEventsByRecency({
  openEvents,
  pastEvents,
}: EventCollection): PrepEvent[] {
  return [...openEvents, ...pastEvents].sort(
    (first, second) => getRecencyTimestamp(second) - getRecencyTimestamp(first),
  );
}

export function findCommuteByTitle(
  recentEvents: PrepEvent[],
  title: string,
): CommuteSelection | undefined {
  const titleKey = getNameKey(title);
  const match = recentEvents.find(
    event => getNameKey(event.title) === titleKey,
  );
  if (!match) {
    return undefined;
  }
  const { commuteMin, destinationLabel, travelMode } = match;
  return { commuteMin, destinationLabel, travelMode };
}

export function listRecentDestinations(
  recentEvents: PrepEvent[],
): RecentDestination[] {
  const destinationsByLabel = new Map<string, RecentDestination>();
  for (const { commuteMin, destinationLabel, travelMode } of recentEvents) {
    const labelKey = getNameKey(destinationLabel ?? '');
    if (destinationLabel && !destinationsByLabel.has(labelKey)) {
      const destination = { commuteMin, destinationLabel, travelMode };
      destinationsByLabel.set(labelKey, destination);
    }
  }
  return [...destinationsByLabel.values()].slice(
    0,
    MAX_RECENT_DESTINATION_COUNT,
  );
}
