import { buildEvent } from '../../../../dev/fixtures/builders';
import { BASE_TIME_ZONE, parseTime } from '../../../../dev/fixtures/time';
import { MONDAY_TO_FRIDAY } from '../../time/localTime';
import { findOverlappingEvent } from '../findOverlappingEvent';

const OPEN_EVENTS = [buildEvent({ repeatWeekdays: MONDAY_TO_FRIDAY })];

it.each([
  ['08:00', '2027-01-11', undefined],
  ['08:01', '2027-01-11', 'work'],
  ['09:59', '2027-01-11', 'work'],
  ['10:00', '2027-01-11', undefined],
  ['09:30', '2027-02-17', 'work'],
  ['09:30', '2027-02-20', undefined],
])(
  'for a one-hour plan that arrives at %s on %s finds %s',
  (timeText, date, expectedId) => {
    const plan = buildEvent({
      id: 'gym',
      arrivalAt: parseTime(timeText, date),
    });

    expect(findOverlappingEvent(OPEN_EVENTS, plan, BASE_TIME_ZONE)?.id).toBe(
      expectedId,
    );
  },
);

it('ignores the stored version of the same event', () => {
  expect(
    findOverlappingEvent(OPEN_EVENTS, buildEvent(), BASE_TIME_ZONE),
  ).toBeUndefined();
});
