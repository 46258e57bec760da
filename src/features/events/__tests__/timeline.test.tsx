import { screen } from '@testing-library/react-native';
import { buildEvent, runEvent } from '../../../../dev/fixtures/builders';
import { GYM_EVENT, PAST_EVENTS } from '../../../../dev/fixtures/samples';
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
  enterMinutes,
  pressButton,
  setClockTime,
} from '../../../../dev/testing/userActions';

async function openTimeline(seed) {
  const app = await renderApp({ events: [buildEvent()], ...seed });
  await pressButton('Work');
  return app;
}

/** At 08:20, Shower took 18 minutes and Get dressed ends at 08:28. */
async function openActiveTimeline() {
  await renderApp({
    now: parseTime('08:20'),
    events: [runEvent(buildEvent(), [18]), GYM_EVENT],
  });
  await pressButton('Timeline');
}

describe('a planned event', () => {
  it('lists start, tasks, buffer, leave, commute and arrival', async () => {
    await openTimeline();

    expect(getVisibleText()).toMatch(
      [
        '08:00 Start getting ready',
        '08:00 Shower 15 min',
        '08:15 Get dressed 10 min',
        '08:25 Pack bag 5 min',
        '08:30 Buffer 10 min',
        '08:40 Leave',
        'Commute 20 min',
        '09:00 Arrive',
      ].join(' '),
    );
  });

  it('counts down to the start', async () => {
    const { services } = await openTimeline();

    await setClockTime(services, parseTime('07:48'));

    expect(getHeading('Start in 12 min')).toBeOnTheScreen();
  });

  it('shows no reminder time if notifications are denied', async () => {
    await openTimeline({
      configureServices({ notifier }) {
        notifier.permissionStatus = 'denied';
      },
    });

    expect(screen.getByLabelText('Reminder: Off')).toBeOnTheScreen();
  });
});

describe('Start now', () => {
  it('starts at once exactly an hour early', async () => {
    await openTimeline({ now: parseTime('07:00') });

    await pressButton('Start now');

    expect(screen.getByText('until 07:15')).toBeOnTheScreen();
  });

  it('asks first more than an hour early', async () => {
    await openTimeline({ now: parseTime('06:59') });

    await pressButton('Start now');

    expect(getHeading('Start this early?')).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
  });

  it('starts early after confirmation', async () => {
    await openTimeline({ now: parseTime('06:00') });
    await pressButton('Start now');

    await pressButton('Start anyway');

    expect(screen.getByText('until 06:15')).toBeOnTheScreen();
  });

  it('keeps the active event if a switch is cancelled', async () => {
    await openActiveTimeline();
    await pressButton('Back');
    await pressButton('Gym');
    await pressButton('Start now');

    await pressButton('Cancel');
    await pressButton('Back');

    expect(getButton('Work')).toHaveTextContent(/Active/);
    expect(getButton('Gym')).toHaveTextContent(/Planned/);
  });

  it('stops the active event if a switch is confirmed', async () => {
    await openActiveTimeline();
    await pressButton('Back');
    await pressButton('Gym');
    await pressButton('Start now');

    await pressButton('Switch');
    await pressButton('Timeline');
    await pressButton('Back');

    expect(getButton('Work')).toHaveTextContent(/Planned/);
    expect(getButton('Gym')).toHaveTextContent(/Active/);
  });
});

describe('Delete', () => {
  it('keeps the event if cancelled', async () => {
    await openTimeline();
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(getButton('Start now')).toBeOnTheScreen();
  });

  it('removes an active event and returns to Home', async () => {
    await openActiveTimeline();
    await pressButton('Delete');

    await pressButton('Delete event');

    expect(getButton('Next start · Gym')).toBeOnTheScreen();
    expect(queryButton('Work')).not.toBeOnTheScreen();
  });
});

describe('an active event', () => {
  it('marks the finished task and the running task at their actual times', async () => {
    await openActiveTimeline();

    expect(getVisibleText()).toMatch(
      '08:00 Shower 18 min Finished 08:18 Get dressed 10 min Now 08:28 Pack bag',
    );
  });

  it('has its finished tasks read-only in the editor', async () => {
    await openActiveTimeline();

    await pressButton('Edit');

    expect(getVisibleText()).toMatch('Shower Finished');
    expect(screen.queryByDisplayValue('Shower')).not.toBeOnTheScreen();
    expect(queryButton('Remove Shower')).not.toBeOnTheScreen();
  });

  it('keeps its countdown through an edit', async () => {
    await openActiveTimeline();
    await pressButton('Edit');
    await enterMinutes('Commute, 20 min', '25');
    await pressButton('Save');

    await pressButton('Resume');

    expect(getHeading('Get dressed')).toBeOnTheScreen();
    expect(getCountdownText()).toBe('8:00');
  });
});

describe('a past event', () => {
  it('shows "How it went" if it is done', async () => {
    await renderApp({ events: PAST_EVENTS });

    await pressButton('Sunday lunch');

    expect(getVisibleText()).toMatch(
      'How it went Shower 20 of 15 min Get dressed 9 of 10 min',
    );
  });

  it('cannot be edited or started', async () => {
    await renderApp({ events: PAST_EVENTS });

    await pressButton('Dentist');

    expect(queryButton('Edit')).not.toBeOnTheScreen();
    expect(queryButton('Start now')).not.toBeOnTheScreen();
  });

  it('is copied into a new event by "Plan again"', async () => {
    await renderApp({ events: PAST_EVENTS });
    await pressButton('Dentist');

    await pressButton('Plan again');
    await pressButton('Save');
    await pressButton('Back');

    expect(getVisibleText()).toMatch(
      /Today.*Dentist Arrive 14:30 Planned Past.*Dentist.*Missed/,
    );
  });
});
