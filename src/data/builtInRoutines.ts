import type { Routine } from '../core/types';
import { PREMIUM_ROUTINES } from './premiumRoutines';
import { TEMPLATES } from './templates';

/** Every bundled routine to which an event's routineId can refer. */
export const BUILT_IN_ROUTINES: Routine[] = [
  ...PREMIUM_ROUTINES,
  ...TEMPLATES.map(template => template.routine),
];
