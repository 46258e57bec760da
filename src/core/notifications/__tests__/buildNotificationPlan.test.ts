import {
  buildEvent,
  buildPlannedEvents,
  runEvent,
} from '../../../../dev/fixtures/builders';
import { BASE_TIME_LOCALE, parseTime } from '../../../../dev/fixtures/time';
import {
  EMPTY_EVENT_COLLECTION,
  mergeEvents,
} from '../../events/eventCollection';
import { applyCatchUp } from '../../guidedPrep/catchUp';
import { startEvent } from '../../guidedPrep/transitions';
import { formatClockTime } from '../../time/timeFormat';
import { buildNotificationPlan } from '../buildNotificationPlan';

const WEEKLY_SERIES = buildEvent({ repeatWeekdays: [1] });

function buildPlan(events, nowText, timeLocale = BASE_TIME_LOCALE) {
  return buildNotificationPlan(
    mergeEvents(EMPTY_EVENT_COLLECTION, events),
    parseTime(nowText),
    timeLocale,
  );
}

function formatPlan(event, nowText) {
  return buildPlan([event], nowText).map(
    ({ id, fireAt }) => `${formatClockTime(fireAt, BASE_TIME_LOCALE)} ${id}`,
  );
}

function listRenewalRequestIds(events) {
  return buildPlan(events, '07:00')
    .filter(({ body }) =>
      body.endsWith('Open Doorby to keep reminders coming.'),
    )
    .map(({ id }) => id);
}

describe('a planned event', () => {
  it('has a reminder, a start and a leave notification', () => {
    expect(formatPlan(buildEvent(), '07:00')).toEqual([
      '07:55 work:reminder',
      '08:00 work:start',
      '08:40 work:leave',
    ]);
  });

  it('names the first task, the leave time and the arrival time', () => {
    expect(buildPlan([buildEvent()], '07:00')).toMatchObject([
      {
        title: 'Start in 5 min · Work',
        body: 'First up: Shower. Leave by 08:40.',
      },
      { title: 'Start now · Work', body: 'Time to get ready. Leave by 08:40.' },
      { title: 'Leave now · Work', body: 'Head out to arrive by 09:00.' },
    ]);
  });

  it('has nothing for a time that is not in the future', () => {
    expect(formatPlan(buildEvent(), '08:00')).toEqual(['08:40 work:leave']);
  });

  it('sends the reminder in place of the start if the lead is 0', () => {
    expect(
      buildPlan([buildEvent({ reminderLeadMin: 0 })], '07:00'),
    ).toMatchObject([
      {
        id: 'work:reminder',
        fireAt: parseTime('08:00'),
        title: 'Start now · Work',
      },
      { id: 'work:leave' },
    ]);
  });

  it('follows the 12-hour setting', () => {
    const timeLocale = { ...BASE_TIME_LOCALE, uses24HourClock: false };

    expect(buildPlan([buildEvent()], '07:00', timeLocale)[0].body).toBe(
      'First up: Shower. Leave by 8:40 AM.',
    );
  });

  it('adds the day to a time that is not on the day of the notification', () => {
    const event = buildEvent({ arrivalAt: parseTime('00:30', '2027-01-12') });

    expect(buildPlan([event], '07:00')[0].body).toBe(
      'First up: Shower. Leave by Tue 00:10.',
    );
  });
});

describe('an active event', () => {
  it('has a task end, a task deadline and a leave notification', () => {
    expect(formatPlan(runEvent(buildEvent()), '08:00')).toEqual([
      '08:15 work:taskEnd',
      '08:25 work:taskDeadline',
      '08:40 work:leave',
    ]);
  });

  it('names the next task at the task end and the task deadline', () => {
    expect(
      buildPlan([runEvent(buildEvent())], '08:00').slice(0, 2),
    ).toMatchObject([
      {
        title: 'Time is up · Shower',
        body: 'Next: Get dressed, 10 min. Leave by 08:40.',
      },
      {
        title: 'Move on now to leave on time',
        body: 'Next: Get dressed, 10 min. Leave by 08:40.',
      },
    ]);
  });

  it('has actions for the running task only on the task end', () => {
    const plan = buildPlan([runEvent(buildEvent())], '08:00');

    expect(plan.map(({ options }) => options.actionTarget)).toEqual([
      { taskId: 'task-0', slotEndAt: parseTime('08:15') },
      null,
      null,
    ]);
  });

  it('sends the task deadline in place of a simultaneous task end', () => {
    expect(
      formatPlan(startEvent(buildEvent(), parseTime('08:10')), '08:10'),
    ).toEqual(['08:25 work:taskDeadline', '08:40 work:leave']);
  });

  it('sends the leave notification in place of the deadline of the last task', () => {
    expect(formatPlan(runEvent(buildEvent(), [15, 10]), '08:25')).toEqual([
      '08:30 work:taskEnd',
      '08:40 work:leave',
    ]);
  });

  it('computes the task deadline from slots that Catch up shortened', () => {
    const now = parseTime('08:16');
    const event = applyCatchUp(startEvent(buildEvent(), now), [], now);

    expect(formatPlan(event, '08:16')).toEqual([
      '08:28 work:taskDeadline',
      '08:40 work:leave',
    ]);
  });

  it('has a task end after arrivalAt if the user started it', () => {
    expect(
      formatPlan(startEvent(buildEvent(), parseTime('08:50')), '08:50'),
    ).toEqual(['09:05 work:taskEnd']);
  });

  it('has no task end after arrivalAt if it is unattended, and so missed by then', () => {
    const event = {
      ...startEvent(buildEvent(), parseTime('08:50')),
      isUnattended: true,
    };

    expect(formatPlan(event, '08:50')).toEqual([]);
  });

  it('has a leave notification at arrivalAt if it is unattended with no commute', () => {
    const event = {
      ...runEvent(buildEvent({ commuteMin: 0 })),
      isUnattended: true,
    };

    expect(formatPlan(event, '08:50')).toEqual(['09:00 work:leave']);
  });
});

describe('a done event', () => {
  const DONE_EVENT = runEvent(WEEKLY_SERIES, [15, 10, 5]);

  it('keeps only its own leave notification', () => {
    expect(formatPlan(DONE_EVENT, '08:30')).toEqual(['08:40 work:leave']);
  });

  it('has no notification after the user has left', () => {
    expect(
      formatPlan({ ...DONE_EVENT, departedAt: parseTime('08:32') }, '08:32'),
    ).toEqual([]);
  });
});

describe('a series', () => {
  it('covers 14 days, with the date in the id of each future occurrence', () => {
    expect(formatPlan(WEEKLY_SERIES, '08:00')).toEqual([
      '08:40 work:leave',
      '07:55 work:reminder:2027-01-18',
      '08:00 work:start:2027-01-18',
      '08:40 work:leave:2027-01-18',
      '07:55 work:reminder:2027-01-25',
      '08:00 work:start:2027-01-25',
      '08:40 work:leave:2027-01-25',
    ]);
  });

  it('asks the user to open the app in its last notification', () => {
    expect(listRenewalRequestIds([WEEKLY_SERIES])).toEqual([
      'work:leave:2027-01-25',
    ]);
  });

  it.each([
    ['work:leave', false],
    ['work:leave:2027-01-18', true],
  ])(
    'with an active occurrence sets followsWallClock of %s to %s',
    (notificationId, expected) => {
      const plan = buildPlan([runEvent(WEEKLY_SERIES)], '08:00');

      expect(
        plan.find(({ id }) => id === notificationId).options.followsWallClock,
      ).toBe(expected);
    },
  );
});

describe('the limit of 48', () => {
  it('keeps the earliest notifications', () => {
    const plan = buildPlan(buildPlannedEvents(17), '07:00');

    expect(plan).toHaveLength(48);
    expect(plan[47].id).toBe('planned-15:leave');
  });

  it('asks the user to open the app in the last one if more exist', () => {
    expect(listRenewalRequestIds(buildPlannedEvents(17))).toEqual([
      'planned-15:leave',
    ]);
  });

  it('does not ask if exactly 48 exist', () => {
    expect(listRenewalRequestIds(buildPlannedEvents(16))).toEqual([]);
  });
});
