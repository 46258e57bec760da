import { buildEvent, runEvent } from '../../../../dev/fixtures/builders';
import { BASE_TIME_ZONE, parseTime } from '../../../../dev/fixtures/time';
import { applyCatchUp } from '../../guidedPrep/catchUp';
import {
  finishRunningTask,
  startEvent,
  stopEvent,
} from '../../guidedPrep/transitions';
import { ALL_WEEKDAYS, MONDAY_TO_FRIDAY } from '../../time/localTime';
import {
  listFutureOccurrences,
  prependNextOccurrence,
  skipOccurrence,
} from '../recurrence';
import { markEventMissed } from '../status';

const SERIES = buildEvent({ repeatWeekdays: MONDAY_TO_FRIDAY });
const STOPPED_SERIES = stopEvent(runEvent(SERIES), parseTime('08:05'));

function listWrites(changedEvent) {
  return prependNextOccurrence(
    changedEvent,
    changedEvent.updatedAt,
    BASE_TIME_ZONE,
  );
}

function getNextOccurrence(event) {
  return listWrites(markEventMissed(event, event.arrivalAt))[0];
}

describe('prependNextOccurrence', () => {
  it('writes the next occurrence before the one that is done', () => {
    expect(listWrites(runEvent(SERIES, [15, 10, 5]))).toMatchObject([
      { status: 'planned', startAt: parseTime('08:00', '2027-01-12') },
      { status: 'done', startAt: parseTime('08:00') },
    ]);
  });

  it.each([
    ['an active occurrence', runEvent(SERIES, [15])],
    ['a done event that does not repeat', runEvent(buildEvent(), [15, 10, 5])],
  ])('adds nothing to %s', (_title, event) => {
    expect(listWrites(event)).toEqual([event]);
  });

  it.each([
    ['a weekend', MONDAY_TO_FRIDAY, '2027-01-15T09:00Z', '2027-01-18T09:00Z'],
    ['a week', [1], '2027-01-11T09:00Z', '2027-01-18T09:00Z'],
    [
      'the start of DST',
      ALL_WEEKDAYS,
      '2027-03-27T09:00Z',
      '2027-03-28T08:00Z',
    ],
    ['the end of DST', ALL_WEEKDAYS, '2027-10-30T08:00Z', '2027-10-31T09:00Z'],
  ])(
    'keeps the wall-clock time across %s',
    (_title, repeatWeekdays, arrivalText, expectedText) => {
      const event = buildEvent({
        repeatWeekdays,
        arrivalAt: Date.parse(arrivalText),
      });

      expect(getNextOccurrence(event).arrivalAt).toBe(Date.parse(expectedText));
    },
  );

  it('returns to the wall-clock time after an occurrence in a DST gap', () => {
    const event = buildEvent({
      repeatWeekdays: ALL_WEEKDAYS,
      arrivalAt: parseTime('01:30', '2027-03-27'),
    });

    expect(getNextOccurrence(getNextOccurrence(event)).arrivalAt).toBe(
      Date.parse('2027-03-29T00:30Z'),
    );
  });

  it('resets the tasks that were done, skipped or shortened', () => {
    const now = parseTime('08:30');
    const shortenedEvent = applyCatchUp(
      startEvent(SERIES, now),
      ['task-1'],
      now,
    );
    const event = finishRunningTask(shortenedEvent, 'done', parseTime('08:35'));

    expect(getNextOccurrence(event).tasks).toMatchObject([
      { state: 'pending', durationMin: 15, slotDurationMin: null },
      { state: 'pending', durationMin: 10, slotDurationMin: null },
      { state: 'pending', durationMin: 5, slotDurationMin: null },
    ]);
  });

  it('lets the occurrence after a stopped one start automatically', () => {
    expect(getNextOccurrence(STOPPED_SERIES).canAutoStart).toBe(true);
  });
});

describe('skipOccurrence', () => {
  it('moves the event on by one occurrence', () => {
    expect(
      skipOccurrence(SERIES, parseTime('07:00'), BASE_TIME_ZONE),
    ).toMatchObject({
      id: 'work',
      startAt: parseTime('08:00', '2027-01-12'),
      arrivalAt: parseTime('09:00', '2027-01-12'),
    });
  });

  it('lets the occurrence after a stopped one start automatically', () => {
    expect(
      skipOccurrence(STOPPED_SERIES, parseTime('08:06'), BASE_TIME_ZONE)
        .canAutoStart,
    ).toBe(true);
  });
});

describe('listFutureOccurrences', () => {
  it('lists the chosen weekdays of the next 14 days', () => {
    const event = buildEvent({ repeatWeekdays: [1, 2] });

    const occurrences = listFutureOccurrences(
      event,
      parseTime('07:00'),
      BASE_TIME_ZONE,
    );

    expect(occurrences.map(({ date }) => date)).toEqual([
      '2027-01-12',
      '2027-01-18',
      '2027-01-19',
      '2027-01-25',
    ]);
  });

  it('applies the weekday to the arrival when the start is on the day before', () => {
    const event = buildEvent({
      repeatWeekdays: [2],
      arrivalAt: parseTime('00:30', '2027-01-12'),
    });

    expect(
      listFutureOccurrences(event, parseTime('07:00'), BASE_TIME_ZONE),
    ).toEqual([
      {
        date: '2027-01-19',
        startAt: parseTime('23:30', '2027-01-18'),
        arrivalAt: parseTime('00:30', '2027-01-19'),
      },
    ]);
  });
});
