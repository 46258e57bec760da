import {
  buildEvent,
  buildPlannedEvents,
  buildShowerHistory,
} from '../../../../dev/fixtures/builders';
import { WORK_SERIES } from '../../../../dev/fixtures/samples';
import { createSeededServices } from '../../../../dev/fixtures/seedServices';
import { parseTime } from '../../../../dev/fixtures/time';
import {
  isStorageWrite,
  launchProcess,
} from '../../../../dev/testing/launchProcess';
import {
  flushPromises,
  launchStore,
  launchStoreWithServices,
} from '../../../../dev/testing/launchStore';
import {
  getPendingTimesById,
  getStatusesById,
  getStoredKeys,
  readStoredEvents,
  readStoredRecord,
  recordChangedKeys,
} from '../../../../dev/testing/storeQueries';

/** At 10:00 the stored event is missed, so a successful load causes a write. */
function launchWithReadMode(mode) {
  return launchStore({
    now: parseTime('10:00'),
    events: [buildEvent()],
    configureServices: ({ storage }) => storage.readGate.setMode(mode),
  });
}

async function emitDeviceEvents({ billing, clock, device, notifier }) {
  clock.setCurrentTime(parseTime('10:05'));
  device.reopenApp();
  billing.setPro(true);
  notifier.sendResponse({ action: 'open', eventId: 'work' });
  await flushPromises();
}

describe.each(['fail', 'hang'])('while reads %s', mode => {
  it('writes nothing', async () => {
    const { services } = await launchWithReadMode(mode);

    await emitDeviceEvents(services);

    expect(getStoredKeys(services)).toEqual(['event:work']);
    expect(readStoredRecord(services, 'event:work').status).toBe('planned');
  });

  it('keeps the pending notifications', async () => {
    const { services } = await launchWithReadMode(mode);
    await services.notifier.schedule(
      'gym:start',
      parseTime('17:00'),
      'Gym',
      '',
    );

    await emitDeviceEvents(services);

    expect(getPendingTimesById(services)).toEqual({ 'gym:start': '17:00' });
  });

  it('keeps the widget content', async () => {
    const { services } = await launchWithReadMode(mode);
    services.widgetWriter.content = { entries: [{ title: 'Gym' }] };

    await emitDeviceEvents(services);

    expect(services.widgetWriter.content.entries).toEqual([{ title: 'Gym' }]);
  });
});

describe('a failed load', () => {
  it('is reported instead of an empty app', async () => {
    const { store } = await launchWithReadMode('fail');

    expect(store.getState().loadStatus).toBe('failed');
  });

  it('succeeds on Retry', async () => {
    const { store, services } = await launchWithReadMode('fail');
    services.storage.readGate.setMode('succeed');

    await store.actions.loadData();

    expect(getStatusesById(store)).toEqual({ work: 'missed' });
  });

  it('is retried when the app enters the foreground', async () => {
    const { store, services } = await launchWithReadMode('fail');
    services.storage.readGate.setMode('succeed');

    services.device.reopenApp();
    await flushPromises();

    expect(store.getState().loadStatus).toBe('ready');
  });
});

describe('a slow load', () => {
  it('succeeds after 14 seconds', async () => {
    const { store, services } = await launchWithReadMode('hang');
    await jest.advanceTimersByTimeAsync(14_000);

    services.storage.readGate.setMode('succeed');
    await flushPromises();

    expect(getStatusesById(store)).toEqual({ work: 'missed' });
  });

  it('fails after 15 seconds', async () => {
    const { store } = await launchWithReadMode('hang');

    await jest.advanceTimersByTimeAsync(15_000);

    expect(store.getState().loadStatus).toBe('failed');
  });

  it('is not started again by a second call', async () => {
    const { store, services } = await launchWithReadMode('hang');
    const getAllKeys = jest.spyOn(services.storage, 'getAllKeys');

    store.actions.loadData();

    expect(getAllKeys).not.toHaveBeenCalled();
  });
});

describe('the history', () => {
  const events = buildShowerHistory(Array(202).fill(15));

  it('lists the latest 200 past events', async () => {
    const { store } = await launchStore({ events });

    const { pastEvents } = store.getState();
    expect(pastEvents).toHaveLength(200);
    expect(pastEvents.at(-1).id).toBe('past-199');
  });

  it('removes the records of older events at launch', async () => {
    const services = createSeededServices({ events });
    const changedKeys = recordChangedKeys(services);

    await launchStoreWithServices(services);

    expect(changedKeys).toEqual(['event:past-200', 'event:past-201']);
  });

  it('does not limit planned events', async () => {
    const { store } = await launchStore({ events: buildPlannedEvents(201) });

    expect(store.getState().openEvents).toHaveLength(201);
  });
});

describe('a kill between the two writes that continue a series', () => {
  async function launchKilledProcess() {
    const services = createSeededServices({
      now: parseTime('09:00'),
      events: [WORK_SERIES],
    });
    await launchProcess(services, isStorageWrite);
    return services;
  }

  it('leaves both occurrences open in storage', async () => {
    const services = await launchKilledProcess();

    expect(readStoredEvents(services)).toMatchObject([
      { id: 'work', status: 'planned' },
      { id: 'work-1', status: 'planned' },
    ]);
  });

  it('leaves one open occurrence after the next launch', async () => {
    const services = await launchKilledProcess();

    const { store } = await launchStoreWithServices(services);

    expect(getStatusesById(store)).toEqual({
      work: 'missed',
      'work-1': 'planned',
    });
  });
});
