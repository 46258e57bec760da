import { getNameKey } from '../../utils/text';
import type { EventCollection } from '../events/eventCollection';
import type { CommuteSelection, PrepEvent } from '../types';

const MAX_RECENT_DESTINATION_COUNT = 5;

export type RecentDestination = CommuteSelection & { destinationLabel: string };

/** Returns all events, the most recently created first. */
export function sortEventsByRecency({
  openEvents,
  pastEvents,
}: EventCollection): PrepEvent[] {
  return [...openEvents, ...pastEvents].sort(
    (first, second) => second.createdAt - first.createdAt,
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
    if (destinationLabel && !destinationsByLabel.has(destinationLabel)) {
      const destination = { commuteMin, destinationLabel, travelMode };
      destinationsByLabel.set(destinationLabel, destination);
    }
  }
  return [...destinationsByLabel.values()].slice(
    0,
    MAX_RECENT_DESTINATION_COUNT,
  );
}
