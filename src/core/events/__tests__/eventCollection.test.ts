import {
  buildEvent,
  buildShowerHistory,
  runEvent,
} from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import { EMPTY_EVENT_COLLECTION, mergeEvents } from '../eventCollection';
import { setEventStatus } from '../status';

const COLLECTION = { openEvents: [buildEvent()], pastEvents: [] };

describe('mergeEvents', () => {
  it('sorts open events by startAt, not by arrivalAt', () => {
    const flight = buildEvent({
      id: 'flight',
      arrivalAt: parseTime('10:00'),
      commuteMin: 120,
    });

    expect(mergeEvents(COLLECTION, [flight]).openEvents).toMatchObject([
      { id: 'flight' },
      { id: 'work' },
    ]);
  });

  it.each(['done', 'missed'])('moves a %s event to the past events', status => {
    const event = setEventStatus(buildEvent(), status, parseTime('09:00'));

    expect(mergeEvents(COLLECTION, [event])).toEqual({
      openEvents: [],
      pastEvents: [event],
    });
  });

  it('removes a cancelled event', () => {
    const event = setEventStatus(buildEvent(), 'cancelled', parseTime('07:00'));

    expect(mergeEvents(COLLECTION, [event])).toEqual({
      openEvents: [],
      pastEvents: [],
    });
  });

  it('keeps the latest 200 past events, latest first', () => {
    const history = buildShowerHistory(Array(201).fill(15));

    const { pastEvents } = mergeEvents(
      EMPTY_EVENT_COLLECTION,
      [...history].reverse(),
    );

    expect(pastEvents).toEqual(history.slice(0, 200));
  });

  it('keeps the identity of a list that did not change', () => {
    expect(mergeEvents(COLLECTION, [runEvent(buildEvent())]).pastEvents).toBe(
      COLLECTION.pastEvents,
    );
  });
});
