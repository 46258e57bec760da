// A commit updates the state at once and queues the write, so a tap never waits
// for storage.
import { mergeEvents } from '../core/events/eventCollection';
import { prependNextOccurrence } from '../core/events/recurrence';
import type { PrepEvent, UserSettings } from '../core/types';
import type { ActionContext } from './createActionContext';
import { getEventKey, SETTINGS_KEY } from './persistence/records';
import type { UndoSnapshot } from './state';

/** Replaces the undo snapshot, because restoring an older one would lose changes. */
export function commitEvents(
  { getState, setState, recordWriter }: ActionContext,
  changedEvents: PrepEvent[],
  undoSnapshot: UndoSnapshot | null = null,
): void {
  for (const event of changedEvents) {
    recordWriter.enqueueWrite(getEventKey(event.id), event);
  }
  setState({ ...mergeEvents(getState(), changedEvents), undoSnapshot });
}

/** Commits a change to an open event, and continues its series if the event ended. */
export function commitOpenEventChange(
  context: ActionContext,
  changedEvent: PrepEvent,
  undoSnapshot?: UndoSnapshot,
): void {
  const { timeZone } = context.getState().timeLocale;
  const now = context.getCurrentTime();
  commitEvents(
    context,
    prependNextOccurrence(changedEvent, now, timeZone),
    undoSnapshot,
  );
}

export function commitSettings(
  { getState, setState, recordWriter }: ActionContext,
  changes: Partial<UserSettings>,
): void {
  const settings = { ...getState().settings, ...changes };
  recordWriter.enqueueWrite(SETTINGS_KEY, settings);
  setState({ settings });
}
