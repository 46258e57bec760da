import { normalizeNumericInput } from '../../utils/text';

const TIME_PATTERN =
  /^(\d{1,2})(?: ?[:.,h]? ?([0-5]\d)|h)? ?(?:([ap])\.? ?m?\.?)?$/;

type DayPeriod = 'AM' | 'PM';

const PERIODS_BY_LETTER: Record<string, DayPeriod> = { a: 'AM', p: 'PM' };

/**
 * Returns minutes after midnight for "9", "930", "9:30", "9.30 pm" or "21h30", or
 * null. defaultPeriod applies to an hour in 1..12 with no leading zero or period.
 */
export function parseTimeOfDay(
  text: string,
  defaultPeriod?: DayPeriod,
): number | null {
  const match = TIME_PATTERN.exec(normalizeNumericInput(text));
  if (!match) {
    return null;
  }
  const [, hourText, minuteText = '0', periodLetter] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  const typedPeriod: DayPeriod | undefined = PERIODS_BY_LETTER[periodLetter];
  if (hour > 23 || (hour > 12 && typedPeriod === 'AM')) {
    return null;
  }

  const is24HourNotation = hour > 12 || hourText.startsWith('0');
  const period = typedPeriod ?? (is24HourNotation ? undefined : defaultPeriod);
  if (!period) {
    return hour * 60 + minute;
  }
  return ((hour % 12) + (period === 'PM' ? 12 : 0)) * 60 + minute;
}
