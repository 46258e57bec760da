import { screen } from '@testing-library/react-native';
import { buildEvent, runEvent } from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  getButton,
  getCountdownText,
  getHeading,
  getVisibleText,
  queryButton,
} from '../../../../dev/testing/screenQueries';
import {
  pressButton,
  pressControl,
  setClockTime,
} from '../../../../dev/testing/userActions';

async function openCatchUp(timeText, event = buildEvent()) {
  const app = await renderApp({ now: parseTime(timeText), events: [event] });
  await pressButton('Catch up and leave on time');
  return app;
}

describe('a run that is exactly on time', () => {
  it('does not offer Catch up', async () => {
    await renderApp({ now: parseTime('08:10'), events: [buildEvent()] });

    expect(screen.getByText('Right on time')).toBeOnTheScreen();
    expect(queryButton(/^Catch up/)).not.toBeOnTheScreen();
  });
});

describe('a run that is 6 minutes late', () => {
  beforeEach(() => openCatchUp('08:16'));

  it('previews slots of 12, 8 and 4 minutes', () => {
    expect(getVisibleText()).toMatch(
      /Shower.* 12 min Get dressed.* 8 min Pack bag.* 4 min/,
    );
  });

  it('is unchanged if the preview is closed', async () => {
    await pressButton('Close');

    expect(screen.getByText('6 min late')).toBeOnTheScreen();
  });

  it('is on time with a shorter countdown after Apply', async () => {
    await pressButton('Apply');

    expect(getCountdownText()).toBe('12:00');
    expect(screen.getByText('Right on time')).toBeOnTheScreen();
  });

  it('starts the next task with its shortened slot', async () => {
    await pressButton('Apply');

    await pressButton('Done');

    expect(getCountdownText()).toBe('8:00');
  });

  it('keeps its planned durations in the editor', async () => {
    await pressButton('Apply');

    await pressButton('Timeline');
    await pressButton('Edit');

    expect(getButton('Get dressed duration, 10 min')).toBeOnTheScreen();
  });
});

describe('a run in overrun', () => {
  it('takes the lateness from the pending task alone', async () => {
    await openCatchUp('08:36:10', runEvent(buildEvent(), [15]));

    expect(getVisibleText()).toMatch(/Get dressed Finish now Pack bag.* 3 min/);
  });

  it('updates the open preview as the overrun grows', async () => {
    const { services } = await openCatchUp(
      '08:36:10',
      runEvent(buildEvent(), [15]),
    );

    await setClockTime(services, parseTime('08:37:10'));

    expect(getVisibleText()).toMatch(/Pack bag.* 2 min/);
  });
});

describe('a run that is late even with the shortest slots', () => {
  it('offers the pending tasks to skip instead of Apply', async () => {
    await openCatchUp('08:38');

    expect(
      screen.getByRole('checkbox', { name: 'Skip Get dressed' }),
    ).not.toBeChecked();
    expect(
      screen.getByRole('checkbox', { name: 'Skip Pack bag' }),
    ).not.toBeChecked();
    expect(queryButton('Apply')).not.toBeOnTheScreen();
  });

  it('is on time after enough tasks are skipped', async () => {
    await openCatchUp('08:38');
    await pressControl('checkbox', 'Skip Get dressed');

    await pressButton('Apply');

    expect(screen.getByText('Right on time')).toBeOnTheScreen();
  });

  it('does not run a skipped task', async () => {
    await openCatchUp('08:38');
    await pressControl('checkbox', 'Skip Get dressed');
    await pressButton('Apply');

    await pressButton('Done');

    expect(getHeading('Pack bag')).toBeOnTheScreen();
  });

  it('shares the projected arrival', async () => {
    const { services } = await openCatchUp('08:38');

    await pressButton("Tell them I'm late");

    expect(services.device.sharedMessages).toEqual([
      "I'm running late. I should be there by 09:28.",
    ]);
  });
});
