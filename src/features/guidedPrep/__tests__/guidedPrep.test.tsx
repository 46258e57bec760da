import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import { renderApp, renderRun } from '../../../../dev/testing/renderApp';
import {
  getButton,
  getCountdownText,
  getHeading,
  getTextContent,
  queryButton,
} from '../../../../dev/testing/screenQueries';
import { recordChangedKeys } from '../../../../dev/testing/storeQueries';
import {
  advanceTime,
  pressButton,
  setClockTime,
} from '../../../../dev/testing/userActions';
import { LIGHT_COLORS } from '../../../theme';

function getLeaveCountdown() {
  return screen.getByTestId('leave-countdown');
}

describe('the running task', () => {
  it('is followed by the name of the next task', async () => {
    await renderRun('08:05');

    expect(screen.getByText('Next: Get dressed · 10 min')).toBeOnTheScreen();
  });

  it('has its position in the progress bar', async () => {
    await renderRun('08:16', { actualDurationsMin: [15] });

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 1,
      max: 3,
    });
  });

  it('never advances automatically', async () => {
    const { services } = await renderRun('08:05');

    await setClockTime(services, parseTime('08:31'));

    expect(getHeading('Shower')).toBeOnTheScreen();
    expect(getCountdownText()).toBe('+16:00');
  });

  it.each(['Done', 'Skip'])(
    'is replaced at once by the next task on %s',
    async buttonName => {
      await renderRun('08:11');

      await pressButton(buttonName);

      expect(getHeading('Get dressed')).toBeOnTheScreen();
      expect(screen.getByText('until 08:21')).toBeOnTheScreen();
    },
  );

  it('gets 2 minutes from now on "+2 min" in overrun', async () => {
    await renderRun('08:18');

    await pressButton('+2 min');

    expect(getCountdownText()).toBe('2:00');
  });
});

describe('leave countdown', () => {
  it('shows the minutes and seconds until the leave time', async () => {
    await renderRun('08:17:36', { actualDurationsMin: [15] });

    expect(getLeaveCountdown()).toHaveTextContent('22m 24s');
  });

  it('shows "Leave now" in red after the leave time', async () => {
    await renderRun('08:41', { actualDurationsMin: [15, 10] });

    expect(getLeaveCountdown()).toHaveTextContent('Leave now');
    expect(getLeaveCountdown()).toHaveStyle({ color: LIGHT_COLORS.red });
  });

  it.each([
    ['08:07', '3 min to spare', 'green'],
    ['08:12', '2 min late', 'red'],
  ])(
    'after a start at %s shows "%s" in %s',
    async (timeText, expectedText, colorName) => {
      await renderApp({ now: parseTime(timeText), events: [buildEvent()] });

      expect(screen.getByText(expectedText)).toHaveStyle({
        color: LIGHT_COLORS[colorName],
      });
    },
  );

  it('turns red on the tick at which an overrun exceeds the buffer', async () => {
    await renderRun('08:25');
    expect(getLeaveCountdown()).toHaveStyle({ color: LIGHT_COLORS.text });

    await advanceTime(1000);

    expect(getLeaveCountdown()).toHaveStyle({ color: LIGHT_COLORS.red });
  });
});

describe('Undo', () => {
  it.each(['Done', 'Skip'])(
    'restores the task and its original end after %s',
    async buttonName => {
      await renderRun('08:05');
      await pressButton(buttonName);
      await advanceTime(4000);

      await pressButton('Undo');

      expect(getHeading('Shower')).toBeOnTheScreen();
      expect(getCountdownText()).toBe('9:56');
    },
  );

  it('is removed after 5 seconds', async () => {
    await renderRun('08:05');
    await pressButton('Done');

    await advanceTime(5000);

    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });

  it('returns from "Time to leave" to the last task', async () => {
    await renderRun('08:27', { actualDurationsMin: [15, 10] });
    await pressButton('Done');

    await pressButton('Undo');

    expect(getHeading('Pack bag')).toBeOnTheScreen();
    expect(getCountdownText()).toBe('3:00');
  });
});

describe('Stop', () => {
  it('keeps the run if cancelled', async () => {
    await renderRun('08:05');
    await pressButton('Stop');

    await pressButton('Keep going');

    expect(getCountdownText()).toBe('10:00');
  });

  it.each([
    ['08:59', /Planned/],
    ['09:00', /Missed/],
  ])(
    'at %s returns to Home with the status %s',
    async (timeText, expectedStatus) => {
      await renderRun(timeText, { actualDurationsMin: [15] });
      await pressButton('Stop');

      await pressButton('Stop and reset');

      expect(getButton('Work')).toHaveTextContent(expectedStatus);
    },
  );

  it('makes the next run begin with the first task', async () => {
    await renderRun('08:20', { actualDurationsMin: [15] });
    await pressButton('Stop');
    await pressButton('Stop and reset');

    await pressButton('Start now');

    expect(getHeading('Shower')).toBeOnTheScreen();
    expect(getCountdownText()).toBe('15:00');
  });
});

describe('a countdown tick', () => {
  it('re-renders only the two countdowns', async () => {
    await renderRun('08:05:10');
    const texts = screen.getAllByText(/./, { includeHiddenElements: true });
    const previousProps = texts.map(text => text.props);

    await advanceTime(1000);

    // An element receives a new props object each time its parent renders.
    const renderedTexts = texts.filter(
      (text, index) => text.props !== previousProps[index],
    );
    expect(renderedTexts.map(getTextContent)).toEqual([
      '9:49',
      'until 08:15',
      'Leave by 08:40',
      '34m 49s',
      '10 min to spare',
    ]);
  });

  it('writes nothing, also across a minute boundary', async () => {
    const { services } = await renderRun('08:05:58');
    const writtenKeys = recordChangedKeys(services);

    await advanceTime(4000);

    expect(writtenKeys).toEqual([]);
  });
});
