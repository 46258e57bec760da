import {
  ALL_WEEKDAYS,
  findNextDate,
  getLocalDate,
  toInstant,
  toWallClockTime,
} from '../time/localTime';
import type {
  LocalDate,
  PrepEvent,
  TaskDraft,
  TimeZone,
  Weekday,
} from '../types';

/** The fields that a draft and its event hold unchanged. */
type CopiedEventFields = Pick<
  PrepEvent,
  | 'id'
  | 'bufferMin'
  | 'reminderLeadMin'
  | 'routineId'
  | 'destinationLabel'
  | 'travelMode'
  | 'source'
  | 'calendarId'
  | 'calendarEventId'
  | 'calendarStartAt'
>;

/** The contents of the Event Editor. */
export interface EventDraft extends CopiedEventFields {
  title: string;
  /** Null until the user picks a date. */
  date: LocalDate | null;
  minuteOfDay: number;
  /** The arrival that applies while date and minuteOfDay agree with it. */
  initialArrivalAt: number;
  /** Empty if the event does not repeat. */
  repeatWeekdays: Weekday[];
  tasks: TaskDraft[];
  commuteMin: number | null;
  /** True if the draft edits a run in progress, whose date never rolls forward. */
  isActive: boolean;
}

export interface DraftArrival {
  date: LocalDate;
  arrivalAt: number;
}

export function pickCopiedFields(fields: CopiedEventFields): CopiedEventFields {
  return {
    id: fields.id,
    bufferMin: fields.bufferMin,
    reminderLeadMin: fields.reminderLeadMin,
    routineId: fields.routineId,
    destinationLabel: fields.destinationLabel,
    travelMode: fields.travelMode,
    source: fields.source,
    calendarId: fields.calendarId,
    calendarEventId: fields.calendarEventId,
    calendarStartAt: fields.calendarStartAt,
  };
}

export function resolveDraftArrival(
  draft: EventDraft,
  now: number,
  timeZone: TimeZone,
): DraftArrival {
  const { minuteOfDay, repeatWeekdays, initialArrivalAt } = draft;
  const initialTime = toWallClockTime(initialArrivalAt, timeZone);
  const isTimeUnchanged = minuteOfDay === initialTime.minuteOfDay;
  const followsWeekdays = repeatWeekdays.length > 0 && !draft.isActive;

  let { date } = draft;
  if (date === null || followsWeekdays) {
    const defaultDate = isTimeUnchanged
      ? initialTime.date
      : getLocalDate(now, timeZone);
    const earliest = { date: date ?? defaultDate, minuteOfDay };
    const weekdays = followsWeekdays ? repeatWeekdays : ALL_WEEKDAYS;
    date = findNextDate(earliest, weekdays, now, timeZone);
  }

  const arrivalAt =
    isTimeUnchanged && date === initialTime.date
      ? initialArrivalAt
      : toInstant({ date, minuteOfDay }, timeZone);
  return { date, arrivalAt };
}

/**
 * Sets the weekdays of a draft that edits a planned series. An added weekday
 * applies from now on, so it can precede the planned occurrence.
 */
export function setSeriesWeekdays(
  draft: EventDraft,
  repeatWeekdays: Weekday[],
  now: number,
  timeZone: TimeZone,
): EventDraft {
  const addedWeekdays = repeatWeekdays.filter(
    weekday => !draft.repeatWeekdays.includes(weekday),
  );
  if (addedWeekdays.length === 0 || draft.date === null) {
    return { ...draft, repeatWeekdays };
  }
  const earliest = { ...draft, date: getLocalDate(now, timeZone) };
  const addedDate = findNextDate(earliest, addedWeekdays, now, timeZone);
  const date = addedDate < draft.date ? addedDate : draft.date;
  return { ...draft, repeatWeekdays, date };
}
