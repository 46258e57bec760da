import { applyEventDraft } from '../../core/drafts/applyEventDraft';
import type { EventDraft } from '../../core/drafts/eventDraft';
import { validateEventDraft } from '../../core/drafts/validateEventDraft';
import { findEvent, mergeEvents } from '../../core/events/eventCollection';
import {
  findOpenOccurrence,
  skipOccurrence,
} from '../../core/events/recurrence';
import { setEventStatus } from '../../core/events/status';
import { hasErrors } from '../../core/input/validation';
import { exceedsEventCap } from '../../core/pro/eventCap';
import type { PrepEvent } from '../../core/types';
import { commitEvents } from '../commits';
import type { ActionContext } from '../createActionContext';
import { getEventKey } from '../persistence/records';

type SaveEventResult =
  'saved' | 'invalid' | 'capExceeded' | 'commuteRequired' | 'writeFailed';

export function createEventActions(
  context: ActionContext,
  onEventSaved: () => void,
) {
  const { getState, setState, getCurrentTime, recordWriter } = context;

  function deleteEvent(eventId: string): void {
    const event = findEvent(getState(), eventId);
    if (event) {
      commitEvents(context, [
        setEventStatus(event, 'cancelled', getCurrentTime()),
      ]);
    }
  }

  function mergeSavedEvent(
    savedEvent: PrepEvent,
    storedEvent: PrepEvent | undefined,
  ): void {
    const state = getState();
    const openOccurrence =
      storedEvent && findOpenOccurrence(state.openEvents, storedEvent);
    setState({ ...mergeEvents(state, [savedEvent]), undoSnapshot: null });
    // An occurrence that ended during the edit replaces the one that followed it.
    if (openOccurrence && openOccurrence.id !== savedEvent.id) {
      deleteEvent(openOccurrence.id);
    }
  }

  /** Updates the state only after the write has succeeded. */
  async function saveDraft(draft: EventDraft): Promise<SaveEventResult> {
    const state = getState();
    const now = getCurrentTime();
    const { timeZone } = state.timeLocale;
    const { commuteMin } = draft;
    const storedEvent = findEvent(state, draft.id);
    if (hasErrors(validateEventDraft(draft, storedEvent, now, timeZone))) {
      return 'invalid';
    }
    if (!state.isPro && exceedsEventCap(state, draft)) {
      return 'capExceeded';
    }
    if (commuteMin === null) {
      return 'commuteRequired';
    }

    const event = applyEventDraft(
      { ...draft, commuteMin },
      storedEvent,
      now,
      timeZone,
    );
    // An Undo during the write would reopen an event after the cap check.
    setState({ undoSnapshot: null });
    try {
      await recordWriter.writeRecord(getEventKey(event.id), event);
    } catch {
      return 'writeFailed';
    }

    const latestEvent = findEvent(getState(), draft.id);
    if (latestEvent !== storedEvent) {
      // The event changed during the write, and that change overwrites the record.
      // A deletion is final; after any other change the draft is saved again.
      return latestEvent ? saveDraft(draft) : 'saved';
    }
    mergeSavedEvent(event, storedEvent);
    onEventSaved();
    return 'saved';
  }

  function skipNextOccurrence(eventId: string): void {
    const event = findEvent(getState(), eventId);
    const { timeZone } = getState().timeLocale;
    if (event?.status === 'planned' && event.recurrence) {
      commitEvents(context, [
        skipOccurrence(event, getCurrentTime(), timeZone),
      ]);
    }
  }

  return {
    saveEvent: (draft: EventDraft) =>
      context.runExclusively(() => saveDraft(draft)),
    deleteEvent,
    skipNextOccurrence,
  };
}
