import { buildEvent, runEvent } from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  getButton,
  getHeading,
  getVisibleText,
} from '../../../../dev/testing/screenQueries';
import { pressButton, setClockTime } from '../../../../dev/testing/userActions';

describe('a run that is 6 minutes late', () => {
  beforeEach(async () => {
    await renderApp({
      now: parseTime('08:30:10'),
      events: [runEvent(buildEvent())],
    });
    await pressButton('Timeline');
  });

  it('has projected leave and arrival times on the Timeline', () => {
    expect(getVisibleText()).toMatch(
      /08:46 Leave Planned 08:40.*09:06 Arrive Planned 09:00/,
    );
  });

  it('shows its lateness on Home', async () => {
    await pressButton('Back');

    expect(getButton(/^Getting ready/)).toHaveTextContent(/6 min late/);
  });
});

it('shows how late an unstarted event would be if it started now', async () => {
  await renderApp({
    now: parseTime('08:12'),
    events: [{ ...buildEvent(), canAutoStart: false }],
  });

  await pressButton(/^Next start/);

  expect(getHeading('2 min late')).toBeOnTheScreen();
});

it('closes "Time to leave" an hour after the arrival time', async () => {
  const { services } = await renderApp({
    now: parseTime('08:30'),
    events: [runEvent(buildEvent(), [15, 10])],
  });
  await pressButton('Done');

  await setClockTime(services, parseTime('10:00'));

  expect(getHeading('Nothing planned')).toBeOnTheScreen();
});
