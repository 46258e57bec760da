import { buildDraft, buildEvent } from '../../../../dev/fixtures/builders';
import { BASE_TIME_ZONE, parseTime } from '../../../../dev/fixtures/time';
import { applyEventDraft } from '../../drafts/applyEventDraft';
import {
  EMPTY_EVENT_COLLECTION,
  mergeEvents,
} from '../../events/eventCollection';
import { markEventMissed } from '../../events/status';
import {
  findCommuteByTitle,
  listRecentDestinations,
  sortEventsByRecency,
} from '../recentInput';

describe('sortEventsByRecency', () => {
  function saveEvent(id, nowText, storedEvent) {
    return applyEventDraft(
      buildDraft({ id }),
      storedEvent,
      parseTime(nowText),
      BASE_TIME_ZONE,
    );
  }

  function listIdsByRecency(events) {
    return sortEventsByRecency(mergeEvents(EMPTY_EVENT_COLLECTION, events)).map(
      ({ id }) => id,
    );
  }

  const FIRST_EVENT = saveEvent('first', '06:00');
  const SECOND_EVENT = saveEvent('second', '06:30');

  it('puts an edited event before one that was created later', () => {
    const editedEvent = saveEvent('first', '07:00', FIRST_EVENT);

    expect(listIdsByRecency([editedEvent, SECOND_EVENT])).toEqual([
      'first',
      'second',
    ]);
  });

  it('does not treat the end of an event as a save', () => {
    const missedEvent = markEventMissed(FIRST_EVENT, parseTime('09:00'));

    expect(listIdsByRecency([missedEvent, SECOND_EVENT])).toEqual([
      'second',
      'first',
    ]);
  });
});

describe('findCommuteByTitle', () => {
  const EVENTS = [
    buildEvent({ title: 'Gym', commuteMin: 5 }),
    buildEvent({
      commuteMin: 35,
      destinationLabel: 'Office',
      travelMode: 'cycle',
    }),
    buildEvent({ commuteMin: 20 }),
  ];

  it('returns the commute of the latest event with the title', () => {
    expect(findCommuteByTitle(EVENTS, ' work ')).toEqual({
      commuteMin: 35,
      destinationLabel: 'Office',
      travelMode: 'cycle',
    });
  });

  it.each(['', 'Wor', 'Workshop'])(
    'returns undefined for the title %j',
    title => {
      expect(findCommuteByTitle(EVENTS, title)).toBeUndefined();
    },
  );
});

describe('listRecentDestinations', () => {
  it('lists a destination once, ignoring case, with its latest minutes', () => {
    const events = [
      buildEvent({ destinationLabel: 'Office', commuteMin: 35 }),
      buildEvent({ destinationLabel: 'office', commuteMin: 20 }),
    ];

    expect(listRecentDestinations(events)).toMatchObject([
      { destinationLabel: 'Office', commuteMin: 35 },
    ]);
  });

  it('lists the latest five labels', () => {
    const events = [null, 'A', 'B', 'C', 'D', 'E', 'F'].map(destinationLabel =>
      buildEvent({ destinationLabel }),
    );

    expect(
      listRecentDestinations(events).map(entry => entry.destinationLabel),
    ).toEqual(['A', 'B', 'C', 'D', 'E']);
  });
});
