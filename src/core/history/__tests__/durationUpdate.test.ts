import {
  buildEvent,
  buildRoutine,
  buildTasks,
  runEvent,
} from '../../../../dev/fixtures/builders';
import { BASE_TIME_ZONE, parseTime } from '../../../../dev/fixtures/time';
import { prependNextOccurrence } from '../../events/recurrence';
import { MONDAY_TO_FRIDAY } from '../../time/localTime';
import { buildDurationUpdate } from '../durationUpdate';

const NOW = parseTime('08:34');
const SERIES = buildEvent({
  routineId: 'morning',
  repeatWeekdays: MONDAY_TO_FRIDAY,
});
const [NEXT_OCCURRENCE, DONE_EVENT] = prependNextOccurrence(
  runEvent(SERIES, [19, 10, 5]),
  NOW,
  BASE_TIME_ZONE,
);

function buildShowerUpdate({ openEvents = [], routines = [] }) {
  return buildDurationUpdate(
    DONE_EVENT,
    { name: 'shower', durationMin: 19 },
    { openEvents, routines },
    NOW,
  );
}

describe('buildDurationUpdate', () => {
  it('updates the task in the source routine', () => {
    const { routine } = buildShowerUpdate({ routines: [buildRoutine()] });

    expect(routine.tasks.map(task => task.durationMin)).toEqual([19, 10, 5]);
  });

  it('replans the next occurrence with the new duration', () => {
    expect(
      buildShowerUpdate({ openEvents: [NEXT_OCCURRENCE] }).nextOccurrence,
    ).toMatchObject({
      startAt: parseTime('07:56', '2027-01-12'),
      tasks: [{ durationMin: 19 }, { durationMin: 10 }, { durationMin: 5 }],
    });
  });

  it.each([
    ['an unrelated routine', { routines: [buildRoutine({ id: 'other' })] }],
    ['an unrelated event', { openEvents: [buildEvent({ id: 'other' })] }],
    [
      'a next occurrence that is active',
      { openEvents: [runEvent(NEXT_OCCURRENCE)] },
    ],
    [
      'a routine that already has the duration',
      { routines: [buildRoutine({ tasks: buildTasks({ Shower: 19 }) })] },
    ],
  ])('does not update %s', (_title, state) => {
    expect(buildShowerUpdate(state)).toEqual({
      routine: null,
      nextOccurrence: null,
    });
  });
});
