import { fireEvent, screen, within } from '@testing-library/react-native';
import { openBlankEditor } from '../../../dev/testing/screenNavigation';
import { getButton, queryButton } from '../../../dev/testing/screenQueries';
import {
  advanceTime,
  enterMinutes,
  performAccessibilityAction,
  pressButton,
  pressReturn,
  runAndRender,
  typeText,
} from '../../../dev/testing/userActions';

const WHEEL_ROW_HEIGHT = 44;

/** The draft arrives today at 10:00 and has a buffer of 10 minutes. */
async function openSheet(chipName, seed) {
  await openBlankEditor(seed);
  await pressButton(chipName);
}

function getWheel(name) {
  return screen.getByRole('adjustable', { name });
}

function getWheelRow(wheelName, rowText) {
  return within(getWheel(wheelName)).getByText(rowText, {
    includeHiddenElements: true,
  });
}

describe('minutes sheet', () => {
  beforeEach(() => openSheet('Buffer, 10 min'));

  it('applies a preset in one tap', async () => {
    await pressButton('30 min');

    expect(getButton('Buffer, 30 min')).toBeOnTheScreen();
    expect(queryButton('Set')).not.toBeOnTheScreen();
  });

  it.each([
    ['One minute more', '11'],
    ['One minute less', '9'],
  ])('steps with "%s" from 10 to %s', async (buttonName, expectedText) => {
    await pressButton(buttonName);

    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue(expectedText);
  });

  it('cannot step below the minimum', async () => {
    await typeText('Minutes', '0');

    expect(getButton('One minute less')).toBeDisabled();
  });

  it('applies typed hours and minutes on Return', async () => {
    await typeText('Minutes', '1h30');

    await pressReturn('Minutes');

    expect(getButton('Buffer, 1 h 30 min')).toBeOnTheScreen();
  });

  it.each([
    ['1.5', 'Try 15 or 1h 30'],
    ['121', 'Enter between 0 minutes and 2 hours'],
  ])('rejects "%s" with "%s"', async (text, expectedMessage) => {
    await typeText('Minutes', text);

    await pressButton('Set');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getButton('Buffer, 10 min')).toBeOnTheScreen();
  });

  it('discards typed text on Close', async () => {
    await typeText('Minutes', '25');

    await pressButton('Close');
    await advanceTime(220);
    await pressButton('Buffer, 10 min');

    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('10');
  });
});

describe('limits of the minutes sheet', () => {
  it.each([
    ['Shower duration, 15 min', '0', 'Enter between 1 minute and 4 hours'],
    ['Commute, Add', '601', 'Enter between 0 minutes and 10 hours'],
  ])('"%s" rejects %s', async (chipName, text, expectedMessage) => {
    await openBlankEditor();
    await pressButton('Add Shower');

    await enterMinutes(chipName, text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('24-hour time sheet', () => {
  beforeEach(() => openSheet('Arrival time, 10:00'));

  it('selects a tapped row', async () => {
    await runAndRender(() => fireEvent.press(getWheelRow('Minute', '01')));
    await pressButton('Set');

    expect(getButton('Arrival time, 10:01')).toBeOnTheScreen();
  });

  it('selects the row that is scrolled nearest to the centre', async () => {
    const contentOffset = { y: 16.6 * WHEEL_ROW_HEIGHT };

    await runAndRender(() =>
      fireEvent.scroll(getWheelRow('Hour', '10'), {
        nativeEvent: { contentOffset },
      }),
    );

    expect(screen.getByLabelText('Time')).toHaveDisplayValue('17:00');
  });

  it('wraps the minute wheel without changing the hour', async () => {
    await performAccessibilityAction(getWheel('Minute'), 'decrement');

    expect(screen.getByLabelText('Time')).toHaveDisplayValue('10:59');
  });

  it('moves the wheels to a typed time', async () => {
    await typeText('Time', '1745');

    expect(getWheel('Hour')).toHaveAccessibilityValue({ text: '17' });
    expect(getWheel('Minute')).toHaveAccessibilityValue({ text: '45' });
  });

  it('continues from a typed time when a wheel moves', async () => {
    await typeText('Time', '17:45');

    await performAccessibilityAction(getWheel('Hour'), 'increment');

    expect(screen.getByLabelText('Time')).toHaveDisplayValue('18:45');
  });

  it('rejects text that is not a time', async () => {
    await typeText('Time', '25:00');

    await pressButton('Set');

    expect(screen.getByRole('alert')).toHaveTextContent('Try 08:30 or 17:45');
  });
});

describe('12-hour time sheet', () => {
  beforeEach(() =>
    openSheet('Arrival time, 10:00 AM', {
      configureServices({ device }) {
        device.is24HourClock = false;
      },
    }),
  );

  it('switches to PM with its third wheel', async () => {
    await performAccessibilityAction(getWheel('AM or PM'), 'increment');
    await pressButton('Set');

    expect(getButton('Arrival time, 10:00 PM')).toBeOnTheScreen();
  });

  it('accepts a typed period', async () => {
    await typeText('Time', '12:40 pm');

    await pressReturn('Time');

    expect(getButton('Arrival time, 12:40 PM')).toBeOnTheScreen();
  });
});

describe('date sheet', () => {
  beforeEach(() => openSheet('Date, Today'));

  it('applies Tomorrow in one tap', async () => {
    await pressButton('Tomorrow');

    expect(getButton('Date, Tomorrow')).toBeOnTheScreen();
    expect(queryButton('Close')).not.toBeOnTheScreen();
  });

  it('marks the date of the draft as selected', () => {
    expect(getButton('Monday 11 January')).toBeSelected();
  });

  it('disables past days', () => {
    expect(getButton('Sunday 10 January')).toBeDisabled();
  });

  it('disables the previous month', () => {
    expect(getButton('Previous month')).toBeDisabled();
  });

  it('applies a day of the next month', async () => {
    await pressButton('Next month');

    await pressButton('Sunday 14 February');

    expect(getButton('Date, Sun 14 Feb')).toBeOnTheScreen();
  });
});
