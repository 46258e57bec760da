import {
  buildDraft,
  buildEvent,
  buildPlannedEvents,
  runEvent,
} from '../../../../dev/fixtures/builders';
import { WORK_SERIES } from '../../../../dev/fixtures/samples';
import { createSeededServices } from '../../../../dev/fixtures/seedServices';
import { BASE_TIME_ZONE, parseTime } from '../../../../dev/fixtures/time';
import { launchProcess } from '../../../../dev/testing/launchProcess';
import {
  flushPromises,
  launchStore,
  relaunchStore,
} from '../../../../dev/testing/launchStore';
import { getPendingTimesById } from '../../../../dev/testing/storeQueries';
import { createDraftForEditing } from '../../../core/drafts/createEventDraft';

const PLANNED_TIMES = {
  'work:reminder': '07:55',
  'work:start': '08:00',
  'work:leave': '08:40',
};

describe('the pending notifications', () => {
  it('of a saved event are its reminder, start and leave', async () => {
    const { store, services } = await launchStore();

    await store.actions.saveEvent(buildDraft());
    await flushPromises();

    expect(getPendingTimesById(services)).toEqual(PLANNED_TIMES);
  });

  it('of an active event are its task end, task deadline and leave', async () => {
    const { services } = await launchStore({ events: [buildEvent()] });

    services.clock.setCurrentTime(parseTime('08:00'));
    await flushPromises();

    expect(getPendingTimesById(services)).toEqual({
      'work:taskEnd': '08:15',
      'work:taskDeadline': '08:25',
      'work:leave': '08:40',
    });
  });

  it('of a done event are its leave alone', async () => {
    const { services } = await launchStore({
      now: parseTime('08:30'),
      events: [runEvent(buildEvent(), [15, 10, 5])],
    });

    expect(getPendingTimesById(services)).toEqual({ 'work:leave': '08:40' });
  });

  it('are cancelled by "I\'m leaving"', async () => {
    const { store, services } = await launchStore({
      now: parseTime('08:30'),
      events: [runEvent(buildEvent(), [15, 10, 5])],
    });

    store.actions.confirmDeparture('work');
    await flushPromises();

    expect(getPendingTimesById(services)).toEqual({});
  });

  it('keep one that is due but not yet delivered', async () => {
    const { store, services } = await launchStore({
      now: parseTime('07:54:59'),
      events: [buildEvent()],
    });

    jest.setSystemTime(Date.now() + 1000);
    await store.synchronizeDevice();

    expect(getPendingTimesById(services)).toEqual(PLANNED_TIMES);
  });
});

describe('one edit among 30 planned events', () => {
  it('makes notifier calls only for the notification that changed', async () => {
    const events = buildPlannedEvents(30);
    const { store, services } = await launchStore({ events, isPro: true });
    const schedule = jest.spyOn(services.notifier, 'schedule');
    const cancel = jest.spyOn(services.notifier, 'cancel');

    await store.actions.saveEvent({
      ...createDraftForEditing(events[3], BASE_TIME_ZONE),
      reminderLeadMin: 10,
    });
    await flushPromises();

    expect(schedule.mock.calls.map(([id]) => id)).toEqual([
      'planned-3:reminder',
    ]);
    expect(cancel).not.toHaveBeenCalled();
  });

  it('never has more than 48 notifications pending', async () => {
    const { store, services } = await launchStore({
      events: buildPlannedEvents(30),
      isPro: true,
    });
    const { notifier } = services;
    const schedule = notifier.schedule.bind(notifier);
    const pendingCounts = [];
    notifier.schedule = (...args) =>
      schedule(...args).finally(() =>
        pendingCounts.push(notifier.getPendingNotifications().length),
      );

    await store.actions.saveEvent(buildDraft({ id: 'planned-29' }));
    await flushPromises();

    expect(Math.max(...pendingCounts)).toBe(48);
  });
});

describe('a launch', () => {
  it('schedules pending ids again, because a force stop removes their alarms', async () => {
    const app = await launchStore({ events: [buildEvent()] });
    const schedule = jest.spyOn(app.services.notifier, 'schedule');

    await relaunchStore(app);

    expect(schedule).toHaveBeenCalledTimes(3);
  });

  it('cancels a notification whose event no longer exists', async () => {
    const app = await launchStore({ events: [buildEvent()] });
    await app.services.notifier.schedule(
      'gym:start',
      parseTime('17:00'),
      'Gym',
      '',
    );

    await relaunchStore(app);

    expect(getPendingTimesById(app.services)).toEqual(PLANNED_TIMES);
  });
});

describe('a return to the foreground', () => {
  async function reopenAfterChange(events, applyChange) {
    const { services } = await launchProcess(createSeededServices({ events }));
    services.device.setForeground(false);
    await flushPromises();
    applyChange(services);
    services.device.setForeground(true);
    await flushPromises();
    return services;
  }

  it('schedules nothing if nothing changed', async () => {
    const services = await reopenAfterChange([WORK_SERIES], ({ notifier }) =>
      jest.spyOn(notifier, 'schedule'),
    );

    expect(services.notifier.schedule).not.toHaveBeenCalled();
  });

  it('rewrites the text for a 12-hour clock', async () => {
    const { notifier } = await reopenAfterChange(
      [buildEvent()],
      ({ device }) => {
        device.is24HourClock = false;
      },
    );

    expect(notifier.getPendingNotifications()[0].body).toMatch(
      /Leave by 8:40\sAM/,
    );
  });

  it('keeps the instant of a single event and states it in the new time zone', async () => {
    const { notifier } = await reopenAfterChange([buildEvent()], ({ clock }) =>
      clock.setTimeZone('America/New_York'),
    );

    expect(notifier.getPendingNotifications()[0]).toMatchObject({
      fireAt: Date.parse('2027-01-11T07:55Z'),
      body: 'First up: Shower. Leave by 03:40.',
    });
  });

  it('keeps the wall-clock time of a series in the new time zone', async () => {
    const services = await reopenAfterChange([WORK_SERIES], ({ clock }) =>
      clock.setTimeZone('America/New_York'),
    );

    expect(getPendingTimesById(services)).toMatchObject({
      'work:reminder': '12:55',
      'work:reminder:2027-01-12': '12:55',
    });
  });

  it('restores a reminder that fired while the clock was set ahead', async () => {
    const services = await reopenAfterChange([buildEvent()], ({ clock }) => {
      clock.setCurrentTime(parseTime('07:56'));
      clock.setCurrentTime(parseTime('07:20'));
    });

    expect(getPendingTimesById(services)).toEqual(PLANNED_TIMES);
  });

  it('schedules everything again when exact-alarm access has changed', async () => {
    const services = await reopenAfterChange([buildEvent()], ({ notifier }) => {
      notifier.hasExactAlarms = false;
      jest.spyOn(notifier, 'schedule');
    });

    expect(services.notifier.schedule).toHaveBeenCalledTimes(3);
  });
});
