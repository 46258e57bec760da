import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useStoreValue } from '../../../contexts';
import {
  setSeriesWeekdays,
  type EventDraft,
} from '../../../core/drafts/eventDraft';
import { findEvent } from '../../../core/events/eventCollection';
import { findOpenOccurrence } from '../../../core/events/recurrence';
import { findCommuteByTitle } from '../../../core/history/recentInput';
import type { PrepEvent } from '../../../core/types';
import { useRecentEvents, type LocalClock } from '../../../hooks';
import type { RouteParams } from '../../../navigation/types';
import { createId } from '../../../utils/createId';

export type UpdateDraft = (changes: Partial<EventDraft>) => void;

/** Until the user sets a commute, it follows the latest event with the same title. */
function prefillCommute(
  draft: EventDraft,
  recentEvents: PrepEvent[],
): EventDraft {
  const commute =
    draft.commuteMin === null && findCommuteByTitle(recentEvents, draft.title);
  if (!commute) {
    return draft;
  }
  return {
    ...draft,
    ...commute,
    destinationLabel: draft.destinationLabel ?? commute.destinationLabel,
  };
}

/**
 * An event that was completed during its edit is read-only, so the draft moves to
 * the next occurrence of its series or becomes a new event.
 */
function retargetDraft(
  draft: EventDraft,
  nextOccurrence: PrepEvent | undefined,
): EventDraft {
  return {
    ...draft,
    id: nextOccurrence?.id ?? createId(),
    date: nextOccurrence?.recurrence?.date ?? draft.date,
    isActive: false,
  };
}

/** With no date picked, a time that the user sets means its next occurrence. */
function applyChanges(
  draft: EventDraft,
  changes: Partial<EventDraft>,
  now: number,
): EventDraft {
  const isTimeSet = draft.date === null && changes.minuteOfDay !== undefined;
  return {
    ...draft,
    ...changes,
    initialArrivalAt: isTimeSet ? now : draft.initialArrivalAt,
  };
}

export function useEventDraft(
  { draft: routeDraft, commuteSelection }: RouteParams['EventEditor'],
  clock: LocalClock,
) {
  // A double tap on the opener replaces routeDraft by one with another id.
  const [initialDraft] = useState(routeDraft);
  const [editedDraft, setEditedDraft] = useState(initialDraft);
  const storedEvent = useStoreValue(state => findEvent(state, editedDraft.id));
  const openEvents = useStoreValue(state => state.openEvents);
  const recentEvents = useRecentEvents();
  const isFocused = useIsFocused();

  // Until the editor is focused again, Undo can still reactivate the event.
  if (isFocused && storedEvent?.status === 'done') {
    setEditedDraft(
      retargetDraft(editedDraft, findOpenOccurrence(openEvents, storedEvent)),
    );
  }

  const [appliedSelection, setAppliedSelection] = useState(commuteSelection);
  if (commuteSelection !== appliedSelection) {
    setAppliedSelection(commuteSelection);
    setEditedDraft({ ...editedDraft, ...commuteSelection });
  }

  const updateDraft: UpdateDraft = changes => {
    const storedWeekdays =
      storedEvent?.status === 'planned' && storedEvent.recurrence?.weekdays;
    setEditedDraft(draft =>
      storedWeekdays && changes.repeatWeekdays
        ? setSeriesWeekdays(
            { ...draft, repeatWeekdays: storedWeekdays },
            changes.repeatWeekdays,
            clock.now,
            clock.timeZone,
          )
        : applyChanges(draft, changes, clock.now),
    );
  };

  return {
    draft: prefillCommute(editedDraft, recentEvents),
    storedEvent,
    hasChanges: JSON.stringify(editedDraft) !== JSON.stringify(initialDraft),
    updateDraft,
  };
}
