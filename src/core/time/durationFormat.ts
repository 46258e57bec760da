import { formatCount, padTwoDigits } from '../../utils/text';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './units';

function splitSeconds(totalSeconds: number) {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** "45 min", "1 h" or "1 h 5 min". */
export function formatDurationMin(durationMin: number): string {
  const { hours, minutes } = splitSeconds(durationMin * 60);
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "45 min", "1 h" or "1 h 05". */
export function formatCompactDuration(durationMin: number): string {
  const { hours, minutes } = splitSeconds(durationMin * 60);
  return hours === 0 || minutes === 0
    ? formatDurationMin(durationMin)
    : `${hours} h ${padTwoDigits(minutes)}`;
}

/** "42 min" or "3 h 5 min", rounded up; from 24 hours "1 day 16 h", rounded down. */
export function formatTimeRemaining(remainingMs: number): string {
  if (remainingMs < DAY_MS) {
    return formatDurationMin(Math.ceil(remainingMs / MINUTE_MS));
  }
  const daysText = formatCount(Math.floor(remainingMs / DAY_MS), 'day');
  const hourCount = Math.floor((remainingMs % DAY_MS) / HOUR_MS);
  return hourCount === 0 ? daysText : `${daysText} ${hourCount} h`;
}

/** "7:24" or "1:05:00"; "+3:10" if remainingMs is negative. Seconds round up. */
export function formatTaskCountdown(remainingMs: number): string {
  const { hours, minutes, seconds } = splitSeconds(
    Math.ceil(Math.abs(remainingMs) / SECOND_MS),
  );
  const sign = remainingMs < 0 ? '+' : '';
  return hours === 0
    ? `${sign}${minutes}:${padTwoDigits(seconds)}`
    : `${sign}${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

/** "22m 24s" or "1h 05m"; "Leave now" if remainingMs is not positive. */
export function formatLeaveCountdown(remainingMs: number): string {
  if (remainingMs <= 0) {
    return 'Leave now';
  }
  const { hours, minutes, seconds } = splitSeconds(
    Math.ceil(remainingMs / SECOND_MS),
  );
  return hours === 0
    ? `${minutes}m ${padTwoDigits(seconds)}s`
    : `${hours}h ${padTwoDigits(minutes)}m`;
}
