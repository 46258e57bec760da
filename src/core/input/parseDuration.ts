import { normalizeNumericInput } from '../../utils/text';
import { isInRange, type MinutesLimit } from './limits';

const HOUR_UNIT = '(?:h|hrs?|hours?)\\.?';
const MINUTE_UNIT = '(?:m|mins?|minutes?)\\.?';
const MINUTES_PATTERN = new RegExp(`^(\\d+) ?(?:${MINUTE_UNIT})?$`);
const HOURS_AND_MINUTES_PATTERN = new RegExp(
  `^(\\d+) ?${HOUR_UNIT}(?:,? ?(?:and )?([0-5]?\\d) ?(?:${MINUTE_UNIT})?)?$`,
);
const COLON_PATTERN = /^(\d+) ?: ?([0-5]\d)$/;
const DECIMAL_HOURS_PATTERN = new RegExp(`^(\\d*[.,]\\d{1,2}) ?${HOUR_UNIT}$`);

type MinutesInputResult =
  { isValid: true; minutes: number } | { isValid: false; message: string };

/** Returns whole minutes, or null if text is not a duration. */
export function parseDurationMinutes(text: string): number | null {
  const input = normalizeNumericInput(text);

  const minutesMatch = MINUTES_PATTERN.exec(input);
  if (minutesMatch) {
    return Number(minutesMatch[1]);
  }

  const hoursMatch =
    HOURS_AND_MINUTES_PATTERN.exec(input) ?? COLON_PATTERN.exec(input);
  if (hoursMatch) {
    return Number(hoursMatch[1]) * 60 + Number(hoursMatch[2] ?? 0);
  }

  const decimalMatch = DECIMAL_HOURS_PATTERN.exec(input);
  if (decimalMatch) {
    // Integer hundredths avoid floating-point error: 2.05 * 60 is not 123.
    const hours = Number(decimalMatch[1].replace(',', '.'));
    const minutes = (Math.round(hours * 100) * 60) / 100;
    return Number.isInteger(minutes) ? minutes : null;
  }
  return null;
}

/** Parses the text of a minutes field and checks it against limit. */
export function validateMinutesInput(
  text: string,
  limit: MinutesLimit,
): MinutesInputResult {
  const minutes = parseDurationMinutes(text);
  if (minutes === null) {
    return { isValid: false, message: 'Try 15 or 1h 30' };
  }
  return isInRange(minutes, limit)
    ? { isValid: true, minutes }
    : { isValid: false, message: limit.message };
}
