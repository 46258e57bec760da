import { useMemo } from 'react';
import { useStoreValue } from '../contexts';
import {
  computeLearnedDurations,
  type LearnedDurations,
} from '../core/history/learnedDurations';

export function useLearnedDurations(): LearnedDurations {
  const pastEvents = useStoreValue(state => state.pastEvents);
  return useMemo(() => computeLearnedDurations(pastEvents), [pastEvents]);
}
