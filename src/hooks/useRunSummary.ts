import type { RunSummaryProps } from '../components/common';
import { useActions, useStoreValue, useToast } from '../contexts';
import { buildDurationUpdate } from '../core/history/durationUpdate';
import { getSuggestedDurationMin } from '../core/history/learnedDurations';
import { formatDurationMin } from '../core/time/durationFormat';
import type { EventTask, PrepEvent } from '../core/types';
import { useLearnedDurations } from './useLearnedDurations';

export function useRunSummary(pastEvent: PrepEvent): RunSummaryProps {
  const { acceptLearnedDuration } = useActions();
  const showToast = useToast();
  const openEvents = useStoreValue(state => state.openEvents);
  const routines = useStoreValue(state => state.routines);
  const learnedDurations = useLearnedDurations();

  /** Returns null unless accepting the suggestion would change a record. */
  function getApplicableSuggestionMin(task: EventTask): number | null {
    const durationMin = getSuggestedDurationMin(task, learnedDurations);
    if (durationMin === null) {
      return null;
    }
    const { routine, nextOccurrence } = buildDurationUpdate(
      pastEvent,
      { name: task.name, durationMin },
      { openEvents, routines },
      pastEvent.updatedAt,
    );
    return routine || nextOccurrence ? durationMin : null;
  }

  return {
    rows: pastEvent.tasks.map(task => ({
      task,
      suggestedMin: getApplicableSuggestionMin(task),
    })),
    onAcceptSuggestion(suggestion) {
      acceptLearnedDuration(pastEvent, suggestion);
      showToast(
        `${suggestion.name} gets ${formatDurationMin(suggestion.durationMin)} next time`,
      );
    },
  };
}
