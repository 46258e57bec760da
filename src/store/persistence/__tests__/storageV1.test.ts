import storageV1 from '../../../../dev/fixtures/storageV1.json';
import { parseTime } from '../../../../dev/fixtures/time';
import { launchStore } from '../../../../dev/testing/launchStore';
import {
  getEvent,
  getStatusesById,
  readStoredRecord,
} from '../../../../dev/testing/storeQueries';
import { getRunningTask } from '../../../core/events/tasks';

// The fixture is data that released versions have written, so it never changes.
function launchWithFixture() {
  return launchStore({
    now: parseTime('08:30'),
    configureServices({ billing, storage }) {
      billing.gate.setMode('fail');
      for (const [key, record] of Object.entries(storageV1)) {
        storage.items.set(key, JSON.stringify(record));
      }
    },
  });
}

describe('stored data of schema version 1', () => {
  it('has no unreadable record', async () => {
    const { store } = await launchWithFixture();

    expect(store.getState()).toMatchObject({
      loadStatus: 'ready',
      unreadableKeys: [],
    });
  });

  it('opens every event except the cancelled one', async () => {
    const { store } = await launchWithFixture();

    expect(getStatusesById(store)).toEqual({
      work: 'active',
      'school-1': 'planned',
      flight: 'planned',
      dentist: 'missed',
      school: 'done',
    });
  });

  it.each(['work', 'school', 'school-1', 'flight', 'dentist'])(
    'keeps every field of the event "%s"',
    async eventId => {
      const { store, services } = await launchWithFixture();

      expect(getEvent(store, eventId)).toMatchObject(
        readStoredRecord(services, `event:${eventId}`),
      );
    },
  );

  it('keeps every field of the routine, the settings and the entitlement', async () => {
    const { store, services } = await launchWithFixture();

    expect(store.getState()).toMatchObject({
      routines: [readStoredRecord(services, 'routine:morning')],
      settings: {
        defaultBufferMin: 15,
        calendarSync: true,
        calendarId: 'personal',
        widgetEventId: 'school-1',
        acknowledgedUnreadableCount: 0,
      },
      entitlement: {
        isPro: true,
        expiresAt: parseTime('19:30', '2027-02-07'),
        lastCheckedAt: parseTime('07:29'),
      },
    });
  });

  it('is not rewritten by opening it', async () => {
    const { services } = await launchWithFixture();

    const records = [...services.storage.items].map(([key, json]) => [
      key,
      JSON.parse(json),
    ]);

    expect(Object.fromEntries(records)).toEqual({
      ...storageV1,
      'event:gym': undefined,
    });
  });

  it('resumes the active run in its shortened slot', async () => {
    const { store } = await launchWithFixture();

    expect(getRunningTask(getEvent(store))).toMatchObject({
      name: 'Get dressed',
      slotEndAt: parseTime('08:36'),
    });
  });

  it('continues the series', async () => {
    const { store, services } = await launchWithFixture();

    services.clock.setCurrentTime(parseTime('08:30', '2027-01-12'));

    expect(getEvent(store, 'school-2').arrivalAt).toBe(
      parseTime('08:30', '2027-01-15'),
    );
  });
});
