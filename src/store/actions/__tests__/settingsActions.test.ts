import {
  buildDraft,
  buildEvent,
  buildRoutine,
  runEvent,
} from '../../../../dev/fixtures/builders';
import { GYM_EVENT } from '../../../../dev/fixtures/samples';
import { parseTime } from '../../../../dev/fixtures/time';
import {
  flushPromises,
  launchStore,
  relaunchStore,
} from '../../../../dev/testing/launchStore';
import {
  getPendingTimesById,
  getStoredKeys,
  readStoredRecord,
} from '../../../../dev/testing/storeQueries';

function launchWithAllData() {
  return launchStore({
    now: parseTime('08:05'),
    events: [runEvent(buildEvent()), GYM_EVENT],
    routines: [buildRoutine()],
    settings: { defaultBufferMin: 25 },
    isPro: true,
  });
}

describe('setDefaultBuffer', () => {
  it('survives a relaunch', async () => {
    const app = await launchStore();

    app.store.actions.setDefaultBuffer(0);
    const { store } = await relaunchStore(app);

    expect(store.getState().settings.defaultBufferMin).toBe(0);
  });
});

describe('deleteAllData', () => {
  it('leaves only the entitlement in storage', async () => {
    const { store, services } = await launchWithAllData();

    await store.actions.deleteAllData();
    await flushPromises();

    expect(getStoredKeys(services)).toEqual(['entitlement']);
  });

  it('resets everything in the state except Pro', async () => {
    const { store } = await launchWithAllData();

    await store.actions.deleteAllData();

    expect(store.getState()).toMatchObject({
      openEvents: [],
      routines: [],
      settings: { defaultBufferMin: 10 },
      isPro: true,
    });
  });

  it('removes every notification, including the test reminder and the countdown', async () => {
    const { store, services } = await launchWithAllData();
    await store.actions.sendTestReminder();

    await store.actions.deleteAllData();
    await flushPromises();

    expect(getPendingTimesById(services)).toEqual({});
    expect(services.notifier.countdown).toBeNull();
  });

  it('clears the widget', async () => {
    const { store, services } = await launchWithAllData();

    await store.actions.deleteAllData();
    await flushPromises();

    expect(services.widgetWriter.content).toEqual({ entries: [] });
  });

  it('removes an unreadable event', async () => {
    const { store, services } = await launchStore({
      configureServices: ({ storage }) => storage.items.set('event:work', '{'),
    });

    await store.actions.deleteAllData();

    expect(getStoredKeys(services)).toEqual([]);
  });

  it('keeps the key of another module', async () => {
    const { store, services } = await launchStore({
      configureServices: ({ storage }) =>
        storage.items.set('otherModule', 'true'),
    });

    await store.actions.deleteAllData();

    expect(getStoredKeys(services)).toEqual(['otherModule']);
  });

  it('succeeds on a full disk, where queued writes fail', async () => {
    const { store, services } = await launchWithAllData();
    jest
      .spyOn(services.storage, 'setItem')
      .mockRejectedValue(new Error('SQLITE_FULL'));
    await store.actions.refreshEntitlement();
    store.actions.stopRun('work');

    await store.actions.deleteAllData();

    expect(getStoredKeys(services)).toEqual(['entitlement']);
  });

  it('resolves to "queued" if storage fails', async () => {
    const { store, services } = await launchWithAllData();
    services.storage.writeGate.setMode('fail');

    expect(await store.actions.deleteAllData()).toBe('queued');
  });

  it('keeps a purchase whose write is still queued', async () => {
    const { store, services } = await launchStore();
    services.storage.writeGate.setMode('fail');
    await store.actions.purchasePro();
    await store.actions.deleteAllData();

    services.storage.writeGate.setMode('succeed');
    await jest.advanceTimersByTimeAsync(1000);

    expect(readStoredRecord(services, 'entitlement').isPro).toBe(true);
  });

  it('does not remove a later save when it is retried', async () => {
    const { store, services } = await launchWithAllData();
    services.storage.writeGate.setMode('fail');
    await store.actions.deleteAllData();

    services.storage.writeGate.setMode('succeed');
    await store.actions.saveEvent(buildDraft({ id: 'office' }));
    await jest.advanceTimersByTimeAsync(1000);

    expect(getStoredKeys(services, 'event:')).toEqual(['event:office']);
  });
});
