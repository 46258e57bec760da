import {
  buildDraft,
  buildEvent,
  runEvent,
} from '../../../../dev/fixtures/builders';
import { GYM_EVENT, WORK_SERIES } from '../../../../dev/fixtures/samples';
import { parseTime } from '../../../../dev/fixtures/time';
import {
  flushPromises,
  launchStore,
  relaunchStore,
} from '../../../../dev/testing/launchStore';
import {
  getEvent,
  getStatusesById,
  getStoredKeys,
  readStoredRecord,
} from '../../../../dev/testing/storeQueries';

describe('saveEvent', () => {
  it('has written the event when it resolves', async () => {
    const { store, services } = await launchStore();

    await store.actions.saveEvent(buildDraft());

    expect(JSON.parse(services.storage.items.get('event:work'))).toMatchObject({
      schemaVersion: 1,
      arrivalAt: '2027-01-11T09:00:00.000Z',
      startAt: '2027-01-11T08:00:00.000Z',
      notificationId: 'work:reminder',
    });
  });

  it.each([
    ['invalid', { title: ' ' }],
    ['commuteRequired', { commuteMin: null }],
  ])(
    'resolves to "%s" and stores nothing for %j',
    async (expectedResult, overrides) => {
      const { store, services } = await launchStore();

      const result = await store.actions.saveEvent(buildDraft(overrides));

      expect(result).toBe(expectedResult);
      expect(getStoredKeys(services)).toEqual([]);
    },
  );

  it('creates one event for a double tap', async () => {
    const { store } = await launchStore();

    await Promise.all(
      [buildDraft(), buildDraft()].map(store.actions.saveEvent),
    );

    expect(store.getState().openEvents).toHaveLength(1);
  });
});

describe('a Save whose write fails', () => {
  async function saveWithFailingStorage() {
    const app = await launchStore({ events: [buildEvent()] });
    app.services.storage.writeGate.setMode('fail');
    const result = await app.store.actions.saveEvent(
      buildDraft({ title: 'Office' }),
    );
    return { ...app, result };
  }

  it('resolves to "writeFailed"', async () => {
    const { result } = await saveWithFailingStorage();

    expect(result).toBe('writeFailed');
  });

  it('leaves the event as it was', async () => {
    const { store } = await saveWithFailingStorage();

    expect(getEvent(store).title).toBe('Work');
  });

  it('is not written later', async () => {
    const { services } = await saveWithFailingStorage();

    services.storage.writeGate.setMode('succeed');
    await jest.advanceTimersByTimeAsync(2000);

    expect(readStoredRecord(services, 'event:work').title).toBe('Work');
  });
});

describe('a Save whose write is slow', () => {
  async function startSlowSave(events) {
    const app = await launchStore({ now: parseTime('08:05'), events });
    const { writeGate } = app.services.storage;
    writeGate.setMode('hang');
    const save = app.store.actions.saveEvent(buildDraft({ title: 'Office' }));
    await flushPromises();

    function completeSave() {
      writeGate.setMode('succeed');
      return save;
    }
    return { ...app, completeSave };
  }

  it('has stored both the edit and a concurrent Done when it resolves', async () => {
    const { store, services, completeSave } = await startSlowSave([
      runEvent(buildEvent()),
    ]);

    store.actions.finishTask({ id: 'task-0', eventId: 'work' }, 'done');
    await completeSave();

    expect(readStoredRecord(services, 'event:work')).toMatchObject({
      title: 'Office',
      tasks: [{ state: 'done' }, { state: 'running' }, { state: 'pending' }],
    });
  });

  it('does not restore an event that was deleted meanwhile', async () => {
    const { store, completeSave } = await startSlowSave([buildEvent()]);

    store.actions.deleteEvent('work');
    await completeSave();

    expect(getStatusesById(store)).toEqual({});
  });

  it('does not add its event after a concurrent "Delete all data"', async () => {
    const { store, completeSave } = await startSlowSave([]);

    await Promise.all([store.actions.deleteAllData(), completeSave()]);

    expect(getStatusesById(store)).toEqual({});
  });
});

describe('an edit of an occurrence that is missed before Save', () => {
  async function saveAfterArrival(repeatWeekdays) {
    const { store, services } = await launchStore({ events: [WORK_SERIES] });
    services.clock.setCurrentTime(parseTime('09:00'));
    await store.actions.saveEvent(
      buildDraft({ arrivalAt: parseTime('11:00'), repeatWeekdays }),
    );
    return store.getState().openEvents;
  }

  it('replaces the next occurrence', async () => {
    const openEvents = await saveAfterArrival([1, 2, 3, 4, 5]);

    expect(openEvents).toMatchObject([{ arrivalAt: parseTime('11:00') }]);
  });

  it('ends the series if Repeat was turned off', async () => {
    const openEvents = await saveAfterArrival([]);

    expect(openEvents).toMatchObject([{ recurrence: null }]);
  });
});

describe('deleteEvent', () => {
  it('stores the event as cancelled', async () => {
    const { store, services } = await launchStore({ events: [buildEvent()] });

    store.actions.deleteEvent('work');
    await flushPromises();

    expect(readStoredRecord(services, 'event:work').status).toBe('cancelled');
  });

  it('has the record erased at the next launch', async () => {
    const app = await launchStore({ events: [buildEvent(), GYM_EVENT] });

    app.store.actions.deleteEvent('work');
    await relaunchStore(app);

    expect(getStoredKeys(app.services, 'event:')).toEqual(['event:gym']);
  });

  it('ends a series', async () => {
    const { store, services } = await launchStore({ events: [WORK_SERIES] });

    store.actions.deleteEvent('work');
    services.clock.setCurrentTime(parseTime('10:00'));

    expect(getStatusesById(store)).toEqual({});
  });
});

describe('skipNextOccurrence', () => {
  it('moves a series on by one occurrence', async () => {
    const { store } = await launchStore({ events: [WORK_SERIES] });

    store.actions.skipNextOccurrence('work');

    expect(store.getState().openEvents).toMatchObject([
      { arrivalAt: parseTime('09:00', '2027-01-12') },
    ]);
  });

  it('ignores an occurrence that has started', async () => {
    const { store } = await launchStore({
      now: parseTime('08:00'),
      events: [WORK_SERIES],
    });

    store.actions.skipNextOccurrence('work');

    expect(getEvent(store).recurrence.date).toBe('2027-01-11');
  });
});
