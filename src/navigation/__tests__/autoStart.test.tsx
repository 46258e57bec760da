import { screen } from '@testing-library/react-native';
import {
  buildEvent,
  buildTasks,
  runEvent,
} from '../../../dev/fixtures/builders';
import { GYM_EVENT } from '../../../dev/fixtures/samples';
import { parseTime } from '../../../dev/fixtures/time';
import {
  relaunchApp,
  renderApp,
  renderRun,
} from '../../../dev/testing/renderApp';
import { openNextEventEditor } from '../../../dev/testing/screenNavigation';
import {
  getButton,
  getCountdownText,
  getHeading,
  queryButton,
} from '../../../dev/testing/screenQueries';
import { readStoredRecord } from '../../../dev/testing/storeQueries';
import {
  advanceTime,
  enterArrivalTime,
  pressButton,
  runAndRender,
  setClockTime,
  typeText,
} from '../../../dev/testing/userActions';

async function returnToAppAt(services, timeText) {
  await runAndRender(() => services.device.setForeground(false));
  await setClockTime(services, parseTime(timeText));
  await runAndRender(() => services.device.setForeground(true));
}

describe('when the start time passes with the app open', () => {
  it('goes from Home to Guided Prep', async () => {
    const { services } = await renderApp({ events: [buildEvent()] });

    await setClockTime(services, parseTime('08:00'));

    expect(getCountdownText()).toBe('15:00');
  });

  it("goes from the event's Timeline to Guided Prep", async () => {
    const { services } = await renderApp({ events: [buildEvent()] });
    await pressButton('Work');

    await setClockTime(services, parseTime('08:00'));

    expect(getCountdownText()).toBe('15:00');
  });

  it('shows "Time to start" on the Timeline of another event', async () => {
    const { services } = await renderApp({ events: [buildEvent(), GYM_EVENT] });
    await pressButton('Gym');

    await setClockTime(services, parseTime('08:00'));

    expect(getHeading('Gym')).toBeOnTheScreen();
    expect(screen.getByText('Time to start')).toBeOnTheScreen();
  });

  it('does not interrupt the run of another event', async () => {
    const laterEvent = buildEvent({
      id: 'call',
      title: 'Call',
      arrivalAt: parseTime('09:10'),
    });
    const { services } = await renderApp({
      now: parseTime('08:05'),
      events: [runEvent(buildEvent()), laterEvent],
    });

    await setClockTime(services, parseTime('08:10'));

    expect(getHeading('Work')).toBeOnTheScreen();
    expect(getCountdownText()).toBe('5:00');
  });
});

describe('when the start time passes in the editor', () => {
  beforeEach(async () => {
    const { services } = await renderApp({ events: [buildEvent()] });
    await pressButton('New event');
    await typeText('Title', 'Dentist');
    await setClockTime(services, parseTime('08:00'));
  });

  it('shows "Time to start" above the input', () => {
    expect(screen.getByText('Time to start')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  });

  it('replaces the banner by Guided Prep when it is tapped', async () => {
    await pressButton('Open countdown');

    expect(getCountdownText()).toBe('15:00');
    expect(screen.queryByText('Time to start')).not.toBeOnTheScreen();
  });

  it('returns to the input after the run is stopped', async () => {
    await pressButton('Open countdown');

    await pressButton('Stop');
    await pressButton('Stop and reset');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  });
});

describe('when a run completes above the editor of its event', () => {
  it('keeps the event done after Save', async () => {
    const { services } = await renderApp({
      events: [buildEvent({ tasks: buildTasks({ Shower: 30 }) })],
    });
    await openNextEventEditor();
    await typeText('Title', 'Office');
    await returnToAppAt(services, '08:00');
    await pressButton('Done');
    await advanceTime(1000);
    await pressButton("I'm leaving");

    await pressButton('Save');

    expect(readStoredRecord(services, 'event:work').status).toBe('done');
  });
});

describe('opening the app after the start time', () => {
  it('starts the first task at that moment, from any screen', async () => {
    const { services } = await renderApp({ events: [buildEvent()] });
    await pressButton('Settings');

    await returnToAppAt(services, '08:07');

    expect(screen.getByText('until 08:22')).toBeOnTheScreen();
  });

  it("does not leave the editor's sheet above Guided Prep", async () => {
    const { services } = await renderApp({ events: [buildEvent()] });
    await pressButton('New event');
    await pressButton('Buffer, 10 min');

    await returnToAppAt(services, '08:07');

    expect(getHeading('Shower')).toBeOnTheScreen();
    expect(queryButton('Set')).not.toBeOnTheScreen();
  });

  it('does not restart a stopped event', async () => {
    const app = await renderApp({
      now: parseTime('08:05'),
      events: [buildEvent()],
    });
    await pressButton('Stop');
    await pressButton('Stop and reset');

    await relaunchApp(app, parseTime('08:10'));

    expect(getButton('Work')).toHaveTextContent(/Planned/);
  });

  it('closes Guided Prep if its run was abandoned', async () => {
    const { services } = await renderRun('08:20', { actualDurationsMin: [15] });

    await returnToAppAt(services, '10:00');

    expect(getButton('Work')).toHaveTextContent(/Missed/);
  });
});

describe('saving an event that is already late', () => {
  async function saveLateEvent() {
    await pressButton('New event');
    await typeText('Title', 'Dentist');
    await pressButton('Add Shower');
    await enterArrivalTime('07:50');
    await pressButton('Save');
    await pressButton('20 min');
  }

  it('waits on the Timeline for "Start now"', async () => {
    const { services } = await renderApp();
    await saveLateEvent();

    await setClockTime(services, parseTime('07:20'));

    expect(getHeading('Dentist')).toBeOnTheScreen();
    expect(getButton('Start now')).toBeOnTheScreen();
  });

  it('starts nothing on return from the permission dialog', async () => {
    const { services } = await renderApp();
    services.notifier.permissionGate.setMode('hang');
    await saveLateEvent();

    await runAndRender(() => services.device.setForeground(false));
    await runAndRender(() =>
      services.notifier.permissionGate.setMode('succeed'),
    );
    await runAndRender(() => services.device.setForeground(true));

    expect(getButton('Start now')).toBeOnTheScreen();
  });
});
