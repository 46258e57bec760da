import { padTwoDigits } from '../../utils/text';
import { Row } from '../ui';
import { ValueWheel } from './ValueWheel';

function listPaddedNumbers(count: number): string[] {
  return Array.from({ length: count }, (_, index) => padTwoDigits(index));
}

const HOUR_TEXTS_24 = listPaddedNumbers(24);
const HOUR_TEXTS_12 = Array.from({ length: 12 }, (_, index) =>
  String(index || 12),
);
const MINUTE_TEXTS = listPaddedNumbers(60);
const PERIOD_TEXTS = ['AM', 'PM'];

interface TimeWheelsProps {
  minuteOfDay: number;
  uses24HourClock: boolean;
  /** Takes an updater, because two wheels can move between two renders. */
  onChange(updateMinuteOfDay: (minuteOfDay: number) => number): void;
}

export function TimeWheels({
  minuteOfDay,
  uses24HourClock,
  onChange,
}: TimeWheelsProps) {
  function renderWheel(
    label: string,
    rowTexts: string[],
    minutesPerRow: number,
  ) {
    const getIndex = (minutes: number) =>
      Math.floor(minutes / minutesPerRow) % rowTexts.length;
    return (
      <ValueWheel
        label={label}
        rowTexts={rowTexts}
        selectedIndex={getIndex(minuteOfDay)}
        onSelect={index =>
          onChange(
            minutes => minutes + (index - getIndex(minutes)) * minutesPerRow,
          )
        }
      />
    );
  }

  return (
    <Row gap="s">
      {renderWheel('Hour', uses24HourClock ? HOUR_TEXTS_24 : HOUR_TEXTS_12, 60)}
      {renderWheel('Minute', MINUTE_TEXTS, 1)}
      {!uses24HourClock && renderWheel('AM or PM', PERIOD_TEXTS, 12 * 60)}
    </Row>
  );
}
