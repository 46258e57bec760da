import { buildTaskSlots, getLeaveAt } from '../events/schedule';
import { formatDurationMin } from '../time/durationFormat';
import { ceilToStep, MINUTE_MS } from '../time/units';
import type { PrepEvent } from '../types';
import { startEvent } from './transitions';

interface RunProjection {
  /** The end of the last task: projected while active, actual once done. */
  readyAt: number;
  /** Rounded to the nearest minute. */
  bufferRemainingMin: number;
  /** Rounded up. */
  latenessMin: number;
}

export function projectRun(event: PrepEvent, now: number): RunProjection {
  const readyAt = buildTaskSlots(event, now).at(-1)?.endAt ?? now;
  const marginMin = (getLeaveAt(event) - readyAt) / MINUTE_MS;
  return {
    readyAt,
    bufferRemainingMin: Math.round(Math.max(0, marginMin)),
    latenessMin: Math.ceil(Math.max(0, -marginMin)),
  };
}

/** For a planned event, assumes a start at now. Returns 0 for a past event. */
export function getLatenessMin(event: PrepEvent, now: number): number {
  const run = event.status === 'planned' ? startEvent(event, now) : event;
  return run.status === 'active' ? projectRun(run, now).latenessMin : 0;
}

/** Returns the arrival, rounded up to a minute, of a user who has not left by now. */
export function getProjectedArrivalAt(event: PrepEvent, now: number): number {
  const { readyAt } = projectRun(event, now);
  const departureAt = Math.max(getLeaveAt(event), readyAt, now);
  return ceilToStep(departureAt, MINUTE_MS) + event.commuteMin * MINUTE_MS;
}

export function formatLateness(latenessMin: number): string {
  return `${formatDurationMin(latenessMin)} late`;
}

/** "2 min late", "10 min to spare" or "Right on time". */
export function formatRunMargin(projection: RunProjection): string {
  if (projection.latenessMin > 0) {
    return formatLateness(projection.latenessMin);
  }
  return projection.bufferRemainingMin > 0
    ? `${formatDurationMin(projection.bufferRemainingMin)} to spare`
    : 'Right on time';
}

/** "Ready 2 min late", "Ready with 6 min to spare" or "Ready right on time". */
export function formatRunResult(projection: RunProjection): string {
  const prefix = projection.bufferRemainingMin > 0 ? 'Ready with' : 'Ready';
  return `${prefix} ${formatRunMargin(projection).toLowerCase()}`;
}
