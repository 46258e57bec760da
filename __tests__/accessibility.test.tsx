import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, NativeModules } from 'react-native';
import { buildEvent } from '../dev/fixtures/builders';
import { WORK_SERIES } from '../dev/fixtures/samples';
import { parseTime } from '../dev/fixtures/time';
import { renderApp, renderRun } from '../dev/testing/renderApp';
import { openNextEventEditor } from '../dev/testing/screenNavigation';
import {
  getButton,
  getHeading,
  getTextContent,
  queryButton,
} from '../dev/testing/screenQueries';
import {
  advanceTime,
  performAccessibilityAction,
  pressButton,
  setClockTime,
  typeText,
} from '../dev/testing/userActions';

beforeEach(() => jest.clearAllMocks());

describe('with a screen reader', () => {
  function listAnnouncements() {
    return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  }

  it('plans, reorders, runs and deletes an event', async () => {
    await renderApp({ now: parseTime('07:18') });

    await pressButton('New event');
    await typeText('Title', 'Work');
    await pressButton('Arrival time, 10:00');
    await performAccessibilityAction(
      screen.getByRole('adjustable', { name: 'Hour' }),
      'decrement',
    );
    await pressButton('Set');
    await pressButton('Add Pack bag');
    await pressButton('Add Shower');
    await performAccessibilityAction(getButton('Reorder Pack bag'), 'moveDown');
    await pressButton('Save');
    await pressButton('20 min');
    expect(getHeading('Start in 52 min')).toBeOnTheScreen();

    await pressButton('Start now');
    expect(getHeading('Shower')).toBeOnTheScreen();
    await pressButton('Done');
    await advanceTime(1000);
    await pressButton('Done');
    await advanceTime(1000);
    await pressButton("I'm leaving");

    await pressButton('Work');
    await pressButton('Delete');
    await pressButton('Delete event');
    expect(getHeading('No events yet')).toBeOnTheScreen();
  });

  it('reads the countdown in minutes', async () => {
    await renderRun('08:09:20');

    expect(screen.getByRole('timer')).toHaveAccessibleName(
      'Shower, 6 minutes left',
    );
  });

  it('announces level changes, not seconds', async () => {
    const { services } = await renderRun('08:07:28');
    AccessibilityInfo.announceForAccessibility.mockClear();

    await advanceTime(5000);
    await setClockTime(services, parseTime('08:12'));
    await setClockTime(services, parseTime('08:13'));
    await setClockTime(services, parseTime('08:15:01'));

    expect(listAnnouncements()).toEqual([
      'Past halfway',
      'Time to wrap up',
      'Overrun',
    ]);
  });

  it('announces the next task after Done', async () => {
    await renderRun('08:05');

    await pressButton('Done');

    expect(listAnnouncements()).toContain('Get dressed');
  });

  it('announces the "Time to start" banner', async () => {
    const { services } = await renderApp({ events: [buildEvent()] });
    await pressButton('Settings');

    await setClockTime(services, parseTime('08:00'));

    expect(listAnnouncements()).toEqual([
      expect.stringContaining('Time to start'),
    ]);
  });
});

describe('overrun', () => {
  /** The native driver repeats an animation whose iterations is -1 indefinitely. */
  function countLoopingAnimations() {
    const { calls } =
      NativeModules.NativeAnimatedModule.startAnimatingNode.mock;
    return calls.filter(([, , config]) => config.iterations === -1).length;
  }

  async function enterOverrun() {
    const { services } = await renderRun('08:14');
    await setClockTime(services, parseTime('08:15:01'));
    await advanceTime(2000);
  }

  it('flashes', async () => {
    await enterOverrun();

    expect(countLoopingAnimations()).toBe(1);
  });

  it('is steady under Reduce Motion', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

    await enterOverrun();

    expect(countLoopingAnimations()).toBe(0);
  });
});

describe('at 200% text size', () => {
  function listMissingButtons(names) {
    return names.filter(name => !queryButton(name));
  }

  it('keeps every control of Home', async () => {
    await renderApp({ fontScale: 2, events: [buildEvent()] });

    expect(
      listMissingButtons([
        'Routines',
        'Settings',
        'Next start · Work',
        'Work',
        'Templates',
        'New event',
      ]),
    ).toEqual([]);
  });

  it('keeps every control of the Timeline', async () => {
    await renderApp({ fontScale: 2, events: [WORK_SERIES] });

    await pressButton('Work');

    expect(
      listMissingButtons(['Back', 'Edit', 'Delete', 'Skip next', 'Start now']),
    ).toEqual([]);
  });

  it('keeps every control of the editor', async () => {
    await renderApp({ fontScale: 2, events: [buildEvent()] });

    await openNextEventEditor();

    expect(
      listMissingButtons([
        'Back',
        'Date, Today',
        'Arrival time, 09:00',
        'Repeat, Never',
        'Use a routine',
        'Reorder Shower',
        'Shower duration, 15 min',
        'Remove Shower',
        'Add task',
        'Save as routine',
        'Estimate commute',
        'Commute, 20 min',
        'Buffer, 10 min',
        'Save',
      ]),
    ).toEqual([]);
    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  it('keeps every control of Guided Prep', async () => {
    await renderRun('08:26', { fontScale: 2 });

    expect(
      listMissingButtons([
        'Stop',
        'Timeline',
        'Catch up and leave on time',
        'Done',
        '+2 min',
        'Skip',
      ]),
    ).toEqual([]);
  });

  it('keeps the leave countdown', async () => {
    await renderRun('08:05', { fontScale: 2 });

    expect(screen.getByTestId('leave-countdown')).toHaveTextContent('35m 00s');
  });

  it('caps the scaling of only the app bar and the countdown', async () => {
    await renderRun('08:05', { fontScale: 2 });

    const cappedTexts = screen
      .getAllByText(/./)
      .filter(
        ({ props }) =>
          props.maxFontSizeMultiplier || props.allowFontScaling === false,
      );

    expect(cappedTexts.map(getTextContent)).toEqual([
      'Stop',
      'Work',
      '10:00',
      'until 08:15',
    ]);
  });
});
