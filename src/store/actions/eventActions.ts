import {
  applyEventDraft,
  type CompleteEventDraft,
} from '../../core/drafts/applyEventDraft';
import type { EventDraft } from '../../core/drafts/eventDraft';
import { validateEventDraft } from '../../core/drafts/validateEventDraft';
import { findEvent, mergeEvents } from '../../core/events/eventCollection';
import {
  findDuplicateOccurrences,
  skipOccurrence,
} from '../../core/events/recurrence';
import { setEventStatus } from '../../core/events/status';
import { hasErrors } from '../../core/input/validation';
import { exceedsEventCap } from '../../core/pro/eventCap';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { commitEvents } from '../commits';
import type { ActionContext } from '../createActionContext';
import { getEventKey } from '../persistence/records';

export type SaveEventResult =
  'saved' | 'invalid' | 'capExceeded' | 'commuteRequired' | 'writeFailed';

export function createEventActions(
  context: ActionContext,
  onEventSaved: () => void,
) {
  const { getState, setState, getCurrentTime, recordWriter } = context;
  // Two concurrent saves could otherwise both pass the cap check.
  const runSerially = createSerialQueue();

  function deleteEvent(eventId: string): void {
    const event = findEvent(getState(), eventId);
    if (event) {
      commitEvents(context, [
        setEventStatus(event, 'cancelled', getCurrentTime()),
      ]);
    }
  }

  /** Updates the state only after the write has succeeded. */
  async function writeDraft(draft: CompleteEventDraft): Promise<void> {
    const { timeZone } = getState().timeLocale;
    const storedEvent = findEvent(getState(), draft.id);
    const event = applyEventDraft(
      draft,
      storedEvent,
      getCurrentTime(),
      timeZone,
    );
    await recordWriter.writeRecord(getEventKey(event.id), event);

    const latestEvent = findEvent(getState(), draft.id);
    if (latestEvent === storedEvent) {
      setState({ ...mergeEvents(getState(), [event]), undoSnapshot: null });
    } else {
      // The clock or a notification action changed the event during the write.
      commitEvents(context, [
        applyEventDraft(draft, latestEvent, getCurrentTime(), timeZone),
      ]);
    }
    for (const duplicate of findDuplicateOccurrences(getState().openEvents)) {
      deleteEvent(duplicate.id);
    }
  }

  async function saveDraft(draft: EventDraft): Promise<SaveEventResult> {
    const state = getState();
    const { timeZone } = state.timeLocale;
    const storedEvent = findEvent(state, draft.id);
    if (
      hasErrors(
        validateEventDraft(draft, storedEvent, getCurrentTime(), timeZone),
      )
    ) {
      return 'invalid';
    }
    if (!state.isPro && exceedsEventCap(state, draft)) {
      return 'capExceeded';
    }
    if (draft.commuteMin === null) {
      return 'commuteRequired';
    }
    try {
      await writeDraft({ ...draft, commuteMin: draft.commuteMin });
    } catch {
      return 'writeFailed';
    }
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
    saveEvent: (draft: EventDraft) => runSerially(() => saveDraft(draft)),
    deleteEvent,
    skipNextOccurrence,
  };
}
