import { createIntlTimeZone } from '../../../../dev/fakes/createIntlTimeZone';
import {
  buildDraft,
  buildEvent,
  buildTasks,
  editEvent,
  runEvent,
} from '../../../../dev/fixtures/builders';
import { BASE_TIME_ZONE, parseTime } from '../../../../dev/fixtures/time';
import { prependNextOccurrence, skipOccurrence } from '../../events/recurrence';
import { stopEvent } from '../../guidedPrep/transitions';
import { ALL_WEEKDAYS } from '../../time/localTime';
import { applyEventDraft } from '../applyEventDraft';

const NOW = parseTime('07:00');

describe('a new event', () => {
  it('is planned, with startAt and the id of its reminder', () => {
    expect(
      applyEventDraft(buildDraft(), undefined, NOW, BASE_TIME_ZONE),
    ).toMatchObject({
      status: 'planned',
      startAt: parseTime('08:00'),
      notificationId: 'work:reminder',
    });
  });

  it('is planned even if startAt has passed', () => {
    expect(
      applyEventDraft(
        buildDraft(),
        undefined,
        parseTime('08:20'),
        BASE_TIME_ZONE,
      ).status,
    ).toBe('planned');
  });

  it('has trimmed names', () => {
    expect(
      buildEvent({ title: ' Work ', tasks: buildTasks({ ' Shower ': 15 }) }),
    ).toMatchObject({ title: 'Work', tasks: [{ name: 'Shower' }] });
  });

  it('plans no time for a trailing blank task', () => {
    expect(
      buildEvent({ tasks: buildTasks({ Shower: 15, '': 5 }) }),
    ).toMatchObject({
      startAt: parseTime('08:15'),
      tasks: [{ name: 'Shower' }],
    });
  });

  it.each([
    ['America/New_York', '2027-03-14', 210, '07:30Z', '01:30-05:00'],
    ['America/New_York', '2027-03-14', 150, '07:30Z', '01:30-05:00'],
    ['Europe/London', '2027-10-31', 90, '00:30Z', '00:30+01:00'],
  ])(
    'subtracts elapsed minutes at a DST change: %s, %s, minute %d',
    (timeZoneId, date, minuteOfDay, arrivalText, startText) => {
      const draft = buildDraft({ date, minuteOfDay });

      expect(
        applyEventDraft(draft, undefined, NOW, createIntlTimeZone(timeZoneId)),
      ).toMatchObject({
        arrivalAt: Date.parse(`${date}T${arrivalText}`),
        startAt: Date.parse(`${date}T${startText}`),
      });
    },
  );
});

describe('an edit of a planned event', () => {
  it('recomputes startAt', () => {
    expect(editEvent(buildEvent(), { commuteMin: 30 }).startAt).toBe(
      parseTime('07:50'),
    );
  });

  it('changes only updatedAt if the draft is unchanged', () => {
    const event = buildEvent({
      destinationLabel: 'Office',
      travelMode: 'walk',
      repeatWeekdays: [1],
    });

    expect(editEvent(event, {})).toEqual({ ...event, updatedAt: NOW });
  });

  it('keeps an arrival in the repeated hour of a DST overlap', () => {
    const event = buildEvent({ arrivalAt: Date.parse('2027-10-31T01:30Z') });

    expect(editEvent(event, { title: 'Shift' }).arrivalAt).toBe(
      Date.parse('2027-10-31T01:30Z'),
    );
  });

  it('keeps the instant in another time zone', () => {
    const timeZone = createIntlTimeZone('Pacific/Honolulu');

    expect(
      editEvent(buildEvent(), { title: 'Call' }, NOW, timeZone).arrivalAt,
    ).toBe(parseTime('09:00'));
  });

  it.each([
    [540, false],
    [600, true],
  ])(
    'after a stop, for an arrival at minute %d sets canAutoStart to %s',
    (minuteOfDay, expected) => {
      const event = stopEvent(runEvent(buildEvent()), parseTime('08:05'));

      expect(
        editEvent(event, { minuteOfDay }, parseTime('08:06')).canAutoStart,
      ).toBe(expected);
    },
  );
});

describe('an edit of a series', () => {
  const SERIES = buildEvent({ repeatWeekdays: ALL_WEEKDAYS });

  it('applies to later occurrences', () => {
    const event = editEvent(SERIES, { minuteOfDay: 600, commuteMin: 30 });

    expect(skipOccurrence(event, NOW, BASE_TIME_ZONE).startAt).toBe(
      parseTime('08:50', '2027-01-12'),
    );
  });

  it('moves to the next occurrence if the new time has passed today', () => {
    expect(editEvent(SERIES, { minuteOfDay: 390 }).arrivalAt).toBe(
      parseTime('06:30', '2027-01-12'),
    );
  });

  it('keeps a later occurrence in its series', () => {
    const now = parseTime('08:30');
    const [event] = prependNextOccurrence(
      runEvent(SERIES, [15, 10, 5]),
      now,
      BASE_TIME_ZONE,
    );

    expect(editEvent(event, { title: 'Office' }, now).recurrence).toMatchObject(
      { seriesId: 'work', occurrenceIndex: 1, date: '2027-01-12' },
    );
  });

  it('keeps the time of the series when the occurrence is in a DST gap', () => {
    const event = editEvent(SERIES, { date: '2027-03-28', minuteOfDay: 90 });

    expect(editEvent(event, { title: 'Shift' }).recurrence.minuteOfDay).toBe(
      90,
    );
  });

  it('ends the series if no weekday remains', () => {
    expect(editEvent(SERIES, { repeatWeekdays: [] }).recurrence).toBeNull();
  });
});

it('keeps the instant of a running occurrence that is renamed in another zone', () => {
  const event = runEvent(buildEvent({ repeatWeekdays: ALL_WEEKDAYS }));
  const timeZone = createIntlTimeZone('Europe/Paris');

  expect(
    editEvent(event, { title: 'Office' }, parseTime('08:05'), timeZone),
  ).toMatchObject({
    arrivalAt: parseTime('09:00'),
    recurrence: { minuteOfDay: 540 },
  });
});
