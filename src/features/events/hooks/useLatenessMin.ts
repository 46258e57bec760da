import { getLatenessMin } from '../../../core/guidedPrep/projection';
import type { PrepEvent } from '../../../core/types';
import { useClockValue } from '../../../hooks';

export function useLatenessMin(event: PrepEvent): number {
  return useClockValue(now => getLatenessMin(event, now));
}
