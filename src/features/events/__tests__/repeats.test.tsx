import { screen } from '@testing-library/react-native';
import { buildEvent, runEvent } from '../../../../dev/fixtures/builders';
import { WORK_SERIES } from '../../../../dev/fixtures/samples';
import { parseTime } from '../../../../dev/fixtures/time';
import { renderApp } from '../../../../dev/testing/renderApp';
import { openNextEventEditor } from '../../../../dev/testing/screenNavigation';
import {
  getButton,
  getHeading,
  getVisibleText,
  queryButton,
  queryHeading,
} from '../../../../dev/testing/screenQueries';
import {
  pressButton,
  pressControl,
  setClockTime,
} from '../../../../dev/testing/userActions';

async function openRepeatSheet(event) {
  await renderApp({ events: [event] });
  await openNextEventEditor();
  await pressButton(/^Repeat, /);
}

async function openSeriesTimeline() {
  const app = await renderApp({ events: [WORK_SERIES] });
  await pressButton('Work');
  return app;
}

async function finishLastTask() {
  await renderApp({
    now: parseTime('08:29'),
    events: [runEvent(WORK_SERIES, [15, 10])],
  });
  await pressButton('Done');
}

describe('Repeat sheet', () => {
  it.each(['Weekdays', 'Every day'])(
    'applies the shortcut "%s" in one tap',
    async shortcutName => {
      await openRepeatSheet(buildEvent());

      await pressControl('radio', shortcutName);

      expect(getButton(/^Repeat, /)).toHaveTextContent(shortcutName);
      expect(queryHeading('Repeat')).not.toBeOnTheScreen();
    },
  );

  it('moves the date to the first chosen weekday', async () => {
    await openRepeatSheet(buildEvent());

    await pressControl('checkbox', 'Friday');
    await pressControl('checkbox', 'Wednesday');
    await pressButton('Set');

    expect(getButton('Date, Wed 13 Jan')).toBeOnTheScreen();
  });

  it('removes an unchecked weekday from the summary on the Timeline', async () => {
    await openRepeatSheet(WORK_SERIES);

    await pressControl('checkbox', 'Wednesday');
    await pressButton('Set');
    await pressButton('Save');

    expect(getVisibleText()).toMatch('Mon, Tue, Thu, Fri Skip next');
  });

  it('turns a series into a single event with "Never"', async () => {
    await openRepeatSheet(WORK_SERIES);

    await pressControl('radio', 'Never');
    await pressButton('Save');

    expect(getButton('Start now')).toBeOnTheScreen();
    expect(queryButton('Skip next')).not.toBeOnTheScreen();
  });
});

describe('a series on Home', () => {
  it('has one row, which names its weekdays', async () => {
    await renderApp({ events: [WORK_SERIES] });

    expect(getButton('Work')).toHaveTextContent(/Weekdays/);
  });

  it('shows the next occurrence when one is done', async () => {
    await finishLastTask();

    await pressButton('Close');

    expect(getButton('Next start · Work')).toHaveTextContent(/Tue 08:00/);
  });

  it('has no next occurrence after the last Done is undone', async () => {
    await finishLastTask();

    await pressButton('Undo');
    await pressButton('Timeline');
    await pressButton('Back');

    expect(getButton('Work')).toHaveTextContent(/Active/);
    expect(queryHeading('Tomorrow')).not.toBeOnTheScreen();
  });

  it('has one missed row after ten unopened days', async () => {
    await renderApp({
      now: parseTime('07:00', '2027-01-21'),
      events: [WORK_SERIES],
    });

    expect(screen.getAllByText('Missed')).toHaveLength(1);
  });

  it('is gone after Delete', async () => {
    await openSeriesTimeline();

    await pressButton('Delete');
    await pressButton('Delete event');

    expect(getHeading('No events yet')).toBeOnTheScreen();
  });
});

describe('Skip next', () => {
  it('moves the series on by one occurrence', async () => {
    await openSeriesTimeline();
    await pressButton('Skip next');

    await pressButton('Skip this day');

    expect(screen.getByText('Tomorrow, Tue 12 Jan')).toBeOnTheScreen();
  });

  it('keeps the occurrence if cancelled', async () => {
    await openSeriesTimeline();
    await pressButton('Skip next');

    await pressButton('Cancel');

    expect(screen.getByText('Today, Mon 11 Jan')).toBeOnTheScreen();
  });

  it('stays in effect when its weekday is turned off and on again', async () => {
    await openSeriesTimeline();
    await pressButton('Skip next');
    await pressButton('Skip this day');
    await pressButton('Edit');
    await pressButton('Repeat, Weekdays');

    await pressControl('checkbox', 'Monday');
    await pressControl('checkbox', 'Monday');

    expect(queryButton('Date, Tomorrow')).toBeOnTheScreen();
  });

  it('closes its dialog when the occurrence starts', async () => {
    const { services } = await openSeriesTimeline();
    await pressButton('Skip next');

    await setClockTime(services, parseTime('08:00'));

    expect(queryButton('Skip this day')).not.toBeOnTheScreen();
  });
});
