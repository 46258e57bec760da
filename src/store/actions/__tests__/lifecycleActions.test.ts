import {
  buildDraft,
  buildEvent,
  runEvent,
} from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import {
  flushPromises,
  launchStore,
} from '../../../../dev/testing/launchStore';
import {
  getEvent,
  getStatusesById,
} from '../../../../dev/testing/storeQueries';

const SCHOOL_EVENT = buildEvent({
  id: 'school',
  arrivalAt: parseTime('08:50'),
});

describe('launching the app', () => {
  it.each([
    ['07:59:59', 'planned'],
    ['08:00', 'active'],
    ['08:59:59', 'active'],
    ['09:00', 'missed'],
  ])('at %s leaves the event %s', async (timeText, expectedStatus) => {
    const { store } = await launchStore({
      now: parseTime(timeText),
      events: [buildEvent()],
    });

    expect(getEvent(store).status).toBe(expectedStatus);
  });

  it('gives the first task its whole duration from the launch', async () => {
    const { store } = await launchStore({
      now: parseTime('08:07'),
      events: [buildEvent()],
    });

    expect(getEvent(store).tasks[0].slotEndAt).toBe(parseTime('08:22'));
  });

  it('opens the event that it starts', async () => {
    const { store } = await launchStore({
      now: parseTime('08:07'),
      events: [buildEvent()],
    });

    expect(store.getState().navigationRequest).toEqual({
      eventId: 'work',
      cause: 'open',
    });
  });

  it('starts only the earliest of two due events', async () => {
    const { store } = await launchStore({
      now: parseTime('08:07'),
      events: [buildEvent(), SCHOOL_EVENT],
    });

    expect(getStatusesById(store)).toEqual({
      school: 'active',
      work: 'planned',
    });
  });

  it('in the background starts nothing', async () => {
    const { store } = await launchStore({
      now: parseTime('08:07'),
      events: [buildEvent()],
      configureServices: ({ device }) => device.setForeground(false),
    });

    expect(getEvent(store).status).toBe('planned');
  });
});

describe('when startAt passes', () => {
  it('in the foreground, the event starts with the cause "startTime"', async () => {
    const { store } = await launchStore({
      now: parseTime('07:59:59'),
      events: [buildEvent()],
    });

    await jest.advanceTimersByTimeAsync(1000);

    expect(store.getState().navigationRequest).toEqual({
      eventId: 'work',
      cause: 'startTime',
    });
  });

  it('in the foreground, the event starts even if a synchronisation precedes the tick', async () => {
    const { store } = await launchStore({
      now: parseTime('07:59:59'),
      events: [buildEvent()],
    });

    jest.setSystemTime(Date.now() + 1000);
    await store.synchronizeDevice();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getEvent(store).status).toBe('active');
  });

  it('in the background, the event stays planned', async () => {
    const { store, services } = await launchStore({ events: [buildEvent()] });

    services.device.setForeground(false);
    services.clock.setCurrentTime(parseTime('08:00'));

    expect(getEvent(store).status).toBe('planned');
  });

  it('in the background, the event starts on return', async () => {
    const { store, services } = await launchStore({ events: [buildEvent()] });
    services.device.setForeground(false);
    services.clock.setCurrentTime(parseTime('08:00'));

    services.device.setForeground(true);

    expect(getEvent(store).status).toBe('active');
  });
});

describe('an event that is saved after its startAt', () => {
  async function saveLateEvent(configureServices) {
    const app = await launchStore({
      now: parseTime('08:10'),
      configureServices,
    });
    await app.store.actions.saveEvent(buildDraft());
    await flushPromises();
    return app;
  }

  it('waits for Start now', async () => {
    const { store } = await saveLateEvent();

    await jest.advanceTimersByTimeAsync(61_000);

    expect(getEvent(store).status).toBe('planned');
  });

  it('is not started by the return from the notification permission dialog', async () => {
    const { store, services } = await saveLateEvent(({ notifier }) =>
      notifier.permissionGate.setMode('hang'),
    );

    services.device.setForeground(false);
    services.notifier.permissionGate.setMode('succeed');
    await flushPromises();
    services.device.setForeground(true);

    expect(getEvent(store).status).toBe('planned');
  });

  it.each(['requestLocationPermission', 'enableCalendarSync', 'purchasePro'])(
    'is not started by the return from the dialog of %s',
    async actionName => {
      const { store, services } = await saveLateEvent();

      const request = store.actions[actionName]();
      services.device.setForeground(false);
      await request;
      services.device.setForeground(true);

      expect(getEvent(store).status).toBe('planned');
    },
  );

  it('is started by a later return, although a purchase has never settled', async () => {
    const { store, services } = await saveLateEvent(({ billing }) =>
      billing.gate.setMode('hang'),
    );
    store.actions.purchasePro();
    services.device.reopenApp();

    services.device.reopenApp();

    expect(getEvent(store).status).toBe('active');
  });
});

describe('an abandoned run', () => {
  it.each([
    ['09:59', 'active'],
    ['10:00', 'missed'],
  ])(
    'that the user started is, at %s, %s',
    async (timeText, expectedStatus) => {
      const { store } = await launchStore({
        now: parseTime(timeText),
        events: [runEvent(buildEvent())],
      });

      expect(getEvent(store).status).toBe(expectedStatus);
    },
  );

  it('that started automatically is missed at arrivalAt', async () => {
    const { store, services } = await launchStore({
      now: parseTime('08:00'),
      events: [buildEvent()],
    });

    services.clock.setCurrentTime(parseTime('09:00'));

    expect(getEvent(store).status).toBe('missed');
  });
});
