import type { CountdownLevel } from '../../core/guidedPrep/countdown';

interface LevelDisplay {
  hue: 'green' | 'amber' | 'red';
  /** Repeats the meaning of the colour in words. */
  warning: string | null;
}

export const LEVEL_DISPLAY: Record<CountdownLevel, LevelDisplay> = {
  green: { hue: 'green', warning: null },
  amber: { hue: 'amber', warning: 'Past halfway' },
  red: { hue: 'red', warning: 'Time to wrap up' },
  overrun: { hue: 'red', warning: 'Overrun' },
};
