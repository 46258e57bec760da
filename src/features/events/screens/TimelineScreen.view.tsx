import {
  AppBar,
  ScreenLayout,
  ScreenScrollView,
  TitledSection,
} from '../../../components/common';
import {
  AppButton,
  AppIcon,
  IconButton,
  ListRow,
  RowPanel,
  TextButton,
} from '../../../components/ui';
import {
  faPen,
  faPlay,
  faRepeat,
  faRotateRight,
  faTrashCan,
} from '../../../components/ui/icons';
import { isEventOpen } from '../../../core/events/status';
import { resetTask } from '../../../core/events/tasks';
import { formatWeekdays } from '../../../core/time/timeFormat';
import { PastRunSummary } from '../components/timeline/PastRunSummary';
import {
  TimelineHeader,
  type TimelineHeaderProps,
} from '../components/timeline/TimelineHeader';
import { TimelinePanel } from '../components/timeline/TimelinePanel';

interface TimelineScreenViewProps extends TimelineHeaderProps {
  onBack(): void;
  onEdit(): void;
  onDelete(): void;
  onSkipNext(): void;
  onStart(): void;
  onPlanAgain(): void;
}

export function TimelineScreenView({
  event,
  clock,
  ...props
}: TimelineScreenViewProps) {
  const isOpen = isEventOpen(event);
  const actions = (
    <>
      {isOpen && (
        <IconButton
          icon={faPen}
          iconSize={18}
          label="Edit"
          onPress={props.onEdit}
        />
      )}
      <IconButton icon={faTrashCan} label="Delete" onPress={props.onDelete} />
    </>
  );
  const footer = isOpen ? (
    <AppButton
      label={event.status === 'active' ? 'Resume' : 'Start now'}
      icon={faPlay}
      onPress={props.onStart}
    />
  ) : (
    <AppButton
      label="Plan again"
      icon={faRotateRight}
      onPress={props.onPlanAgain}
    />
  );

  return (
    <ScreenLayout
      appBar={
        <AppBar title={event.title} onBack={props.onBack} actions={actions} />
      }
      footer={footer}
    >
      <ScreenScrollView>
        <TimelineHeader
          event={event}
          clock={clock}
          areRemindersOff={props.areRemindersOff}
        />
        {isOpen && event.recurrence && (
          <RowPanel>
            <ListRow
              title={formatWeekdays(event.recurrence.weekdays)}
              leading={<AppIcon icon={faRepeat} size={16} color="accent" />}
              trailing={
                event.status === 'planned' && (
                  <TextButton label="Skip next" onPress={props.onSkipNext} />
                )
              }
            />
          </RowPanel>
        )}
        {event.status === 'done' && <PastRunSummary event={event} />}
        {isOpen ? (
          <TimelinePanel event={event} clock={clock} />
        ) : (
          <TitledSection title="The plan">
            <TimelinePanel
              event={{ ...event, tasks: event.tasks.map(resetTask) }}
              clock={clock}
            />
          </TitledSection>
        )}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
