import { screen } from '@testing-library/react-native';
import {
  buildEvent,
  buildRoutine,
  buildShowerHistory,
  runEvent,
} from '../../../../dev/fixtures/builders';
import { WORK_SERIES } from '../../../../dev/fixtures/samples';
import { parseTime } from '../../../../dev/fixtures/time';
import { renderApp, renderRun } from '../../../../dev/testing/renderApp';
import {
  getButton,
  getHeading,
  getVisibleText,
  queryButton,
} from '../../../../dev/testing/screenQueries';
import {
  advanceTime,
  pressButton,
  setClockTime,
} from '../../../../dev/testing/userActions';

async function finishRunAt(timeText, event = buildEvent()) {
  const app = await renderApp({
    now: parseTime(timeText),
    events: [runEvent(event, [15, 10])],
  });
  await pressButton('Done');
  return app;
}

describe('a run that ends on time', () => {
  it('shows the spare minutes', async () => {
    await finishRunAt('08:34');

    expect(getVisibleText()).toMatch('Time to leave Ready with 6 min to spare');
  });

  it('shows the leave time, commute, arrival and destination', async () => {
    await finishRunAt('08:34', WORK_SERIES);

    expect(getVisibleText()).toMatch(
      'Leave by 08:40 20 min Arrive 09:00 14 Harbour Road, London',
    );
  });

  it('does not offer to share a late arrival', async () => {
    await finishRunAt('08:40');

    expect(queryButton("Tell them I'm late")).not.toBeOnTheScreen();
  });

  it('moves the projected arrival if the user stays past the leave time', async () => {
    const { services } = await finishRunAt('08:34');

    await setClockTime(services, parseTime('08:45'));

    expect(getVisibleText()).toMatch('Arrive 09:05');
  });

  it('shows the late minutes if the user stays past the leave time', async () => {
    const { services } = await finishRunAt('08:34');

    await setClockTime(services, parseTime('08:45'));

    expect(getVisibleText()).toMatch('5 min late');
  });
});

describe('a run that ends late', () => {
  it('shows the late minutes and the projected arrival', async () => {
    await finishRunAt('08:43');

    expect(getVisibleText()).toMatch(/3 min late.*Arrive 09:03/);
  });

  it('shares the projected arrival', async () => {
    const { services } = await finishRunAt('08:43');

    await pressButton("Tell them I'm late");

    expect(services.device.sharedMessages).toEqual([
      "I'm running late. I should be there by 09:03.",
    ]);
  });

  it('shows the arrival that it shares between two whole minutes', async () => {
    const { services } = await finishRunAt('08:43');
    await setClockTime(services, parseTime('08:44:30'));

    await pressButton("Tell them I'm late");

    expect(services.device.sharedMessages[0]).toMatch('09:05');
    expect(getVisibleText()).toMatch('Arrive 09:05');
  });
});

describe('departure', () => {
  it('returns to Home with the event done on "I\'m leaving"', async () => {
    await finishRunAt('08:34');
    await advanceTime(1000);

    await pressButton("I'm leaving");

    expect(getButton('Work')).toHaveTextContent(/Done/);
  });

  it('cancels the leave notification on "I\'m leaving"', async () => {
    const { services } = await finishRunAt('08:34');
    await advanceTime(1000);

    await pressButton("I'm leaving");

    expect(await services.notifier.getPendingIds()).toEqual([]);
  });

  it('keeps the leave notification on Close', async () => {
    const { services } = await finishRunAt('08:34');

    await pressButton('Close');

    expect(await services.notifier.getPendingIds()).toEqual(['work:leave']);
  });

  it('can be confirmed on Home after Close', async () => {
    const { services } = await finishRunAt('08:34');
    await pressButton('Close');

    await pressButton("I've left");

    expect(await services.notifier.getPendingIds()).toEqual([]);
  });
});

describe('"How it went"', () => {
  /** Completes the third of three runs with showers of 18, 19 and 20 minutes. */
  async function finishThirdRun(event, routines = []) {
    await renderApp({
      now: parseTime('08:35'),
      events: [runEvent(event, [20, 10]), ...buildShowerHistory([19, 18])],
      routines,
    });
    await pressButton('Done');
  }

  it('compares each task with its plan', async () => {
    await renderRun('08:28', { actualDurationsMin: [18, 9] });

    await pressButton('Skip');

    expect(getVisibleText()).toMatch(
      'Shower 18 of 15 min Get dressed 9 of 10 min Pack bag Skipped',
    );
  });

  it('suggests nothing without a routine or a next occurrence', async () => {
    await finishThirdRun(buildEvent());

    expect(getHeading('How it went')).toBeOnTheScreen();
    expect(queryButton('Use 19')).not.toBeOnTheScreen();
  });

  it('applies an accepted duration to the next occurrence', async () => {
    await finishThirdRun(WORK_SERIES);

    await pressButton('Use 19');
    await pressButton('Close');

    expect(getButton('Next start · Work')).toHaveTextContent(/Tue 07:56/);
  });

  it('applies an accepted duration to the source routine', async () => {
    await finishThirdRun(buildEvent({ routineId: 'morning' }), [
      buildRoutine(),
    ]);

    await pressButton('Use 19');
    await pressButton('Close');
    await pressButton('Routines');

    expect(screen.getByText('3 tasks · 34 min')).toBeOnTheScreen();
  });

  it('removes a suggestion once it is accepted', async () => {
    await finishThirdRun(WORK_SERIES);

    await pressButton('Use 19');

    expect(queryButton('Use 19')).not.toBeOnTheScreen();
  });
});
