// What a user does on the app's screens. See runSimulations for the shape of a step.
import fc from 'fast-check';
import {
  createBlankDraft,
  createDraftForEditing,
} from '../../../src/core/drafts/createEventDraft';
import {
  findActiveEvent,
  findEvent,
} from '../../../src/core/events/eventCollection';
import { getRunningTask } from '../../../src/core/events/tasks';
import { toWallClockTime } from '../../../src/core/time/localTime';
import { MINUTE_MS } from '../../../src/core/time/units';
import { buildTasks } from '../../fixtures/builders';

const indexArbitrary = fc.nat(20);
const arrivalOffsetMinArbitrary = fc.constantFrom(-5, 2, 30, 65, 90, 600, 3000);
const weekdaysArbitrary = fc.constantFrom([], [], [3], [6, 7], [1, 2, 3, 4, 5]);

const NEW_EVENT_PARAMETERS = {
  arrivalOffsetMin: arrivalOffsetMinArbitrary,
  repeatWeekdays: weekdaysArbitrary,
  tasks: fc
    .constantFrom({ Shower: 15 }, { Shower: 15, Dress: 10, Pack: 5 })
    .map(buildTasks),
  commuteMin: fc.constantFrom(0, 20),
  bufferMin: fc.constantFrom(0, 10),
  reminderLeadMin: fc.constantFrom(0, 5, 10),
};

function selectItem(items, index) {
  return items[index % items.length];
}

function getWallClockTimeAfter({ now, services }, offsetMin) {
  return toWallClockTime(now + offsetMin * MINUTE_MS, services.clock.timeZone);
}

function saveDraft(simulation, rootId, draft) {
  const { actions, coverage, saves, state } = simulation;
  const save = { rootId, isRepeating: draft.repeatWeekdays.length > 0 };
  const saveIndex = saves.push(save) - 1;
  const status = findEvent(state, draft.id)?.status ?? 'new';
  simulation.trackPromise(
    actions.saveEvent({ ...draft, title: String(saveIndex) }).then(result => {
      coverage.add(`${status} event: ${result}`);
      if (result === 'saved' && !save.isDeleted) {
        simulation.saveIndexByRootId.set(rootId, saveIndex);
      }
    }),
  );
}

function createEvent(simulation, { arrivalOffsetMin, ...fields }) {
  const { now, saves, services, state } = simulation;
  const { timeZone } = services.clock;
  const id = `event${saves.length}`;
  saveDraft(simulation, id, {
    ...createBlankDraft({ now, timeZone, defaultBufferMin: 10 }),
    ...getWallClockTimeAfter(simulation, arrivalOffsetMin),
    ...fields,
    id,
    routineId: state.routines.at(-1)?.id ?? null,
  });
}

/** Removes rootId from the model, including its saves that are still in progress. */
function deleteFromModel(simulation, rootId) {
  simulation.saveIndexByRootId.delete(rootId);
  simulation.routineNameById.delete(rootId);
  for (const save of simulation.saves) {
    save.isDeleted ||= save.rootId === rootId;
  }
}

function openEditor(simulation, { index }) {
  const { state, services } = simulation;
  const event = selectItem(state.openEvents, index);
  simulation.editorDraft ??=
    event && createDraftForEditing(event, services.clock.timeZone);
}

function finishRunningTask({ actions, state }, outcome) {
  const event = findActiveEvent(state);
  if (event) {
    actions.finishTask(getRunningTask(event), outcome);
  }
}

/** Defines a step that calls runOnRecord with one of listRecords(state), if any exists. */
function defineRecordStep(weight, listRecords, runOnRecord) {
  return {
    weight,
    parameters: { index: indexArbitrary },
    run(simulation, { index }) {
      const record = selectItem(listRecords(simulation.state), index);
      if (record) {
        runOnRecord(simulation, record);
      }
    },
  };
}

const listOpenEvents = state => state.openEvents;
const listActiveEvents = state => [findActiveEvent(state)];
const listAllEvents = state => [...state.openEvents, ...state.pastEvents];

export const USER_STEPS = {
  createEvent: {
    weight: 10,
    parameters: NEW_EVENT_PARAMETERS,
    run: createEvent,
  },
  createConcurrentEvents: {
    weight: 2,
    parameters: NEW_EVENT_PARAMETERS,
    run(simulation, values) {
      createEvent(simulation, values);
      createEvent(simulation, values);
    },
  },
  openEditor: {
    weight: 3,
    parameters: { index: indexArbitrary },
    run: openEditor,
  },
  editPastArrival: {
    weight: 2,
    parameters: { index: indexArbitrary },
    run(simulation, values) {
      openEditor(simulation, values);
      const { editorDraft, now, services } = simulation;
      services.clock.setCurrentTime(editorDraft?.initialArrivalAt ?? now);
    },
  },
  saveEdit: {
    weight: 8,
    parameters: {
      index: indexArbitrary,
      arrivalOffsetMin: fc.option(arrivalOffsetMinArbitrary, { freq: 2 }),
      repeatWeekdays: fc.option(weekdaysArbitrary, { freq: 2 }),
      commuteMin: fc.constantFrom(0, 20, 30),
    },
    run(simulation, { index, arrivalOffsetMin, repeatWeekdays, commuteMin }) {
      openEditor(simulation, { index });
      const draft = simulation.editorDraft;
      simulation.editorDraft = null;
      if (draft && findEvent(simulation.state, draft.id)) {
        saveDraft(simulation, simulation.getSave(draft).rootId, {
          ...draft,
          ...(arrivalOffsetMin &&
            getWallClockTimeAfter(simulation, arrivalOffsetMin)),
          repeatWeekdays: repeatWeekdays ?? draft.repeatWeekdays,
          commuteMin,
        });
      }
    },
  },
  deleteEvent: defineRecordStep(3, listAllEvents, (simulation, event) => {
    deleteFromModel(simulation, simulation.getSave(event).rootId);
    simulation.actions.deleteEvent(event.id);
  }),
  skipNextOccurrence: defineRecordStep(
    2,
    listOpenEvents,
    ({ actions }, event) => actions.skipNextOccurrence(event.id),
  ),
  startRun: defineRecordStep(7, listOpenEvents, ({ actions }, event) =>
    actions.startRun(event.id),
  ),
  stopRun: defineRecordStep(2, listActiveEvents, ({ actions }, event) =>
    actions.stopRun(event.id),
  ),
  extendTask: defineRecordStep(2, listActiveEvents, ({ actions }, event) =>
    actions.extendTask(getRunningTask(event)),
  ),
  acceptCatchUp: defineRecordStep(2, listActiveEvents, ({ actions }, event) =>
    actions.acceptCatchUp(event.id, ['task-1']),
  ),
  confirmDeparture: defineRecordStep(1, listAllEvents, ({ actions }, event) =>
    actions.confirmDeparture(event.id),
  ),
  acceptLearnedDuration: defineRecordStep(
    1,
    state => state.pastEvents,
    ({ actions }, event) =>
      actions.acceptLearnedDuration(event, { name: 'Shower', durationMin: 19 }),
  ),
  finishTask: {
    weight: 9,
    parameters: { outcome: fc.constantFrom('done', 'skipped') },
    run: (simulation, { outcome }) => finishRunningTask(simulation, outcome),
  },
  undoFinishTask: {
    weight: 5,
    parameters: { followsDone: fc.boolean() },
    run(simulation, { followsDone }) {
      if (followsDone) {
        finishRunningTask(simulation, 'done');
      }
      const pastEventCount = simulation.state.pastEvents.length;
      simulation.actions.undoFinishTask();
      if (simulation.state.pastEvents.length < pastEventCount) {
        simulation.coverage.add('undo of the last task');
      }
    },
  },
  createRoutine: {
    weight: 2,
    run(simulation) {
      const id = `routine${simulation.saves.length}`;
      const save = { rootId: id };
      const draft = { id, name: 'Morning', tasks: buildTasks({ Shower: 15 }) };
      simulation.saves.push(save);
      simulation.trackPromise(
        simulation.actions.saveRoutine(draft).then(result => {
          if (result === 'saved' && !save.isDeleted) {
            simulation.routineNameById.set(id, draft.name);
          }
        }),
      );
    },
  },
  deleteRoutine: defineRecordStep(
    1,
    state => state.routines,
    (simulation, { id }) => {
      deleteFromModel(simulation, id);
      // Routines cannot be reached from the Event Editor.
      simulation.editorDraft = null;
      simulation.actions.deleteRoutine(id);
    },
  ),
  deleteAllData: {
    weight: 1,
    run(simulation) {
      simulation.saves.forEach(({ rootId }) =>
        deleteFromModel(simulation, rootId),
      );
      simulation.trackPromise(simulation.actions.deleteAllData());
    },
  },
};
