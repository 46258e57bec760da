import {
  buildDraft,
  buildEvent,
  buildPlannedEvents,
  runEvent,
} from '../../../../dev/fixtures/builders';
import { GYM_EVENT, WORK_SERIES } from '../../../../dev/fixtures/samples';
import { parseTime } from '../../../../dev/fixtures/time';
import {
  flushPromises,
  launchDuringRun,
  launchStore,
  relaunchStore,
} from '../../../../dev/testing/launchStore';
import {
  getEvent,
  getStatusesById,
  getTaskStates,
} from '../../../../dev/testing/storeQueries';
import { getRunningTask } from '../../../core/events/tasks';

const SHOWER = { id: 'task-0', eventId: 'work' };
const PACK_BAG = { id: 'task-2', eventId: 'work' };

describe('startRun', () => {
  it('stops the event that was active', async () => {
    const { store } = await launchDuringRun([GYM_EVENT]);

    store.actions.startRun('gym');

    expect(getStatusesById(store)).toEqual({ work: 'planned', gym: 'active' });
  });

  it('ignores an event that is already active', async () => {
    const { store } = await launchDuringRun();

    store.actions.startRun('work');

    expect(getEvent(store).tasks[0].slotEndAt).toBe(parseTime('08:15'));
  });
});

describe('stopRun', () => {
  it('keeps the event from starting automatically at the next launch', async () => {
    const app = await launchDuringRun();

    app.store.actions.stopRun('work');
    const { store } = await relaunchStore(app);

    expect(getEvent(store).status).toBe('planned');
  });
});

describe('finishTask', () => {
  it('advances once for a double tap', async () => {
    const { store } = await launchDuringRun();

    store.actions.finishTask(SHOWER, 'done');
    store.actions.finishTask(SHOWER, 'done');

    expect(getTaskStates(store)).toEqual(['done', 'running', 'pending']);
  });
});

describe('Undo', () => {
  it.each(['done', 'skipped'])(
    'restores a %s task with its original slotEndAt',
    async outcome => {
      const { store } = await launchDuringRun();
      store.actions.finishTask(SHOWER, outcome);
      await jest.advanceTimersByTimeAsync(4999);

      store.actions.undoFinishTask();

      expect(getRunningTask(getEvent(store))).toMatchObject({
        name: 'Shower',
        slotEndAt: parseTime('08:15'),
      });
    },
  );

  it('does nothing after 5 seconds', async () => {
    const { store } = await launchDuringRun();
    store.actions.finishTask(SHOWER, 'done');
    await jest.advanceTimersByTimeAsync(5000);

    store.actions.undoFinishTask();

    expect(getTaskStates(store)).toEqual(['done', 'running', 'pending']);
  });

  it('does not restore a deleted event', async () => {
    const { store } = await launchDuringRun([GYM_EVENT]);
    store.actions.finishTask(SHOWER, 'done');
    store.actions.deleteEvent('work');

    store.actions.undoFinishTask();

    expect(getStatusesById(store)).toEqual({ gym: 'planned' });
  });
});

describe('Undo of the last task', () => {
  async function finishLastTask(event, otherEvents = []) {
    const app = await launchStore({
      now: parseTime('08:30'),
      events: [runEvent(event, [15, 10]), ...otherEvents],
    });
    app.store.actions.finishTask(PACK_BAG, 'done');
    return app;
  }

  it('removes the next occurrence that the tap created', async () => {
    const app = await finishLastTask(WORK_SERIES);

    app.store.actions.undoFinishTask();

    expect(getStatusesById(app.store)).toEqual({ work: 'active' });
  });

  it('lets a second Done store the next occurrence again', async () => {
    const app = await finishLastTask(WORK_SERIES);
    app.store.actions.undoFinishTask();

    app.store.actions.finishTask(PACK_BAG, 'done');
    const { store } = await relaunchStore(app);

    expect(getStatusesById(store)).toEqual({
      work: 'done',
      'work-1': 'planned',
    });
  });

  it('does nothing once another event has started', async () => {
    const { store } = await finishLastTask(buildEvent(), [GYM_EVENT]);
    store.actions.startRun('gym');

    store.actions.undoFinishTask();

    expect(getStatusesById(store)).toEqual({ work: 'done', gym: 'active' });
  });

  it('does not exceed the cap together with a Save in progress', async () => {
    const { store, services } = await finishLastTask(
      buildEvent(),
      buildPlannedEvents(2),
    );
    services.storage.writeGate.setMode('hang');
    const save = store.actions.saveEvent(buildDraft({ id: 'office' }));
    await flushPromises();

    store.actions.undoFinishTask();
    services.storage.writeGate.setMode('succeed');
    await save;

    expect(store.getState().openEvents).toHaveLength(3);
  });
});
