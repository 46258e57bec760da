import {
  buildEvent,
  buildPlannedEvents,
  runEvent,
} from '../../../../dev/fixtures/builders';
import { BASE_TIME_ZONE, parseTime } from '../../../../dev/fixtures/time';
import { buildWidgetContent } from '../buildWidgetContent';

const GYM = buildEvent({
  id: 'gym',
  title: 'Gym',
  arrivalAt: parseTime('18:00'),
});
const WEEKLY_SERIES = buildEvent({ repeatWeekdays: [1] });

function listEntries(openEvents, nowText = '07:00') {
  return buildWidgetContent(openEvents, parseTime(nowText), BASE_TIME_ZONE)
    .entries;
}

describe('buildWidgetContent', () => {
  it('describes a planned event by its id, title and times', () => {
    expect(listEntries([buildEvent()])).toEqual([
      {
        eventId: 'work',
        title: 'Work',
        startAt: parseTime('08:00'),
        leaveAt: parseTime('08:40'),
        arrivalAt: parseTime('09:00'),
      },
    ]);
  });

  it.each([
    ['08:59', ['Work', 'Gym']],
    ['09:00', ['Gym']],
    ['17:59', ['Gym']],
    ['18:00', []],
  ])('at %s lists %j', (nowText, expectedTitles) => {
    const entries = listEntries([buildEvent(), GYM], nowText);

    expect(entries.map(({ title }) => title)).toEqual(expectedTitles);
  });

  it('gives an occurrence of a series the UTC offset at its arrival', () => {
    const event = buildEvent({
      repeatWeekdays: [1],
      arrivalAt: parseTime('09:00', '2027-07-05'),
    });

    expect(listEntries([event])[0].utcOffsetMin).toBe(60);
  });

  it('keeps the earliest 14 entries', () => {
    const entries = listEntries(buildPlannedEvents(15));

    expect(entries).toHaveLength(14);
    expect(entries[13].title).toBe('Class 14');
  });

  it('sorts future occurrences among the other events', () => {
    expect(listEntries([WEEKLY_SERIES, GYM]).map(({ title }) => title)).toEqual(
      ['Work', 'Gym', 'Work', 'Work'],
    );
  });

  it('omits an active occurrence but not the rest of its series', () => {
    const entries = listEntries([runEvent(WEEKLY_SERIES)], '08:05');

    expect(entries.map(({ startAt }) => startAt)).toEqual([
      parseTime('08:00', '2027-01-18'),
      parseTime('08:00', '2027-01-25'),
    ]);
  });
});
