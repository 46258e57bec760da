import { buildEvent, runEvent } from '../../../dev/fixtures/builders';
import { GYM_EVENT, WORK_SERIES } from '../../../dev/fixtures/samples';
import { createSeededServices } from '../../../dev/fixtures/seedServices';
import { parseTime } from '../../../dev/fixtures/time';
import { flushPromises, launchStore } from '../../../dev/testing/launchStore';
import {
  getEvent,
  getPendingTimesById,
  getTaskStates,
  readStoredRecord,
  recordChangedKeys,
} from '../../../dev/testing/storeQueries';
import { createStore } from '../createStore';

const RUN_SEED = { now: parseTime('08:15'), events: [runEvent(buildEvent())] };

function buildShowerResponse(action) {
  return {
    action,
    eventId: 'work',
    actionTarget: { taskId: 'task-0', slotEndAt: parseTime('08:15') },
  };
}

/** Returns before the stored data has loaded. */
function startHeadlessLaunch(seed) {
  const services = createSeededServices(seed);
  services.device.setForeground(false);
  return { store: createStore(services), services };
}

describe('a repeated notification action', () => {
  it('finishes one task', async () => {
    const { store, services } = await launchStore(RUN_SEED);

    services.notifier.sendResponse(buildShowerResponse('done'));
    await services.notifier.sendResponse(buildShowerResponse('done'));

    expect(getTaskStates(store)).toEqual(['done', 'running', 'pending']);
  });

  it('adds 2 minutes once', async () => {
    const { store, services } = await launchStore(RUN_SEED);

    services.notifier.sendResponse(buildShowerResponse('extend'));
    await services.notifier.sendResponse(buildShowerResponse('extend'));

    expect(getEvent(store).tasks[0].slotEndAt).toBe(parseTime('08:17'));
  });
});

describe.each(['done', 'extend'])('the notification action "%s"', action => {
  it.each([
    [
      'its task has finished',
      actions => actions.finishTask({ id: 'task-0', eventId: 'work' }, 'done'),
    ],
    ['its run has stopped', actions => actions.stopRun('work')],
    ['its event is deleted', actions => actions.deleteEvent('work')],
  ])('writes nothing once %s', async (_title, runAction) => {
    const { store, services } = await launchStore(RUN_SEED);
    runAction(store.actions);
    await flushPromises();
    const changedKeys = recordChangedKeys(services);

    await services.notifier.sendResponse(buildShowerResponse(action));

    expect(changedKeys).toEqual([]);
  });
});

describe('a tap on a notification', () => {
  it('opens its event from a cold start, although another event starts', async () => {
    const services = createSeededServices({
      now: parseTime('08:05'),
      events: [buildEvent(), GYM_EVENT],
    });
    const store = createStore(services);

    await services.notifier.sendResponse({ action: 'open', eventId: 'gym' });

    expect(store.getState().navigationRequest).toEqual({
      eventId: 'gym',
      cause: 'open',
    });
  });

  it('of a later occurrence opens that occurrence', async () => {
    const { store, services } = await launchStore({
      now: parseTime('07:55', '2027-01-13'),
      events: [WORK_SERIES],
    });

    await services.notifier.sendResponse({ action: 'open', eventId: 'work' });

    expect(store.getState().navigationRequest.eventId).toBe('work-1');
  });
});

describe('a headless launch', () => {
  it('has stored Done when its handler resolves', async () => {
    const { services } = startHeadlessLaunch(RUN_SEED);

    await services.notifier.sendResponse(buildShowerResponse('done'));

    expect(readStoredRecord(services, 'event:work').tasks[0].state).toBe(
      'done',
    );
  });

  it('has scheduled the next task when its handler resolves', async () => {
    const { services } = startHeadlessLaunch(RUN_SEED);

    await services.notifier.sendResponse(buildShowerResponse('done'));

    expect(getPendingTimesById(services)).toEqual({
      'work:taskEnd': '08:25',
      'work:taskDeadline': '08:35',
      'work:leave': '08:40',
    });
  });

  it('ignores Done if the load fails', async () => {
    const { services } = startHeadlessLaunch({
      ...RUN_SEED,
      configureServices: ({ storage }) => storage.readGate.setMode('fail'),
    });
    const changedKeys = recordChangedKeys(services);

    await services.notifier.sendResponse(buildShowerResponse('done'));

    expect(changedKeys).toEqual([]);
  });

  it('has moved a series to the new time zone when synchronizeDevice resolves', async () => {
    const { store, services } = startHeadlessLaunch({
      events: [WORK_SERIES],
      configureServices: ({ clock }) => clock.setTimeZone('America/New_York'),
    });

    await store.synchronizeDevice();

    expect(getPendingTimesById(services)['work:reminder']).toBe('12:55');
  });
});
