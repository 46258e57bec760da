import {
  buildCalendarItem,
  buildEvent,
} from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import {
  flushPromises,
  launchStore,
} from '../../../../dev/testing/launchStore';
import {
  getEvent,
  getPendingTimesById,
} from '../../../../dev/testing/storeQueries';
import { findCalendarChanges } from '../../../core/calendar/changes';

const FLIGHT_ITEM = buildCalendarItem({
  id: 'flight-item',
  startAt: parseTime('19:00'),
});
const DELAYED_FLIGHT_ITEM = { ...FLIGHT_ITEM, startAt: parseTime('20:30') };
const FLIGHT_EVENT = buildEvent({
  id: 'flight',
  arrivalAt: parseTime('16:00'),
  source: 'calendar',
  calendarId: 'personal',
  calendarEventId: 'flight-item',
  calendarStartAt: parseTime('19:00'),
});

function launchWithImport() {
  return launchStore({ events: [FLIGHT_EVENT], calendarItems: [FLIGHT_ITEM] });
}

async function reopenWithItems(items) {
  const app = await launchWithImport();
  app.services.calendarReader.itemsByCalendarId.personal = items;
  app.services.device.reopenApp();
  await flushPromises();
  return app;
}

function getChanges(store) {
  const { openEvents, calendar } = store.getState();
  return findCalendarChanges(openEvents, 'personal', calendar.items);
}

describe('enableCalendarSync', () => {
  it('selects and reads the first calendar', async () => {
    const { store } = await launchStore({ isPro: true });

    await store.actions.enableCalendarSync();

    expect(store.getState()).toMatchObject({
      settings: { calendarSync: true, calendarId: 'personal' },
      calendar: { status: 'ready' },
    });
  });

  it('leaves sync off if permission is denied', async () => {
    const { store, services } = await launchStore({ isPro: true });
    services.calendarReader.grantsPermission = false;

    await store.actions.enableCalendarSync();

    expect(store.getState()).toMatchObject({
      settings: { calendarSync: false },
      calendar: { status: 'permissionDenied' },
    });
  });
});

describe('refreshCalendar', () => {
  it('imports nothing automatically', async () => {
    const { store } = await launchStore({ calendarItems: [FLIGHT_ITEM] });

    expect(store.getState()).toMatchObject({
      calendar: { items: [{ id: 'flight-item' }] },
      openEvents: [],
    });
  });

  it('turns sync off if permission was revoked', async () => {
    const { store, services } = await launchWithImport();
    services.calendarReader.grantsPermission = false;

    await store.actions.refreshCalendar();

    expect(store.getState().settings.calendarSync).toBe(false);
  });

  it.each(['fail', 'hang'])(
    'reports a failure, not an empty calendar, if reads %s',
    async mode => {
      const { store, services } = await launchWithImport();
      services.calendarReader.gate.setMode(mode);

      store.actions.refreshCalendar();
      await jest.advanceTimersByTimeAsync(15_000);

      expect(store.getState().calendar.status).toBe('failed');
    },
  );

  it('reports a calendar that was removed from the phone', async () => {
    const { store, services } = await launchWithImport();
    services.calendarReader.calendars.shift();

    await store.actions.refreshCalendar();

    expect(store.getState().calendar.status).toBe('calendarMissing');
  });

  it('discards a read that completes after sync was turned off', async () => {
    const { store } = await launchWithImport();

    const refresh = store.actions.refreshCalendar();
    store.actions.disableCalendarSync();
    await refresh;

    expect(store.getState().calendar.status).toBe('off');
  });

  it('reads nothing during a Pro lapse', async () => {
    const { store, services } = await launchWithImport();
    const getItems = jest.spyOn(services.calendarReader, 'getItems');
    services.billing.setPro(false);
    await flushPromises();

    await store.actions.refreshCalendar();

    expect(getItems).not.toHaveBeenCalled();
  });
});

describe('an import whose item moved from 19:00 to 20:30', () => {
  it.each(['acceptCalendarMove', 'dismissCalendarChange'])(
    'keeps running if %s is called after it started',
    async actionName => {
      const { store } = await reopenWithItems([DELAYED_FLIGHT_ITEM]);
      const [change] = getChanges(store);
      store.actions.startRun('flight');

      store.actions[actionName](change);

      expect(getEvent(store, 'flight').status).toBe('active');
    },
  );
});

describe('an import whose item is gone', () => {
  it('is reported on foreground', async () => {
    const { store } = await reopenWithItems([]);

    expect(getChanges(store)).toMatchObject([{ kind: 'removed' }]);
  });

  it('keeps its reminders after the notice is dismissed', async () => {
    const { store, services } = await reopenWithItems([]);

    store.actions.dismissCalendarChange(getChanges(store)[0]);
    await flushPromises();

    expect(getPendingTimesById(services)).toEqual({
      'flight:reminder': '14:55',
      'flight:start': '15:00',
      'flight:leave': '15:40',
    });
  });
});
