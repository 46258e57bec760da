import { screen } from '@testing-library/react-native';
import {
  buildEvent,
  buildPlannedEvents,
  buildRoutine,
} from '../../../../dev/fixtures/builders';
import { GYM_EVENT, PAST_EVENTS } from '../../../../dev/fixtures/samples';
import { parseTime } from '../../../../dev/fixtures/time';
import { renderApp, renderRun } from '../../../../dev/testing/renderApp';
import {
  getButton,
  getCountdownText,
  getHeading,
  getVisibleText,
  queryButton,
} from '../../../../dev/testing/screenQueries';
import {
  pressButton,
  reopenApp,
  setClockTime,
} from '../../../../dev/testing/userActions';

describe('"Next start" banner', () => {
  it('shows the times of the event that starts first', async () => {
    await renderApp({ events: [GYM_EVENT, buildEvent()] });

    expect(getButton('Next start · Work')).toHaveTextContent(
      /in 42 min.*08:00.*Leave 08:40.*Arrive 09:00/,
    );
  });

  it('counts down as minutes pass', async () => {
    const { services } = await renderApp({ events: [buildEvent()] });

    await setClockTime(services, parseTime('07:59'));

    expect(screen.getByText('in 1 min')).toBeOnTheScreen();
  });

  it('names the day of a start that is not today', async () => {
    await renderApp({
      now: parseTime('21:00', '2027-01-10'),
      events: [buildEvent()],
    });

    expect(getButton('Next start · Work')).toHaveTextContent(/Mon 08:00/);
  });

  it('resumes a run whose countdown continued behind Home', async () => {
    const { services } = await renderRun('08:01');
    await pressButton('Timeline');
    await pressButton('Back');
    await setClockTime(services, parseTime('08:06'));

    await pressButton('Resume');

    expect(getCountdownText()).toBe('9:00');
  });

  it('is replaced by "Nothing planned" if every event is past', async () => {
    await renderApp({ events: PAST_EVENTS });

    expect(getHeading('Nothing planned')).toBeOnTheScreen();
    expect(queryButton(/^Next start/)).not.toBeOnTheScreen();
  });
});

describe('event list', () => {
  it('shows the start, title, arrival and status in a row', async () => {
    await renderApp({ events: [buildEvent()] });

    expect(getButton('Work')).toHaveTextContent(
      /08:00.*Work.*Arrive 09:00.*Planned/,
    );
  });

  it('sorts by start time, not by arrival time', async () => {
    const flight = buildEvent({
      id: 'flight',
      title: 'Flight',
      arrivalAt: parseTime('10:00'),
      commuteMin: 100,
    });

    await renderApp({ events: [buildEvent(), flight] });

    expect(getVisibleText()).toMatch(/07:40 start Flight.*08:00 start Work/);
  });

  it('groups events by day', async () => {
    await renderApp({ events: buildPlannedEvents(3) });

    expect(getVisibleText()).toMatch(
      /Today.*Class 1.*Tomorrow.*Class 2.*Wed 13 Jan.*Class 3/,
    );
  });

  it('names the day of a start on the day before the arrival', async () => {
    const arrivalAt = parseTime('00:30', '2027-01-12');

    await renderApp({ events: [buildEvent({ arrivalAt })] });

    expect(getButton('Work')).toHaveTextContent(/Mon 23:30/);
  });

  it('lists done and missed events under "Past", latest first', async () => {
    await renderApp({ events: [buildEvent(), ...PAST_EVENTS] });

    expect(getVisibleText()).toMatch(
      /Planned Past Sunday lunch.*Done Dentist.*Missed/,
    );
  });

  it('ends with the number of past events that are kept', async () => {
    await renderApp({ events: PAST_EVENTS });

    expect(screen.getByText(/latest 200 past events/)).toBeOnTheScreen();
  });

  it('switches to 12-hour times on return from the system settings', async () => {
    const { services } = await renderApp({ events: [GYM_EVENT] });

    services.device.is24HourClock = false;
    await reopenApp(services);

    expect(getButton('Gym')).toHaveTextContent(/5:25 PM.*Arrive 6:00 PM/);
  });

  it('shows the same instants in a new time zone without a restart', async () => {
    const { services } = await renderApp({ events: [buildEvent()] });

    services.clock.setTimeZone('Europe/Paris');
    await reopenApp(services);

    expect(getButton('Work')).toHaveTextContent(/09:00.*Arrive 10:00/);
  });
});

describe('notification banners', () => {
  function renderWithNotifierState(notifierState) {
    return renderApp({
      events: [buildEvent()],
      configureServices: ({ notifier }) =>
        Object.assign(notifier, notifierState),
    });
  }

  it('shows none before permission has been requested', async () => {
    await renderWithNotifierState({
      permissionStatus: 'undetermined',
      hasExactAlarms: false,
    });

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
    expect(screen.queryByText('Reminders may be late')).not.toBeOnTheScreen();
  });

  it('reports a refusal at the first Save', async () => {
    const { services } = await renderApp({ routines: [buildRoutine()] });
    services.notifier.grantsPermission = false;
    await pressButton('Routines');
    await pressButton('Plan Weekday morning');
    await pressButton('Save');
    await pressButton('20 min');

    await pressButton('Back');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('leads to the notification settings after a refusal', async () => {
    const { services } = await renderWithNotifierState({
      permissionStatus: 'denied',
    });

    await pressButton('Open system settings');

    expect(services.notifier.openedSettings).toEqual(['notifications']);
  });

  it('offers reminders for events restored without permission', async () => {
    const { services } = await renderWithNotifierState({
      permissionStatus: 'undetermined',
    });

    await pressButton('Turn on reminders');

    expect(await services.notifier.getPendingIds()).toContain('work:reminder');
  });

  it('clears on return with permission granted', async () => {
    const { services } = await renderWithNotifierState({
      permissionStatus: 'denied',
    });

    services.notifier.permissionStatus = 'granted';
    await reopenApp(services);

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  it('leads to the alarm settings if alarms are inexact', async () => {
    const { services } = await renderWithNotifierState({
      hasExactAlarms: false,
    });

    await pressButton('Allow alarms');

    expect(services.notifier.openedSettings).toEqual(['exactAlarms']);
  });

  it('clears on return with exact alarms allowed', async () => {
    const { services } = await renderWithNotifierState({
      hasExactAlarms: false,
    });

    services.notifier.hasExactAlarms = true;
    await reopenApp(services);

    expect(queryButton('Allow alarms')).not.toBeOnTheScreen();
  });
});
