import { useState } from 'react';
import { useStoreValue } from '../../../contexts';
import {
  setSeriesWeekdays,
  type EventDraft,
} from '../../../core/drafts/eventDraft';
import { findEvent } from '../../../core/events/eventCollection';
import { findCommuteByTitle } from '../../../core/history/recentInput';
import type { PrepEvent } from '../../../core/types';
import { useRecentEvents, type LocalClock } from '../../../hooks';
import type { RouteParams } from '../../../navigation/types';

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

export function useEventDraft(
  { draft: initialDraft, commuteSelection }: RouteParams['EventEditor'],
  clock: LocalClock,
) {
  const storedEvent = useStoreValue(state => findEvent(state, initialDraft.id));
  const recentEvents = useRecentEvents();
  const [editedDraft, setEditedDraft] = useState(initialDraft);

  const [appliedSelection, setAppliedSelection] = useState(commuteSelection);
  if (commuteSelection !== appliedSelection) {
    setAppliedSelection(commuteSelection);
    setEditedDraft({ ...editedDraft, ...commuteSelection });
  }

  const updateDraft: UpdateDraft = changes => {
    const isPlannedSeries =
      storedEvent?.status === 'planned' && storedEvent.recurrence !== null;
    setEditedDraft(draft =>
      isPlannedSeries && changes.repeatWeekdays
        ? setSeriesWeekdays(
            draft,
            changes.repeatWeekdays,
            clock.now,
            clock.timeZone,
          )
        : { ...draft, ...changes },
    );
  };

  return {
    draft: prefillCommute(editedDraft, recentEvents),
    storedEvent,
    hasChanges: JSON.stringify(editedDraft) !== JSON.stringify(initialDraft),
    updateDraft,
  };
}
