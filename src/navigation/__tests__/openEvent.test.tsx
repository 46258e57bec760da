import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/fixtures/builders';
import { GYM_EVENT, WORK_SERIES } from '../../../dev/fixtures/samples';
import { parseTime } from '../../../dev/fixtures/time';
import { renderApp, renderRun } from '../../../dev/testing/renderApp';
import {
  getButton,
  getCountdownText,
  getHeading,
  queryHeading,
} from '../../../dev/testing/screenQueries';
import {
  pressButton,
  runAndRender,
  typeText,
} from '../../../dev/testing/userActions';

const events = [buildEvent(), GYM_EVENT];

function tapNotification({ notifier }, eventId) {
  return runAndRender(() => notifier.sendResponse({ action: 'open', eventId }));
}

function emitUrl({ device }, url) {
  return runAndRender(() => device.openUrl(url));
}

describe('a notification tap', () => {
  it('opens the Timeline of a planned event', async () => {
    const { services } = await renderApp({ events });
    await pressButton('Settings');

    await tapNotification(services, 'gym');

    expect(getHeading('Gym')).toBeOnTheScreen();
  });

  it('opens Guided Prep for an active event', async () => {
    const { services } = await renderRun('08:05');
    await pressButton('Timeline');

    await tapNotification(services, 'work');

    expect(getCountdownText()).toBe('10:00');
  });

  it('opens "Time to leave" for a done event before the departure', async () => {
    const { services } = await renderRun('08:40', {
      actualDurationsMin: [15, 10, 5],
    });

    await tapNotification(services, 'work');

    expect(getHeading('Time to leave')).toBeOnTheScreen();
  });

  it('opens the event from a cold start, once the data has loaded', async () => {
    const { services } = await renderApp({
      events,
      configureServices: ({ storage }) => storage.readGate.setMode('hang'),
    });
    await tapNotification(services, 'gym');

    await runAndRender(() => services.storage.readGate.setMode('succeed'));

    expect(getHeading('Gym')).toBeOnTheScreen();
  });

  it('opens the current occurrence of a series after unopened days', async () => {
    const { services } = await renderApp({
      now: parseTime('07:55', '2027-01-14'),
      events: [WORK_SERIES],
    });

    await tapNotification(services, 'work');

    expect(screen.getByText('Today, Thu 14 Jan')).toBeOnTheScreen();
  });

  it('opens one screen if it is reported twice', async () => {
    const { services } = await renderApp({ events });
    await tapNotification(services, 'gym');
    await tapNotification(services, 'gym');

    await pressButton('Back');

    expect(getButton('Next start · Work')).toBeOnTheScreen();
  });

  it('keeps an edited draft behind the event', async () => {
    const { services } = await renderApp({ events });
    await pressButton('New event');
    await typeText('Title', 'Dentist');
    await tapNotification(services, 'gym');
    expect(getHeading('Gym')).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  });

  it('closes the Delete dialog of another event', async () => {
    const { services } = await renderApp({ events });
    await pressButton('Gym');
    await pressButton('Delete');

    await tapNotification(services, 'work');

    expect(getHeading('Work')).toBeOnTheScreen();
    expect(queryHeading('Delete this event?')).not.toBeOnTheScreen();
  });
});

describe('a doorby:// link', () => {
  it('opens its event', async () => {
    const { services } = await renderApp({ events });

    await emitUrl(services, 'doorby://event/gym');

    expect(getHeading('Gym')).toBeOnTheScreen();
  });

  it('opens its event from a cold start', async () => {
    await renderApp({
      events,
      configureServices({ device }) {
        device.initialUrl = 'doorby://event/gym';
      },
    });

    expect(getHeading('Gym')).toBeOnTheScreen();
  });

  it.each(['doorby://event/unknown', 'doorby://event/%', 'doorby://'])(
    'leads to Home for %s',
    async url => {
      const { services } = await renderApp({ events });
      await pressButton('Settings');

      await emitUrl(services, url);

      expect(getButton('Next start · Work')).toBeOnTheScreen();
    },
  );

  it('only navigates, whatever follows the id', async () => {
    const { services } = await renderApp({ events });

    await emitUrl(services, 'doorby://event/work/start?action=delete');

    expect(getHeading('Start in 42 min')).toBeOnTheScreen();
  });
});
