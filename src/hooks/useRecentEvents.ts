import { useMemo } from 'react';
import { useStoreValue } from '../contexts';
import { sortEventsByRecency } from '../core/history/recentInput';
import type { PrepEvent } from '../core/types';

export function useRecentEvents(): PrepEvent[] {
  const openEvents = useStoreValue(state => state.openEvents);
  const pastEvents = useStoreValue(state => state.pastEvents);
  return useMemo(
    () => sortEventsByRecency({ openEvents, pastEvents }),
    [openEvents, pastEvents],
  );
}
