import {
  createRoutine,
  validateRoutineDraft,
  type RoutineDraft,
} from '../../core/drafts/routineDraft';
import { mergeEvents } from '../../core/events/eventCollection';
import { buildDurationUpdate } from '../../core/history/durationUpdate';
import { hasErrors } from '../../core/input/validation';
import type { PrepEvent, Routine, TaskDefinition } from '../../core/types';
import { commitEvents } from '../commits';
import type { ActionContext } from '../createActionContext';
import { getRoutineKey } from '../persistence/records';

type SaveRoutineResult = 'saved' | 'invalid' | 'writeFailed';

export function createRoutineActions(context: ActionContext) {
  const { getState, setState, getCurrentTime, recordWriter } = context;

  function findRoutine(routineId: string): Routine | undefined {
    return getState().routines.find(({ id }) => id === routineId);
  }

  function upsertRoutine(savedRoutine: Routine): void {
    const routinesById = new Map(
      getState().routines.map(routine => [routine.id, routine]),
    );
    routinesById.set(savedRoutine.id, savedRoutine);
    setState({ routines: [...routinesById.values()] });
  }

  /** Updates the state only after the write has succeeded. */
  async function saveDraft(draft: RoutineDraft): Promise<SaveRoutineResult> {
    if (hasErrors(validateRoutineDraft(draft))) {
      return 'invalid';
    }
    const storedRoutine = findRoutine(draft.id);
    const routine = createRoutine(
      draft,
      storedRoutine?.createdAt ?? getCurrentTime(),
    );
    try {
      await recordWriter.writeRecord(getRoutineKey(routine.id), routine);
    } catch {
      return 'writeFailed';
    }

    const latestRoutine = findRoutine(draft.id);
    if (latestRoutine !== storedRoutine) {
      // The routine changed during the write, and that change overwrites the record.
      // A deletion is final; after any other change the draft is saved again.
      return latestRoutine ? saveDraft(draft) : 'saved';
    }
    upsertRoutine(routine);
    return 'saved';
  }

  /** Writes no event: loadPersistedState clears the stored references. */
  function deleteRoutine(routineId: string): void {
    const state = getState();
    const unlinkedEvents = [...state.openEvents, ...state.pastEvents]
      .filter(event => event.routineId === routineId)
      .map(event => ({ ...event, routineId: null }));
    recordWriter.enqueueRemoval([getRoutineKey(routineId)]);
    setState({
      ...mergeEvents(state, unlinkedEvents),
      routines: state.routines.filter(({ id }) => id !== routineId),
      undoSnapshot: null,
    });
  }

  function acceptLearnedDuration(
    pastEvent: PrepEvent,
    suggestion: TaskDefinition,
  ): void {
    const { routine, nextOccurrence } = buildDurationUpdate(
      pastEvent,
      suggestion,
      getState(),
      getCurrentTime(),
    );
    if (routine) {
      recordWriter.enqueueWrite(getRoutineKey(routine.id), routine);
      upsertRoutine(routine);
    }
    if (nextOccurrence) {
      commitEvents(context, [nextOccurrence]);
    }
  }

  return {
    saveRoutine: (draft: RoutineDraft) =>
      context.runExclusively(() => saveDraft(draft)),
    deleteRoutine,
    acceptLearnedDuration,
  };
}
