import { buildDraft } from '../../../dev/fixtures/builders';
import { createSeededServices } from '../../../dev/fixtures/seedServices';
import { BASE_TIME_ZONE, parseTime } from '../../../dev/fixtures/time';
import {
  isStorageWrite,
  launchProcess,
} from '../../../dev/testing/launchProcess';
import { flushPromises } from '../../../dev/testing/launchStore';
import { createDraftForEditing } from '../../core/drafts/createEventDraft';
import { findActiveEvent } from '../../core/events/eventCollection';
import { getRunningTask } from '../../core/events/tasks';

// The base event repeats on weekdays from Monday 15 March to Friday 9 April 2027.
// Europe/London moves from UTC+0 to UTC+1 on 28 March.
const EXPECTED_UTC_TIMES = [
  // Date, reminder, start, leave.
  ['2027-03-15', '07:55', '08:00', '08:40'],
  ['2027-03-16', '07:55', '08:00', '08:40'],
  // 17 March is skipped.
  ['2027-03-18', '07:55', '08:00', '08:40'],
  ['2027-03-19', '07:55', '08:00', '08:40'],
  // The commute is edited from 20 to 30 minutes.
  ['2027-03-22', '07:45', '07:50', '08:30'],
  ['2027-03-23', '07:45', '07:50', '08:30'],
  ['2027-03-24', '07:45', '07:50', '08:30'],
  // The app is not opened from 25 March to 3 April.
  ['2027-03-25', '07:45', '07:50', '08:30'],
  ['2027-03-26', '07:45', '07:50', '08:30'],
  ['2027-03-29', '06:45', '06:50', '07:30'],
  ['2027-03-30', '06:45', '06:50', '07:30'],
  ['2027-03-31', '06:45', '06:50', '07:30'],
  ['2027-04-01', '06:45', '06:50', '07:30'],
  ['2027-04-02', '06:45', '06:50', '07:30'],
  // The app is opened again on 4 April.
  ['2027-04-05', '06:45', '06:50', '07:30'],
  ['2027-04-06', '06:45', '06:50', '07:30'],
  ['2027-04-07', '06:45', '06:50', '07:30'],
  ['2027-04-08', '06:45', '06:50', '07:30'],
  ['2027-04-09', '06:45', '06:50', '07:30'],
];

/** A repeated write is not interrupted again, so that the app makes progress. */
function createFirstWritePredicate() {
  const completedWrites = new Set();
  return call => {
    const signature = JSON.stringify(call);
    const isFirstWrite =
      isStorageWrite(call) && !completedWrites.has(signature);
    completedWrites.add(signature);
    return isFirstWrite;
  };
}

async function simulateFourWeeks(shouldKillAfter) {
  const services = createSeededServices({
    now: parseTime('20:00', '2027-03-14'),
  });
  const { clock, notifier } = services;
  notifier.permissionStatus = 'granted';

  /** Opens the app, calls runAction, relaunches after each kill, and closes the app. */
  async function runProcess(runAction = () => {}) {
    const { store, isAlive, kill } = await launchProcess(
      services,
      shouldKillAfter,
    );
    if (!isAlive()) {
      return runProcess(runAction);
    }
    runAction(store.actions, store.getState().openEvents[0]);
    await flushPromises();
    if (!isAlive()) {
      return runProcess();
    }
    kill();
    return store.getState();
  }

  async function completeRuns(dates, startTimeText) {
    for (const date of dates) {
      clock.setCurrentTime(parseTime(startTimeText, date));
      let state = await runProcess();
      while (findActiveEvent(state)) {
        state = await runProcess((actions, event) =>
          actions.finishTask(getRunningTask(event), 'done'),
        );
      }
    }
  }

  await runProcess(actions =>
    actions.saveEvent(
      buildDraft({
        arrivalAt: parseTime('09:00', '2027-03-15'),
        repeatWeekdays: [1, 2, 3, 4, 5],
      }),
    ),
  );
  await completeRuns(['2027-03-15', '2027-03-16'], '08:00');
  await runProcess((actions, event) => actions.skipNextOccurrence(event.id));
  await completeRuns(['2027-03-18', '2027-03-19'], '08:00');
  await runProcess((actions, event) =>
    actions.saveEvent({
      ...createDraftForEditing(event, BASE_TIME_ZONE),
      commuteMin: 30,
    }),
  );
  await completeRuns(['2027-03-22', '2027-03-23', '2027-03-24'], '07:50');
  clock.setCurrentTime(parseTime('12:00', '2027-04-04'));
  await runProcess();
  await completeRuns(
    ['2027-04-05', '2027-04-06', '2027-04-07', '2027-04-08', '2027-04-09'],
    '07:50',
  );
  clock.setCurrentTime(parseTime('12:00', '2027-04-11'));
  return { state: await runProcess(), notifier };
}

describe.each([
  ['with no interruption', () => false],
  ['with a restart after every write', createFirstWritePredicate()],
])('four weeks of a weekday series %s', (_title, shouldKillAfter) => {
  let result;

  beforeAll(async () => {
    result = await simulateFourWeeks(shouldKillAfter);
  });

  it('deliver every expected notification once, on the minute', () => {
    const deliveries = result.notifier.deliveredNotifications.map(
      ({ fireAt, title }) => `${new Date(fireAt).toISOString()} ${title}`,
    );

    expect(deliveries).toEqual(
      EXPECTED_UTC_TIMES.flatMap(
        ([date, reminderTime, startTime, leaveTime]) => [
          `${date}T${reminderTime}:00.000Z Start in 5 min · Work`,
          `${date}T${startTime}:00.000Z Start now · Work`,
          `${date}T${leaveTime}:00.000Z Leave now · Work`,
        ],
      ),
    );
  });

  it('leave one missed event for the ten unopened days', () => {
    const missedEvents = result.state.pastEvents.filter(
      event => event.status === 'missed',
    );

    expect(missedEvents).toMatchObject([
      { arrivalAt: parseTime('09:00', '2027-03-25') },
    ]);
  });

  it('leave one done event for each of the 12 runs', () => {
    const doneEvents = result.state.pastEvents.filter(
      event => event.status === 'done',
    );

    expect(doneEvents).toHaveLength(12);
  });

  it('leave one planned occurrence, on the following Monday', () => {
    expect(result.state.openEvents).toMatchObject([
      { status: 'planned', arrivalAt: Date.parse('2027-04-12T08:00Z') },
    ]);
  });
});
