import {
  buildDraft,
  buildEvent,
  buildPlannedEvents,
  runEvent,
} from '../../../../dev/fixtures/builders';
import { BASE_TIME_ZONE, parseTime } from '../../../../dev/fixtures/time';
import {
  EMPTY_EVENT_COLLECTION,
  mergeEvents,
} from '../../events/eventCollection';
import { prependNextOccurrence } from '../../events/recurrence';
import { setEventStatus } from '../../events/status';
import { ALL_WEEKDAYS } from '../../time/localTime';
import { exceedsEventCap } from '../eventCap';

const NEW_DRAFT = buildDraft({ id: 'new' });
const SERIES = buildEvent({ repeatWeekdays: ALL_WEEKDAYS });

function buildCollection(plannedCount, otherEvents = []) {
  return mergeEvents(EMPTY_EVENT_COLLECTION, [
    ...buildPlannedEvents(plannedCount),
    ...otherEvents,
  ]);
}

describe('exceedsEventCap', () => {
  it.each([
    [2, false],
    [3, true],
    [5, true],
  ])(
    'for a new event beside %d planned ones returns %s',
    (plannedCount, expected) => {
      expect(exceedsEventCap(buildCollection(plannedCount), NEW_DRAFT)).toBe(
        expected,
      );
    },
  );

  it.each([
    ['active', true],
    ['done', false],
    ['missed', false],
    ['cancelled', false],
  ])('when the third event is %s returns %s', (status, expected) => {
    const event = setEventStatus(buildEvent(), status, parseTime('08:00'));

    expect(exceedsEventCap(buildCollection(2, [event]), NEW_DRAFT)).toBe(
      expected,
    );
  });

  it('counts a series once', () => {
    expect(exceedsEventCap(buildCollection(1, [SERIES]), NEW_DRAFT)).toBe(
      false,
    );
  });

  it('allows an edit above the cap', () => {
    expect(
      exceedsEventCap(buildCollection(4, [buildEvent()]), buildDraft()),
    ).toBe(false);
  });

  it('blocks a save that would reopen an event that ended during the edit', () => {
    const collection = buildCollection(3, [
      runEvent(buildEvent(), [15, 10, 5]),
    ]);

    expect(exceedsEventCap(collection, buildDraft())).toBe(true);
  });

  it('allows the edit of a series whose occurrence ended during the edit', () => {
    const occurrences = prependNextOccurrence(
      runEvent(SERIES, [15, 10, 5]),
      parseTime('08:30'),
      BASE_TIME_ZONE,
    );
    const draft = buildDraft({ repeatWeekdays: ALL_WEEKDAYS });

    expect(exceedsEventCap(buildCollection(2, occurrences), draft)).toBe(false);
  });
});
