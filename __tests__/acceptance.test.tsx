import { screen } from '@testing-library/react-native';
import {
  buildEvent,
  buildPlannedEvents,
  buildRoutine,
  buildTasks,
} from '../dev/fixtures/builders';
import { parseTime } from '../dev/fixtures/time';
import { relaunchApp, renderApp, renderRun } from '../dev/testing/renderApp';
import { openNextEventEditor } from '../dev/testing/screenNavigation';
import { getButton, getHeading } from '../dev/testing/screenQueries';
import { getStoredKeys } from '../dev/testing/storeQueries';
import {
  enterArrivalTime,
  enterMinutes,
  pressButton,
  setClockTime,
  typeText,
} from '../dev/testing/userActions';
import { LIGHT_COLORS } from '../src/theme';

async function enterBaseEvent() {
  await pressButton('New event');
  await typeText('Title', 'Work');
  await enterArrivalTime('09:00');
  await pressButton('Add Shower');
  await pressButton('Add Get dressed');
  await pressButton('Add Pack bag');
  await enterMinutes('Commute, Add', '20');
}

async function pressSaveOnWorkTemplate() {
  await pressButton('Templates');
  await pressButton('Work');
  await enterMinutes(/^Commute, /, '20');
  await pressButton('Save');
}

function getReminderTimes({ notifier }) {
  return notifier
    .getPendingNotifications()
    .filter(({ id }) => id.endsWith(':reminder'))
    .map(({ fireAt }) => fireAt);
}

describe('empty app', () => {
  it('shows "No events yet" with its two buttons', async () => {
    await renderApp();

    expect(screen.getByText('No events yet')).toBeOnTheScreen();
    expect(getButton('New event')).toBeEnabled();
    expect(getButton('Use a template')).toBeEnabled();
  });
});

describe('start time calculation', () => {
  it('previews a start at 08:00 in the editor', async () => {
    await renderApp();

    await enterBaseEvent();

    expect(screen.getByText('08:00')).toBeOnTheScreen();
  });

  it('shows the start at 08:00 and the leave time at 08:40 on the Timeline', async () => {
    await renderApp();
    await enterBaseEvent();

    await pressButton('Save');

    expect(screen.root).toHaveTextContent(
      /08:00Start getting ready.*08:40Leave/,
    );
  });
});

describe('reminder scheduling', () => {
  it('has a reminder pending for 07:55', async () => {
    const { services } = await renderApp();
    await enterBaseEvent();

    await pressButton('Save');

    expect(getReminderTimes(services)).toEqual([parseTime('07:55')]);
  });
});

describe('editing the commute to 30 minutes', () => {
  async function saveLongerCommute() {
    const app = await renderApp({ events: [buildEvent()] });
    await openNextEventEditor();
    await enterMinutes('Commute, 20 min', '30');
    await pressButton('Save');
    return app;
  }

  it('moves the start to 07:50', async () => {
    await saveLongerCommute();

    expect(screen.root).toHaveTextContent(/07:50Start getting ready/);
  });

  it('replaces the reminder by one at 07:45', async () => {
    const { services } = await saveLongerCommute();

    expect(getReminderTimes(services)).toEqual([parseTime('07:45')]);
  });
});

describe('saving a fourth event', () => {
  it('opens Paywall for a free user', async () => {
    await renderApp({ events: buildPlannedEvents(3) });

    await pressSaveOnWorkTemplate();

    expect(screen.getByText(/Your 3 free events are in use/)).toBeOnTheScreen();
  });

  it('stores nothing for a free user', async () => {
    const { services } = await renderApp({ events: buildPlannedEvents(3) });

    await pressSaveOnWorkTemplate();

    expect(getStoredKeys(services, 'event:')).toHaveLength(3);
  });

  it('saves it for a Pro user', async () => {
    const { services } = await renderApp({
      events: buildPlannedEvents(3),
      isPro: true,
    });

    await pressSaveOnWorkTemplate();

    expect(getStoredKeys(services, 'event:')).toHaveLength(4);
  });
});

describe('countdown of a 10-minute task', () => {
  function renderTenMinuteTask() {
    const event = buildEvent({
      tasks: buildTasks({ Shower: 10 }),
      bufferMin: 30,
    });
    return renderApp({ now: parseTime('08:00'), events: [event] });
  }

  it.each([
    ['08:04:59', '5:01', 'green'],
    ['08:05:00', '5:00', 'amber'],
    ['08:07:59', '2:01', 'amber'],
    ['08:08:00', '2:00', 'red'],
    ['08:10:00', '0:00', 'red'],
    ['08:10:01', '+0:01', 'red'],
  ])('at %s shows %s in %s', async (timeText, digits, colorName) => {
    const { services } = await renderTenMinuteTask();

    await setClockTime(services, parseTime(timeText));

    expect(screen.getByTestId('task-countdown')).toHaveTextContent(digits);
    expect(screen.getByTestId('task-countdown')).toHaveStyle({
      color: LIGHT_COLORS[colorName],
    });
  });

  it('shows "Overrun" after 0:00', async () => {
    const { services } = await renderTenMinuteTask();

    await setClockTime(services, parseTime('08:10:01'));

    expect(screen.getByText('Overrun')).toBeOnTheScreen();
  });
});

describe('task extension', () => {
  async function extendFirstTask() {
    await renderRun('08:05');
    await pressButton('+2 min');
  }

  it('moves the end of the running task by 2 minutes', async () => {
    await extendFirstTask();

    expect(screen.getByText('until 08:17')).toBeOnTheScreen();
  });

  it('moves every later slot by 2 minutes', async () => {
    await extendFirstTask();

    await pressButton('Timeline');

    expect(screen.root).toHaveTextContent(
      /08:17Get dressed.*08:27Pack bag.*08:32Buffer/,
    );
  });

  it('survives a kill', async () => {
    const app = await renderApp({
      now: parseTime('08:00'),
      events: [buildEvent()],
    });
    await setClockTime(app.services, parseTime('08:15'));
    await pressButton('Done');
    await setClockTime(app.services, parseTime('08:16'));
    await pressButton('+2 min');

    await relaunchApp(app, parseTime('08:20'));

    expect(getHeading('Get dressed')).toBeOnTheScreen();
    expect(screen.getByTestId('task-countdown')).toHaveTextContent('7:00');
  });
});

describe('routine copy isolation', () => {
  it("keeps an event's 3 tasks when one is deleted from its routine", async () => {
    await renderApp({ routines: [buildRoutine()] });
    await pressButton('Routines');
    await pressButton('Plan Weekday morning');
    await pressButton('Save');
    await pressButton('20 min');
    await pressButton('Back');

    await pressButton('Routines');
    await pressButton('Weekday morning');
    await pressButton('Remove Shower');
    await pressButton('Save');
    expect(screen.getByText('2 tasks · 15 min')).toBeOnTheScreen();
    await pressButton('Back');

    expect(screen.getByText('3 tasks · 30 min')).toBeOnTheScreen();
  });
});

describe('commute while offline', () => {
  async function openCommuteOffline() {
    await renderApp({
      configureServices: ({ connectivityMonitor }) =>
        connectivityMonitor.setOnline(false),
    });
    await pressButton('New event');
    await pressButton('Estimate commute');
  }

  it('shows the failure message', async () => {
    await openCommuteOffline();

    expect(
      screen.getByText("Couldn't estimate — enter minutes"),
    ).toBeOnTheScreen();
  });

  it('accepts typed minutes', async () => {
    await openCommuteOffline();

    await typeText('Commute minutes', '25');
    await pressButton('Use 25 min');

    expect(getButton('Commute, 25 min')).toBeOnTheScreen();
  });
});

describe('widget update', () => {
  it("shows the other event's start after the nearest is deleted", async () => {
    const { services } = await renderApp({
      events: [buildEvent(), ...buildPlannedEvents(1)],
    });

    await pressButton(/^Next start/);
    await pressButton('Delete');
    await pressButton('Delete event');

    expect(services.widgetWriter.content.entries).toMatchObject([
      { title: 'Class 1', startAt: parseTime('17:00') },
    ]);
  });
});

describe('a planned event whose arrival has passed', () => {
  const seed = {
    now: parseTime('09:00'),
    events: [buildEvent(), ...buildPlannedEvents(2)],
  };

  it('shows as missed', async () => {
    await renderApp(seed);

    expect(getButton('Work')).toHaveTextContent(/Missed/);
  });

  it('no longer counts toward the cap', async () => {
    const { services } = await renderApp(seed);

    await pressSaveOnWorkTemplate();

    expect(getStoredKeys(services, 'event:')).toHaveLength(4);
  });
});
