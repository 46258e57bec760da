import {
  buildEvent,
  buildRoutine,
  buildTasks,
  runEvent,
} from '../../../../dev/fixtures/builders';
import { WORK_SERIES } from '../../../../dev/fixtures/samples';
import { parseTime } from '../../../../dev/fixtures/time';
import {
  flushPromises,
  launchStore,
  relaunchStore,
} from '../../../../dev/testing/launchStore';
import {
  getEvent,
  recordChangedKeys,
} from '../../../../dev/testing/storeQueries';
import { BUILT_IN_ROUTINES } from '../../../data/builtInRoutines';

const SHORTER_ROUTINE = {
  id: 'morning',
  name: 'Quick morning',
  tasks: buildTasks({ Shower: 5 }),
};

function launchWithRoutine() {
  return launchStore({
    routines: [buildRoutine()],
    events: [buildEvent({ routineId: 'morning' })],
  });
}

describe('saveRoutine', () => {
  it('replaces the stored routine with the same id', async () => {
    const app = await launchWithRoutine();

    await app.store.actions.saveRoutine(SHORTER_ROUTINE);
    const { store } = await relaunchStore(app);

    expect(store.getState().routines).toMatchObject([
      { name: 'Quick morning' },
    ]);
  });

  it('does not change the tasks of its events', async () => {
    const { store } = await launchWithRoutine();

    await store.actions.saveRoutine(SHORTER_ROUTINE);

    expect(getEvent(store).tasks).toHaveLength(3);
  });

  it('refuses a routine with no tasks', async () => {
    const { store } = await launchStore();

    expect(
      await store.actions.saveRoutine({ ...SHORTER_ROUTINE, tasks: [] }),
    ).toBe('invalid');
  });

  it('leaves the routine as it was if the write fails', async () => {
    const { store, services } = await launchWithRoutine();
    services.storage.writeGate.setMode('fail');

    const result = await store.actions.saveRoutine(SHORTER_ROUTINE);

    expect(result).toBe('writeFailed');
    expect(store.getState().routines).toMatchObject([
      { name: 'Weekday morning' },
    ]);
  });

  it('does not restore a routine that was deleted during the write', async () => {
    const { store, services } = await launchWithRoutine();
    services.storage.writeGate.setMode('hang');
    const save = store.actions.saveRoutine(SHORTER_ROUTINE);
    await flushPromises();

    store.actions.deleteRoutine('morning');
    services.storage.writeGate.setMode('succeed');
    await save;

    expect(store.getState().routines).toEqual([]);
  });
});

describe('deleteRoutine', () => {
  it('clears routineId on its events and leaves their tasks', async () => {
    const { store } = await launchWithRoutine();

    store.actions.deleteRoutine('morning');

    expect(getEvent(store)).toMatchObject({
      routineId: null,
      tasks: { length: 3 },
    });
  });

  it('changes one record', async () => {
    const { store, services } = await launchWithRoutine();
    const changedKeys = recordChangedKeys(services);

    store.actions.deleteRoutine('morning');
    await flushPromises();

    expect(changedKeys).toEqual(['routine:morning']);
  });

  it('leaves routineId cleared after a relaunch', async () => {
    const app = await launchWithRoutine();

    app.store.actions.deleteRoutine('morning');
    const { store } = await relaunchStore(app);

    expect(getEvent(store).routineId).toBeNull();
  });
});

describe('the routineId of a built-in routine', () => {
  it('is kept at launch although no record has it', async () => {
    const routineId = BUILT_IN_ROUTINES[0].id;

    const { store } = await launchStore({
      events: [buildEvent({ routineId })],
    });

    expect(getEvent(store).routineId).toBe(routineId);
  });
});

describe('acceptLearnedDuration', () => {
  async function acceptLongerShower() {
    const app = await launchStore({
      now: parseTime('08:30'),
      routines: [buildRoutine()],
      events: [runEvent({ ...WORK_SERIES, routineId: 'morning' }, [19, 10])],
    });
    const { actions } = app.store;
    actions.finishTask({ id: 'task-2', eventId: 'work' }, 'done');
    actions.acceptLearnedDuration(getEvent(app.store), {
      name: 'Shower',
      durationMin: 19,
    });
    return relaunchStore(app);
  }

  it('updates the source routine', async () => {
    const { store } = await acceptLongerShower();

    expect(store.getState().routines[0].tasks[0].durationMin).toBe(19);
  });

  it('starts the next occurrence earlier', async () => {
    const { store } = await acceptLongerShower();

    expect(getEvent(store, 'work-1').startAt).toBe(
      parseTime('07:56', '2027-01-12'),
    );
  });
});
