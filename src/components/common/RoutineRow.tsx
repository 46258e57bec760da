import { formatTaskSummary } from '../../core/events/taskSummary';
import type { Routine } from '../../core/types';
import { DisclosureIcon, IconTile, ListRow, ProBadge } from '../ui';
import { getOccasionIcon } from './iconLookup';

interface RoutineRowProps {
  routine: Routine;
  isPro: boolean;
  onPress(routine: Routine): void;
}

export function RoutineRow({ routine, isPro, onPress }: RoutineRowProps) {
  return (
    <ListRow
      title={routine.name}
      subtitle={formatTaskSummary(routine.tasks)}
      leading={
        <IconTile
          icon={getOccasionIcon(routine.id)}
          tone={routine.isPremium ? 'pro' : 'accent'}
        />
      }
      trailing={routine.isPremium && !isPro ? <ProBadge /> : <DisclosureIcon />}
      onPress={() => onPress(routine)}
    />
  );
}
