import { buildEvent, runEvent } from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import { getRunningTask } from '../../events/tasks';
import {
  extendRunningTask,
  finishRunningTask,
  startEvent,
  stopEvent,
} from '../transitions';

const ACTIVE_EVENT = runEvent(buildEvent());

describe('startEvent', () => {
  it('gives the first task its whole duration from a late start', () => {
    const event = startEvent(buildEvent(), parseTime('08:07'));

    expect(getRunningTask(event)).toMatchObject({
      name: 'Shower',
      actualStartAt: parseTime('08:07'),
      slotEndAt: parseTime('08:22'),
    });
  });

  it('activates the event without moving startAt', () => {
    expect(startEvent(buildEvent(), parseTime('08:07'))).toMatchObject({
      status: 'active',
      startAt: parseTime('08:00'),
    });
  });
});

describe.each(['done', 'skipped'])('finishRunningTask as %s', outcome => {
  it('records the outcome and its time', () => {
    const event = finishRunningTask(ACTIVE_EVENT, outcome, parseTime('08:11'));

    expect(event.tasks[0]).toMatchObject({
      state: outcome,
      completedAt: parseTime('08:11'),
    });
  });

  it('starts the next task at once', () => {
    const event = finishRunningTask(ACTIVE_EVENT, outcome, parseTime('08:11'));

    expect(getRunningTask(event)).toMatchObject({
      name: 'Get dressed',
      slotEndAt: parseTime('08:21'),
    });
  });

  it('completes the event after the last task', () => {
    const event = runEvent(buildEvent(), [15, 10]);

    expect(finishRunningTask(event, outcome, parseTime('08:30')).status).toBe(
      'done',
    );
  });
});

describe('extendRunningTask', () => {
  it.each([
    ['08:05', '08:17'],
    ['08:15', '08:17'],
    ['08:18', '08:20'],
  ])('at %s moves the end of the slot to %s', (nowText, expectedTime) => {
    const event = extendRunningTask(ACTIVE_EVENT, parseTime(nowText));

    expect(getRunningTask(event).slotEndAt).toBe(parseTime(expectedTime));
  });

  it('leaves the planned times and durations unchanged', () => {
    expect(extendRunningTask(ACTIVE_EVENT, parseTime('08:05'))).toMatchObject({
      startAt: parseTime('08:00'),
      arrivalAt: parseTime('09:00'),
      tasks: [{ durationMin: 15 }, { durationMin: 10 }, { durationMin: 5 }],
    });
  });
});

describe('stopEvent', () => {
  it.each([
    ['08:59:59', 'planned'],
    ['09:00:00', 'missed'],
  ])('at %s sets the status to %s', (nowText, expected) => {
    expect(stopEvent(ACTIVE_EVENT, parseTime(nowText)).status).toBe(expected);
  });

  it('resets every task', () => {
    const event = stopEvent(runEvent(buildEvent(), [15]), parseTime('08:20'));

    expect(event.tasks).toEqual(buildEvent().tasks);
  });
});
