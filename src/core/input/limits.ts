export interface IntegerRange {
  min: number;
  max: number;
}

/** A range of minutes, with the message shown for a value outside it. */
export interface MinutesLimit extends IntegerRange {
  message: string;
}

export const TASK_DURATION_LIMIT: MinutesLimit = {
  min: 1,
  max: 240,
  message: 'Enter between 1 minute and 4 hours',
};

export const COMMUTE_LIMIT: MinutesLimit = {
  min: 0,
  max: 600,
  message: 'Enter between 0 minutes and 10 hours',
};

export const BUFFER_LIMIT: MinutesLimit = {
  min: 0,
  max: 120,
  message: 'Enter between 0 minutes and 2 hours',
};

export const MAX_TASK_COUNT = 30;
export const MAX_TITLE_LENGTH = 60;
/** Applies to task names and routine names. */
export const MAX_NAME_LENGTH = 40;
export const REMINDER_LEAD_OPTIONS_MIN = [0, 5, 10] as const;

export function isInRange(value: number, { min, max }: IntegerRange): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}
