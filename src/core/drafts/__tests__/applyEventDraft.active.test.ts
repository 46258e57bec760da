import {
  buildDraft,
  buildEvent,
  editEvent,
  runEvent,
} from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import { getRunningTask } from '../../events/tasks';
import { applyCatchUp } from '../../guidedPrep/catchUp';
import { extendRunningTask, startEvent } from '../../guidedPrep/transitions';

const NOW = parseTime('08:16');
const [SHOWER, GET_DRESSED, PACK_BAG] = buildDraft().tasks;
/** Shower is done and Get dressed runs until 08:25. */
const ACTIVE_EVENT = runEvent(buildEvent(), [15]);
/** Shower runs from 08:16; the slots are 12, 8 and 4 minutes. */
const SHORTENED_EVENT = applyCatchUp(startEvent(buildEvent(), NOW), [], NOW);

describe('an edit of an active event', () => {
  it.each([
    ['finished and running tasks', ACTIVE_EVENT],
    ['slots that Catch up shortened', SHORTENED_EVENT],
  ])('keeps %s', (_title, event) => {
    expect(editEvent(event, { commuteMin: 30 }, NOW)).toMatchObject({
      status: 'active',
      tasks: event.tasks,
    });
  });

  it('keeps the extension of a running task whose duration changes', () => {
    const tasks = [SHOWER, { ...GET_DRESSED, durationMin: 15 }, PACK_BAG];

    const event = editEvent(
      extendRunningTask(ACTIVE_EVENT, NOW),
      { tasks },
      NOW,
    );

    expect(getRunningTask(event).slotEndAt).toBe(parseTime('08:32'));
  });

  it('replaces a shortened slot with a newly entered duration', () => {
    const tasks = [
      { ...SHOWER, durationMin: 10 },
      { ...GET_DRESSED, durationMin: 6 },
      PACK_BAG,
    ];

    expect(editEvent(SHORTENED_EVENT, { tasks }, NOW).tasks).toMatchObject([
      { slotEndAt: parseTime('08:26'), slotDurationMin: null },
      { durationMin: 6, slotDurationMin: null },
      { durationMin: 5, slotDurationMin: 4 },
    ]);
  });

  it('starts the next task if the running one is removed', () => {
    const event = editEvent(ACTIVE_EVENT, { tasks: [SHOWER, PACK_BAG] }, NOW);

    expect(getRunningTask(event)).toMatchObject({
      name: 'Pack bag',
      slotEndAt: parseTime('08:21'),
    });
  });

  it('runs a task that is moved before the running one', () => {
    expect(
      editEvent(ACTIVE_EVENT, { tasks: [SHOWER, PACK_BAG, GET_DRESSED] }, NOW)
        .tasks,
    ).toMatchObject([
      { name: 'Shower', order: 0, state: 'done' },
      { name: 'Pack bag', order: 1, state: 'running' },
      { name: 'Get dressed', order: 2, state: 'pending' },
    ]);
  });

  describe.each([
    ['changes', [{ ...SHOWER, durationMin: 25 }, GET_DRESSED, PACK_BAG]],
    ['removes', [GET_DRESSED, PACK_BAG]],
  ])('that %s a task that finished during the edit', (_title, tasks) => {
    it('keeps the finished task', () => {
      expect(editEvent(ACTIVE_EVENT, { tasks }, NOW).tasks).toEqual(
        ACTIVE_EVENT.tasks,
      );
    });

    it('derives startAt from the tasks that are kept', () => {
      expect(editEvent(ACTIVE_EVENT, { tasks }, NOW).startAt).toBe(
        parseTime('08:00'),
      );
    });
  });

  it.each([
    [true, 'planned'],
    [false, 'active'],
  ])(
    'with isUnattended=%s is %s after a move to the afternoon',
    (isUnattended, expected) => {
      const event = { ...runEvent(buildEvent()), isUnattended };

      expect(editEvent(event, { minuteOfDay: 900 }, NOW).status).toBe(expected);
    },
  );
});
