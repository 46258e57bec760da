import { AppIcon, AppText, Column, Row } from '../../../../components/ui';
import { faBell, faBellSlash } from '../../../../components/ui/icons';
import { getReminderAt } from '../../../../core/events/schedule';
import {
  formatLateness,
  formatRunMargin,
  formatRunResult,
  projectRun,
} from '../../../../core/guidedPrep/projection';
import { formatTimeRemaining } from '../../../../core/time/durationFormat';
import { getLocalDate } from '../../../../core/time/localTime';
import {
  formatClockTime,
  formatDayWithDate,
} from '../../../../core/time/timeFormat';
import type { PrepEvent } from '../../../../core/types';
import type { LocalClock } from '../../../../hooks';
import {
  createStylesHook,
  RADII,
  SPACING,
  type ColorName,
} from '../../../../theme';
import { useLatenessMin } from '../../hooks/useLatenessMin';
import { EventStatusBadge } from '../EventStatusBadge';

export interface TimelineHeaderProps {
  event: PrepEvent;
  clock: LocalClock;
  areRemindersOff: boolean;
}

interface Headline {
  prefix?: string;
  text: string;
  color: ColorName;
}

function getHeadline(
  event: PrepEvent,
  latenessMin: number,
  now: number,
): Headline {
  if (latenessMin > 0) {
    return { text: formatLateness(latenessMin), color: 'red' };
  }
  const projection = projectRun(event, now);
  switch (event.status) {
    case 'planned':
      return now < event.startAt
        ? {
            prefix: 'Start in ',
            text: formatTimeRemaining(event.startAt - now),
            color: 'accent',
          }
        : { text: 'Time to get going', color: 'accent' };
    case 'active':
      return {
        text: formatRunMargin(projection),
        color: 'text',
      };
    case 'done':
      return { text: formatRunResult(projection), color: 'text' };
    default:
      return { text: 'This one slipped by', color: 'text' };
  }
}

function ReminderPill({ event, clock, areRemindersOff }: TimelineHeaderProps) {
  const styles = useStyles();
  const reminderAt = getReminderAt(event);
  if (reminderAt <= clock.now) {
    return null;
  }
  const arrivalDate = getLocalDate(event.arrivalAt, clock.timeZone);
  const text = areRemindersOff
    ? 'Off'
    : formatClockTime(reminderAt, clock, arrivalDate);
  return (
    <Row
      accessible
      aria-label={`Reminder: ${text}`}
      gap="s"
      style={styles.pill}
    >
      <AppIcon icon={areRemindersOff ? faBellSlash : faBell} size={14} />
      <AppText variant="caption">{text}</AppText>
    </Row>
  );
}

export function TimelineHeader(props: TimelineHeaderProps) {
  const { event, clock } = props;
  const styles = useStyles();
  const latenessMin = useLatenessMin(event);
  const { prefix, text, color } = getHeadline(event, latenessMin, clock.now);
  return (
    <Row gap="s" canWrap style={styles.header}>
      <Column style={styles.texts}>
        <AppText variant="detail" color="textSecondary">
          {formatDayWithDate(
            getLocalDate(event.arrivalAt, clock.timeZone),
            clock.today,
          )}
        </AppText>
        <AppText role="heading" variant="heading">
          {prefix}
          <AppText variant="heading" color={color}>
            {text}
          </AppText>
        </AppText>
      </Column>
      {event.status === 'planned' ? (
        <ReminderPill {...props} />
      ) : (
        <EventStatusBadge status={event.status} />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  header: { paddingHorizontal: SPACING.xs },
  texts: { flexGrow: 1, flexShrink: 1 },
  pill: {
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.panel,
  },
}));
