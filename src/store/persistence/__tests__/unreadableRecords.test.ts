import { buildDraft, buildEvent } from '../../../../dev/fixtures/builders';
import storageV1 from '../../../../dev/fixtures/storageV1.json';
import {
  flushPromises,
  launchStore,
  relaunchStore,
} from '../../../../dev/testing/launchStore';
import {
  getEvent,
  getStatusesById,
  getStoredKeys,
} from '../../../../dev/testing/storeQueries';

const NEWER_RECORD = '{"schemaVersion":2}';

function serializeFlight(overrides) {
  return JSON.stringify({ ...storageV1['event:flight'], ...overrides });
}

function launchWithItem(key, json, seed) {
  return launchStore({
    ...seed,
    configureServices: ({ storage }) => storage.items.set(key, json),
  });
}

describe.each([
  ['truncated JSON', serializeFlight().slice(0, 100)],
  ['an empty value', ''],
  ['a null value', 'null'],
  ['a newer schemaVersion', serializeFlight({ schemaVersion: 2 })],
  ['an invalid arrivalAt', serializeFlight({ arrivalAt: 'soon' })],
  ['a commuteMin out of range', serializeFlight({ commuteMin: 601 })],
  ['no tasks', serializeFlight({ tasks: [] })],
  [
    'an active status but no running task',
    serializeFlight({ status: 'active' }),
  ],
])('an event record with %s', (_title, json) => {
  it('is reported while the other records load', async () => {
    const { store } = await launchWithItem('event:flight', json, {
      events: [buildEvent()],
    });

    expect(store.getState()).toMatchObject({
      unreadableKeys: ['event:flight'],
      openEvents: [{ id: 'work' }],
    });
  });

  it('is not replaced by a save with the same id', async () => {
    const app = await launchWithItem('event:flight', json);

    await app.store.actions.saveEvent(buildDraft({ id: 'flight' }));
    await relaunchStore(app);

    expect(app.services.storage.items.get('event:flight')).toBe(json);
  });
});

describe('an event whose key holds an unreadable record', () => {
  it('survives a relaunch', async () => {
    const app = await launchWithItem('event:work', NEWER_RECORD);
    await app.store.actions.saveEvent(buildDraft());

    const { store } = await relaunchStore(app);

    expect(getStatusesById(store)).toEqual({ work: 'planned' });
  });

  it('is erased without that record', async () => {
    const app = await launchWithItem('event:work', NEWER_RECORD);
    await app.store.actions.saveEvent(buildDraft());

    app.store.actions.deleteEvent('work');
    await relaunchStore(app);

    expect(getStoredKeys(app.services, 'event:')).toEqual(['event:work']);
  });
});

describe('unreadable settings', () => {
  it('are not replaced by a changed setting', async () => {
    const { store, services } = await launchWithItem('settings', NEWER_RECORD);

    store.actions.setDefaultBuffer(25);
    await flushPromises();

    expect(services.storage.items.get('settings')).toBe(NEWER_RECORD);
  });

  it('are reported only once', async () => {
    const app = await launchWithItem('settings', NEWER_RECORD);

    app.store.actions.acknowledgeUnreadableRecords();
    const { store } = await relaunchStore(app);

    expect(store.getState()).toMatchObject({
      unreadableKeys: ['settings'],
      settings: { acknowledgedUnreadableCount: 1 },
    });
  });
});

describe('an unreadable routine', () => {
  it('stays referenced by its events', async () => {
    const { store } = await launchWithItem('routine:morning', NEWER_RECORD, {
      events: [buildEvent({ routineId: 'morning' })],
    });

    expect(getEvent(store).routineId).toBe('morning');
  });
});

describe('an unreadable entitlement', () => {
  it('is not replaced by a purchase after "Delete all data"', async () => {
    const { store, services } = await launchWithItem(
      'entitlement',
      NEWER_RECORD,
    );
    await store.actions.deleteAllData();

    await store.actions.purchasePro();
    await flushPromises();

    expect(services.storage.items.get('entitlement')).toBe(NEWER_RECORD);
  });
});
