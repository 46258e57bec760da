import { getTaskIcon, getTravelIcon } from '../../../../components/common';
import { Panel } from '../../../../components/ui';
import {
  faCheck,
  faDoorOpen,
  faForward,
  faHourglassHalf,
  faLocationDot,
  faPlay,
} from '../../../../components/ui/icons';
import {
  buildTaskSlots,
  getLeaveAt,
  type TaskSlot,
} from '../../../../core/events/schedule';
import { projectRun } from '../../../../core/guidedPrep/projection';
import { getLocalDate } from '../../../../core/time/localTime';
import { formatClockTime } from '../../../../core/time/timeFormat';
import { MINUTE_MS } from '../../../../core/time/units';
import type { PrepEvent, TaskState } from '../../../../core/types';
import type { LocalClock } from '../../../../hooks';
import { useLatenessMin } from '../../hooks/useLatenessMin';
import { TimelineBlock, type TimelineBlockProps } from './TimelineBlock';
import { TimelineMilestone, TimelineRow } from './TimelineRow';

const BLOCK_PROPS_BY_STATE: Record<TaskState, Partial<TimelineBlockProps>> = {
  pending: { tone: 'accent' },
  running: { tone: 'filled', detail: 'Now' },
  done: { icon: faCheck, detail: 'Finished' },
  skipped: { icon: faForward, detail: 'Skipped' },
};

function TaskBlock({ slot: { task, startAt, endAt } }: { slot: TaskSlot }) {
  return (
    <TimelineBlock
      name={task.name}
      icon={getTaskIcon(task.name)}
      durationMin={Math.max(0, Math.round((endAt - startAt) / MINUTE_MS))}
      {...BLOCK_PROPS_BY_STATE[task.state]}
    />
  );
}

export function TimelinePanel({
  event,
  clock,
}: {
  event: PrepEvent;
  clock: LocalClock;
}) {
  const latenessMin = useLatenessMin(event);
  const slots = buildTaskSlots(event, clock.now);
  const { readyAt, bufferRemainingMin } = projectRun(event, clock.now);
  const arrivalDate = getLocalDate(event.arrivalAt, clock.timeZone);
  const { uses24HourClock } = clock;

  function getTimeProps(instant: number) {
    return {
      timeText: formatClockTime(instant, clock, arrivalDate),
      uses24HourClock,
    };
  }

  function getProjectedTimeProps(plannedAt: number) {
    return {
      ...getTimeProps(plannedAt + latenessMin * MINUTE_MS),
      warning:
        latenessMin > 0
          ? `Planned ${getTimeProps(plannedAt).timeText}`
          : undefined,
    };
  }

  return (
    <Panel>
      <TimelineMilestone
        title="Start getting ready"
        icon={faPlay}
        line="solid"
        {...getTimeProps(slots[0].startAt)}
      />
      {slots.map(slot => (
        <TimelineRow
          key={slot.task.id}
          line="solid"
          {...getTimeProps(slot.startAt)}
        >
          <TaskBlock slot={slot} />
        </TimelineRow>
      ))}
      {bufferRemainingMin > 0 && (
        <TimelineRow line="dashed" {...getTimeProps(readyAt)}>
          <TimelineBlock
            name="Buffer"
            icon={faHourglassHalf}
            durationMin={bufferRemainingMin}
          />
        </TimelineRow>
      )}
      <TimelineMilestone
        title="Leave"
        icon={faDoorOpen}
        line="dashed"
        {...getProjectedTimeProps(getLeaveAt(event))}
      />
      <TimelineRow line="dashed" timeText="" uses24HourClock={uses24HourClock}>
        <TimelineBlock
          name="Commute"
          detail={event.destinationLabel}
          icon={getTravelIcon(event.travelMode)}
          durationMin={event.commuteMin}
        />
      </TimelineRow>
      <TimelineMilestone
        title="Arrive"
        icon={faLocationDot}
        line="none"
        {...getProjectedTimeProps(event.arrivalAt)}
      />
    </Panel>
  );
}
