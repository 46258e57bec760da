import { buildDraft, buildEvent } from '../../../../dev/fixtures/builders';
import { BASE_TIME_ZONE, parseTime } from '../../../../dev/fixtures/time';
import { skipOccurrence } from '../../events/recurrence';
import { createDraftForEditing } from '../createEventDraft';
import { resolveDraftArrival, setSeriesWeekdays } from '../eventDraft';

const NOW = parseTime('07:00');

function resolveDate(draft, now = NOW) {
  return resolveDraftArrival(draft, now, BASE_TIME_ZONE).date;
}

describe('resolveDraftArrival', () => {
  it.each([
    [421, '2027-01-11'],
    [420, '2027-01-12'],
  ])(
    'with no date, at 07:00 resolves minute %d to %s',
    (minuteOfDay, expectedDate) => {
      expect(resolveDate(buildDraft({ date: null, minuteOfDay }))).toBe(
        expectedDate,
      );
    },
  );

  it('adds a calendar day, not 24 hours, across a DST change', () => {
    const now = parseTime('10:00', '2027-03-27');

    expect(
      resolveDraftArrival(buildDraft({ date: null }), now, BASE_TIME_ZONE)
        .arrivalAt,
    ).toBe(Date.parse('2027-03-28T08:00Z'));
  });

  it('keeps a picked date whose time has passed', () => {
    expect(resolveDate(buildDraft(), parseTime('10:00'))).toBe('2027-01-11');
  });

  it('moves a series to its first weekday from the picked date', () => {
    expect(
      resolveDate(buildDraft({ date: '2027-01-14', repeatWeekdays: [3] })),
    ).toBe('2027-01-20');
  });

  it('keeps the date of an active occurrence after its arrival time', () => {
    const draft = buildDraft({ repeatWeekdays: [1, 2], isActive: true });

    expect(resolveDate(draft, parseTime('09:10'))).toBe('2027-01-11');
  });
});

describe('setSeriesWeekdays', () => {
  function resolveEditedDate(event, weekdays) {
    const draft = createDraftForEditing(event, BASE_TIME_ZONE);
    return resolveDate(setSeriesWeekdays(draft, weekdays, NOW, BASE_TIME_ZONE));
  }

  it.each([
    [[1, 3], '2027-01-11'],
    [[2], '2027-01-12'],
    [[3, 5], '2027-01-13'],
    [[5], '2027-01-15'],
    [[], '2027-01-13'],
  ])(
    'on Monday plans a Wednesday series that changes to %j for %s',
    (weekdays, expectedDate) => {
      expect(
        resolveEditedDate(buildEvent({ repeatWeekdays: [3] }), weekdays),
      ).toBe(expectedDate);
    },
  );

  it('does not restore a skipped occurrence when another weekday is added', () => {
    const event = skipOccurrence(
      buildEvent({ repeatWeekdays: [1, 2] }),
      NOW,
      BASE_TIME_ZONE,
    );

    expect(resolveEditedDate(event, [1, 2, 5])).toBe('2027-01-12');
  });
});
