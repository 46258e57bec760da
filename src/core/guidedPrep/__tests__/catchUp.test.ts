import fc from 'fast-check';
import { buildEvent, runEvent } from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import { buildTaskSlots } from '../../events/schedule';
import { getRunningTask, isTaskFinished } from '../../events/tasks';
import { MINUTE_MS, SECOND_MS } from '../../time/units';
import { applyCatchUp, getRemainingSlotMin } from '../catchUp';
import { projectRun } from '../projection';
import {
  extendRunningTask,
  finishRunningTask,
  startEvent,
} from '../transitions';

function startAndCatchUp(now, skippedTaskIds = []) {
  return applyCatchUp(startEvent(buildEvent(), now), skippedTaskIds, now);
}

describe('applyCatchUp', () => {
  it.each([
    ['shortens the slots in proportion', '08:16', [12, 8, 4]],
    ['takes an odd minute off the longest task', '08:17', [11, 8, 4]],
    ['rounds the lateness up to a minute', '08:10:01', [14, 10, 5]],
    ['shortens every slot to 1 minute at the limit', '08:37', [1, 1, 1]],
    ['shortens nothing if the tasks cannot fit', '08:37:01', [15, 10, 5]],
    ['shortens nothing if the run is on time', '08:10', [15, 10, 5]],
  ])('%s (start at %s)', (_title, nowText, expectedDurationsMin) => {
    const now = parseTime(nowText);

    const { tasks } = startAndCatchUp(now);

    expect(tasks.map(task => getRemainingSlotMin(task, now))).toEqual(
      expectedDurationsMin,
    );
  });

  it('stores slotDurationMin and leaves durationMin unchanged', () => {
    expect(startAndCatchUp(parseTime('08:16')).tasks).toMatchObject([
      { durationMin: 15, slotDurationMin: 12 },
      { durationMin: 10, slotDurationMin: 8 },
      { durationMin: 5, slotDurationMin: 4 },
    ]);
  });

  it('takes nothing from an overrun task', () => {
    const event = runEvent(buildEvent(), [15]);

    const { tasks } = applyCatchUp(event, [], parseTime('08:36:10'));

    expect(tasks.map(task => task.slotDurationMin)).toEqual([null, null, 3]);
  });

  it('shortens already shortened slots again', () => {
    const event = startAndCatchUp(parseTime('08:16'));

    const { tasks } = applyCatchUp(event, [], parseTime('08:31'));

    expect(tasks.map(task => task.slotDurationMin)).toEqual([12, 6, 3]);
  });

  it('fits the other tasks once one is skipped', () => {
    expect(startAndCatchUp(parseTime('08:38'), ['task-1']).tasks).toMatchObject(
      [{ slotDurationMin: 1 }, { state: 'skipped' }, { slotDurationMin: 1 }],
    );
  });

  it('continues with the shortened slot that follows a skipped task', () => {
    const event = startAndCatchUp(parseTime('08:38'), ['task-1']);

    const nextTask = getRunningTask(
      finishRunningTask(event, 'done', parseTime('08:39')),
    );

    expect(nextTask).toMatchObject({
      name: 'Pack bag',
      slotEndAt: parseTime('08:40'),
    });
  });

  it('never skips the running task', () => {
    const event = startAndCatchUp(parseTime('08:38'), ['task-0']);

    expect(getRunningTask(event).name).toBe('Shower');
  });
});

describe('applyCatchUp on any run', () => {
  const LEAVE_AT = parseTime('08:40');
  const ACTIONS = {
    wait: event => event,
    extend: extendRunningTask,
    finish: (event, now) => finishRunningTask(event, 'done', now),
    catchUp: (event, now) => applyCatchUp(event, [], now),
  };

  function simulateRun({ durationsMin, secondsBeforeLeave, steps }) {
    const tasks = durationsMin.map((durationMin, index) => ({
      id: `task-${index}`,
      name: `Task ${index}`,
      durationMin,
    }));
    let now = LEAVE_AT - secondsBeforeLeave * SECOND_MS;
    let event = startEvent(buildEvent({ tasks }), now);
    for (const { elapsedSeconds, actionName } of steps) {
      if (event.status === 'active') {
        now += elapsedSeconds * SECOND_MS;
        event = ACTIONS[actionName](event, now);
      }
    }
    return { event, now };
  }

  const LATE_RUNS = fc
    .record({
      durationsMin: fc.array(fc.integer({ min: 1, max: 30 }), {
        minLength: 1,
        maxLength: 12,
      }),
      secondsBeforeLeave: fc.integer({ min: 0, max: 3600 }),
      steps: fc.array(
        fc.record({
          elapsedSeconds: fc.integer({ min: 0, max: 600 }),
          actionName: fc.constantFrom(...Object.keys(ACTIONS)),
        }),
        { maxLength: 4 },
      ),
    })
    .map(simulateRun)
    .filter(
      ({ event, now }) =>
        event.status === 'active' && projectRun(event, now).latenessMin > 0,
    );

  function listRemainingMs(event, now) {
    return buildTaskSlots(event, now)
      .filter(({ task }) => !isTaskFinished(task))
      .map(({ startAt, endAt }) => endAt - Math.max(now, startAt));
  }

  /** Only whole minutes are removed, so a running slot keeps its odd seconds. */
  function canLeaveOnTime({ event, now }) {
    const shortestTotalMs = listRemainingMs(event, now)
      .map(remainingMs =>
        Math.min(remainingMs, MINUTE_MS + (remainingMs % MINUTE_MS)),
      )
      .reduce((totalMs, remainingMs) => totalMs + remainingMs);
    return now + shortestTotalMs <= LEAVE_AT;
  }

  it('never shortens a task to under a minute', () => {
    fc.assert(
      fc.property(LATE_RUNS, ({ event, now }) => {
        const previousMs = listRemainingMs(event, now);

        listRemainingMs(applyCatchUp(event, [], now), now).forEach(
          (remainingMs, index) =>
            expect(remainingMs).toBeGreaterThanOrEqual(
              Math.min(MINUTE_MS, previousMs[index]),
            ),
        );
      }),
    );
  });

  it('never lengthens a task', () => {
    fc.assert(
      fc.property(LATE_RUNS, ({ event, now }) => {
        const previousMs = listRemainingMs(event, now);

        listRemainingMs(applyCatchUp(event, [], now), now).forEach(
          (remainingMs, index) =>
            expect(remainingMs).toBeLessThanOrEqual(previousMs[index]),
        );
      }),
    );
  });

  it('removes just the lateness whenever that is possible', () => {
    fc.assert(
      fc.property(LATE_RUNS.filter(canLeaveOnTime), ({ event, now }) => {
        const { readyAt } = projectRun(applyCatchUp(event, [], now), now);

        expect(readyAt).toBeLessThanOrEqual(parseTime('08:40'));
        expect(readyAt).toBeGreaterThan(parseTime('08:39'));
      }),
    );
  });
});
