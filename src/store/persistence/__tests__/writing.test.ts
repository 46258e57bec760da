import {
  buildDraft,
  buildShowerHistory,
} from '../../../../dev/fixtures/builders';
import { GYM_EVENT } from '../../../../dev/fixtures/samples';
import {
  flushPromises,
  launchDuringRun,
} from '../../../../dev/testing/launchStore';
import {
  getTaskStates,
  readStoredRecord,
  recordChangedKeys,
} from '../../../../dev/testing/storeQueries';

const SHOWER = { id: 'task-0', eventId: 'work' };
const GET_DRESSED = { id: 'task-1', eventId: 'work' };
const OTHER_EVENTS = [GYM_EVENT, ...buildShowerHistory([15, 15])];

function getStoredTaskStates(services) {
  return readStoredRecord(services, 'event:work').tasks.map(task => task.state);
}

describe('a tap', () => {
  it.each([
    ['Done', actions => actions.finishTask(SHOWER, 'done')],
    ['Skip', actions => actions.finishTask(SHOWER, 'skipped')],
    ['+2 min', actions => actions.extendTask(SHOWER)],
    ['Save', actions => actions.saveEvent(buildDraft({ title: 'Office' }))],
    ['Delete', actions => actions.deleteEvent('work')],
  ])('on %s writes one record', async (_label, runAction) => {
    const { store, services } = await launchDuringRun(OTHER_EVENTS);
    const changedKeys = recordChangedKeys(services);

    runAction(store.actions);
    await flushPromises();

    expect(changedKeys).toEqual(['event:work']);
  });
});

describe('a countdown tick', () => {
  it('writes nothing, even across a minute boundary', async () => {
    const { services } = await launchDuringRun(OTHER_EVENTS);
    const changedKeys = recordChangedKeys(services);

    await jest.advanceTimersByTimeAsync(61_000);

    expect(changedKeys).toEqual([]);
  });

  it.each([
    ['notifier', 'schedule'],
    ['notifier', 'cancel'],
    ['notifier', 'getPendingIds'],
    ['notifier', 'getPermissionStatus'],
    ['notifier', 'setCountdown'],
    ['widgetWriter', 'writeContent'],
  ])('does not call %s.%s', async (serviceName, methodName) => {
    const { services } = await launchDuringRun(OTHER_EVENTS);
    const method = jest.spyOn(services[serviceName], methodName);

    await jest.advanceTimersByTimeAsync(61_000);

    expect(method).not.toHaveBeenCalled();
  });

  it('notifies no listener within a minute', async () => {
    const { store } = await launchDuringRun(OTHER_EVENTS);
    const listener = jest.fn();
    store.subscribe(listener);

    await jest.advanceTimersByTimeAsync(59_000);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('a failed write in Guided Prep', () => {
  async function finishTaskWithFailingStorage() {
    const app = await launchDuringRun(OTHER_EVENTS);
    app.services.storage.writeGate.setMode('fail');
    app.store.actions.finishTask(SHOWER, 'done');
    await flushPromises();
    return app;
  }

  it('does not stop the run', async () => {
    const { store } = await finishTaskWithFailingStorage();

    expect(getTaskStates(store)).toEqual(['done', 'running', 'pending']);
  });

  it('is reported', async () => {
    const { store } = await finishTaskWithFailingStorage();

    expect(store.getState().hasWriteFailure).toBe(true);
  });

  it('leaves the stored record as it was', async () => {
    const { services } = await finishTaskWithFailingStorage();

    expect(getStoredTaskStates(services)).toEqual([
      'running',
      'pending',
      'pending',
    ]);
  });

  it('is retried at the next tick, before later writes', async () => {
    const { store, services } = await finishTaskWithFailingStorage();
    store.actions.finishTask(GET_DRESSED, 'skipped');
    await flushPromises();

    services.storage.writeGate.setMode('succeed');
    await jest.advanceTimersByTimeAsync(1000);

    expect(getStoredTaskStates(services)).toEqual([
      'done',
      'skipped',
      'running',
    ]);
  });

  it('is retried when the app enters the background', async () => {
    const { services } = await finishTaskWithFailingStorage();

    services.storage.writeGate.setMode('succeed');
    services.device.setForeground(false);
    await flushPromises();

    expect(getStoredTaskStates(services)).toEqual([
      'done',
      'running',
      'pending',
    ]);
  });

  it('is no longer reported once the retry succeeds', async () => {
    const { store, services } = await finishTaskWithFailingStorage();

    services.storage.writeGate.setMode('succeed');
    await jest.advanceTimersByTimeAsync(1000);

    expect(store.getState().hasWriteFailure).toBe(false);
  });
});
