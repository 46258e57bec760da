import { createIntlTimeZone } from '../../../../dev/fakes/createIntlTimeZone';
import { buildEvent, runEvent } from '../../../../dev/fixtures/builders';
import { BASE_TIME_ZONE, parseTime } from '../../../../dev/fixtures/time';
import { applyCatchUp } from '../../guidedPrep/catchUp';
import {
  extendRunningTask,
  finishRunningTask,
  startEvent,
  stopEvent,
} from '../../guidedPrep/transitions';
import { MONDAY_TO_FRIDAY } from '../../time/localTime';
import { EMPTY_EVENT_COLLECTION, mergeEvents } from '../eventCollection';
import { reconcileEventStatuses } from '../reconcileEventStatuses';
import { prependNextOccurrence } from '../recurrence';

const NEW_YORK = createIntlTimeZone('America/New_York');

function listWrites(openEvents, now, options) {
  return reconcileEventStatuses(openEvents, {
    now,
    timeZone: BASE_TIME_ZONE,
    autoStartAfter: -Infinity,
    ...options,
  });
}

/** Returns the past events, then the open ones, after the app opens at now. */
function reconcileEvents(events, now, options) {
  const collection = mergeEvents(EMPTY_EVENT_COLLECTION, events);
  const { openEvents, pastEvents } = mergeEvents(
    collection,
    listWrites(collection.openEvents, now, options),
  );
  return [...pastEvents, ...openEvents];
}

describe('a planned event', () => {
  it.each([
    ['07:59:59', 'planned'],
    ['08:00:00', 'active'],
    ['08:59:59', 'active'],
    ['09:00:00', 'missed'],
  ])('at %s is %s', (nowText, status) => {
    expect(reconcileEvents([buildEvent()], parseTime(nowText))).toMatchObject([
      { status },
    ]);
  });

  it('starts its first task when the app opens', () => {
    const [event] = reconcileEvents([buildEvent()], parseTime('08:07'));

    expect(event.tasks[0].actualStartAt).toBe(parseTime('08:07'));
  });

  it('does not start if startAt is not after autoStartAfter', () => {
    expect(
      listWrites([buildEvent()], parseTime('08:01'), {
        autoStartAfter: parseTime('08:00'),
      }),
    ).toEqual([]);
  });

  it.each([
    ['07:45', 'active'],
    ['08:00', 'planned'],
    ['08:05', 'planned'],
  ])('that was stopped at %s is %s at 08:10', (stopTime, status) => {
    const event = stopEvent(
      startEvent(buildEvent(), parseTime('07:30')),
      parseTime(stopTime),
    );

    expect(reconcileEvents([event], parseTime('08:10'))).toMatchObject([
      { status },
    ]);
  });

  it('keeps its instant after a time zone change', () => {
    expect(
      listWrites([buildEvent()], parseTime('07:00'), { timeZone: NEW_YORK }),
    ).toEqual([]);
  });
});

describe('two due events', () => {
  const GYM = buildEvent({ id: 'gym', arrivalAt: parseTime('09:10') });

  it('start only the one with the earliest startAt', () => {
    expect(
      reconcileEvents([GYM, buildEvent()], parseTime('08:20')),
    ).toMatchObject([
      { id: 'work', status: 'active' },
      { id: 'gym', status: 'planned' },
    ]);
  });

  it('start neither if one is already active', () => {
    expect(
      listWrites([buildEvent(), runEvent(GYM)], parseTime('08:20')),
    ).toEqual([]);
  });
});

describe('an active event', () => {
  it('does not advance from an overrun task', () => {
    expect(listWrites([runEvent(buildEvent())], parseTime('08:45'))).toEqual(
      [],
    );
  });

  it.each([
    ['08:00', '09:59:59', 'active'],
    ['08:00', '10:00:00', 'missed'],
    ['08:55', '10:09:59', 'active'],
    ['08:55', '10:10:00', 'missed'],
  ])(
    'started at %s and abandoned until %s is %s',
    (startTime, nowText, status) => {
      const event = startEvent(buildEvent(), parseTime(startTime));

      expect(reconcileEvents([event], parseTime(nowText))).toMatchObject([
        { status },
      ]);
    },
  );

  it('keeps only the progress of its finished tasks when it is missed', () => {
    const [event] = reconcileEvents(
      [runEvent(buildEvent(), [15])],
      parseTime('10:00'),
    );

    expect(event.tasks.map(task => task.state)).toEqual([
      'done',
      'pending',
      'pending',
    ]);
  });
});

describe('an event that started automatically', () => {
  const [UNATTENDED_EVENT] = reconcileEvents(
    [buildEvent()],
    parseTime('08:00'),
  );

  it('is missed at arrivalAt if it received no tap', () => {
    expect(
      reconcileEvents([UNATTENDED_EVENT], parseTime('09:00')),
    ).toMatchObject([{ status: 'missed' }]);
  });

  it.each([
    ['Done', finishRunningTask(UNATTENDED_EVENT, 'done', parseTime('08:30'))],
    ['+2 min', extendRunningTask(UNATTENDED_EVENT, parseTime('08:30'))],
    ['Catch up', applyCatchUp(UNATTENDED_EVENT, [], parseTime('08:30'))],
  ])('stays active at arrivalAt after %s', (_actionName, event) => {
    expect(reconcileEvents([event], parseTime('09:00'))).toMatchObject([
      { status: 'active' },
    ]);
  });
});

describe('a series', () => {
  const SERIES = buildEvent({ repeatWeekdays: MONDAY_TO_FRIDAY });

  it('leaves one missed event after ten unopened days', () => {
    expect(
      reconcileEvents([SERIES], parseTime('07:00', '2027-01-21')),
    ).toMatchObject([
      { status: 'missed', arrivalAt: parseTime('09:00') },
      { status: 'planned', arrivalAt: parseTime('09:00', '2027-01-21') },
    ]);
  });

  it('starts a later occurrence that is due when the app opens', () => {
    expect(
      reconcileEvents([SERIES], parseTime('08:05', '2027-01-13')),
    ).toMatchObject([
      { status: 'missed' },
      { status: 'active', arrivalAt: parseTime('09:00', '2027-01-13') },
    ]);
  });

  it('keeps the wall-clock time of its planned occurrence in a new time zone', () => {
    expect(
      reconcileEvents([SERIES], parseTime('07:00'), { timeZone: NEW_YORK }),
    ).toMatchObject([
      {
        startAt: Date.parse('2027-01-11T13:00Z'),
        arrivalAt: Date.parse('2027-01-11T14:00Z'),
      },
    ]);
  });

  it('keeps the instant of its active occurrence in a new time zone', () => {
    expect(
      listWrites([runEvent(SERIES)], parseTime('08:05'), {
        timeZone: NEW_YORK,
      }),
    ).toEqual([]);
  });

  it('is not doubled by a kill between the two writes of the last Done', () => {
    const [nextOccurrence] = prependNextOccurrence(
      runEvent(SERIES, [15, 10, 5]),
      parseTime('08:30'),
      BASE_TIME_ZONE,
    );
    const storedEvents = [runEvent(SERIES, [15, 10]), nextOccurrence];

    expect(reconcileEvents(storedEvents, parseTime('08:31'))).toMatchObject([
      { id: 'work', status: 'active' },
    ]);
  });

  it.each([0, 1, 2])(
    'is not lost to a kill between two writes, then another after %d recovery writes',
    writeCount => {
      const now = parseTime('12:00');
      const [nextOccurrence] = listWrites([SERIES], now);
      const recoveryWrites = listWrites([SERIES, nextOccurrence], now).slice(
        0,
        writeCount,
      );

      expect(
        reconcileEvents([SERIES, nextOccurrence, ...recoveryWrites], now),
      ).toMatchObject([
        { status: 'missed', arrivalAt: parseTime('09:00') },
        { status: 'planned', arrivalAt: parseTime('09:00', '2027-01-12') },
      ]);
    },
  );
});
