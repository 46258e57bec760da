import { memo } from 'react';
import { View } from 'react-native';
import {
  AppText,
  ClockTimeText,
  ListRow,
  Row,
} from '../../../../components/ui';
import { isEventOpen } from '../../../../core/events/status';
import {
  formatRunResult,
  projectRun,
} from '../../../../core/guidedPrep/projection';
import { getLocalDate } from '../../../../core/time/localTime';
import {
  formatClockTime,
  formatDay,
  formatWeekdays,
} from '../../../../core/time/timeFormat';
import type { PrepEvent } from '../../../../core/types';
import type { LocalClock } from '../../../../hooks';
import {
  createStylesHook,
  SPACING,
  useIsNarrowScreen,
} from '../../../../theme';
import { EventStatusBadge } from '../EventStatusBadge';

interface EventRowProps {
  event: PrepEvent;
  clock: LocalClock;
  onPress(eventId: string): void;
}

function formatSubtitle(event: PrepEvent, clock: LocalClock): string {
  const arrivalText = formatClockTime(event.arrivalAt, clock);
  if (isEventOpen(event)) {
    // A 12-hour time leaves no room for the weekdays on the same line.
    const separator = clock.uses24HourClock ? ' · ' : '\n';
    return event.recurrence
      ? `Arrive ${arrivalText}${separator}${formatWeekdays(event.recurrence.weekdays)}`
      : `Arrive ${arrivalText}`;
  }
  const dayText = formatDay(
    getLocalDate(event.arrivalAt, clock.timeZone),
    clock.today,
  );
  return event.status === 'done'
    ? `${dayText} · ${formatRunResult(projectRun(event, clock.now)).toLowerCase()}`
    : `${dayText} · arrive ${arrivalText}`;
}

function StartTimeColumn({ event, clock }: Omit<EventRowProps, 'onPress'>) {
  const styles = useStyles();
  const arrivalDate = getLocalDate(event.arrivalAt, clock.timeZone);
  return (
    <View style={[styles.column, !clock.uses24HourClock && styles.wideColumn]}>
      <ClockTimeText
        text={formatClockTime(event.startAt, clock, arrivalDate)}
        variant="title"
        color="accent"
      />
      <AppText variant="detail" color="textSecondary">
        start
      </AppText>
    </View>
  );
}

export const EventRow = memo(({ event, clock, onPress }: EventRowProps) => {
  const styles = useStyles();
  const isOpen = isEventOpen(event);
  const isBadgeBelow = useIsNarrowScreen() && isOpen;
  const badge = <EventStatusBadge status={event.status} />;
  return (
    <ListRow
      title={event.title}
      subtitle={formatSubtitle(event, clock)}
      leading={isOpen && <StartTimeColumn event={event} clock={clock} />}
      trailing={!isBadgeBelow && badge}
      onPress={() => onPress(event.id)}
    >
      {isBadgeBelow && <Row style={styles.badgeRow}>{badge}</Row>}
    </ListRow>
  );
});

const useStyles = createStylesHook(colors => ({
  column: {
    minWidth: 62,
    paddingRight: SPACING.s,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  badgeRow: { marginTop: SPACING.xs },
  wideColumn: { minWidth: 80 },
}));
