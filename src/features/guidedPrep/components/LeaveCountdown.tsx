import { StyleSheet } from 'react-native';
import { AppText, Column, Row, ToneBadge } from '../../../components/ui';
import { getLeaveAt } from '../../../core/events/schedule';
import {
  formatRunMargin,
  projectRun,
} from '../../../core/guidedPrep/projection';
import { formatLeaveCountdown } from '../../../core/time/durationFormat';
import { formatClockTime } from '../../../core/time/timeFormat';
import { SECOND_MS } from '../../../core/time/units';
import type { PrepEvent } from '../../../core/types';
import { useCurrentTime, useLocalClock } from '../../../hooks';
import { SPACING } from '../../../theme';

export function LeaveCountdown({ event }: { event: PrepEvent }) {
  const clock = useLocalClock();
  const now = useCurrentTime(SECOND_MS);
  const leaveAt = getLeaveAt(event);
  const projection = projectRun(event, now);
  const isLate = projection.latenessMin > 0;
  const leaveText = `Leave by ${formatClockTime(leaveAt, clock, clock.today)}`;
  const marginText = formatRunMargin(projection);
  return (
    <Row
      accessible
      aria-label={`${leaveText}, ${marginText}`}
      justify="space-between"
      canWrap
      style={styles.row}
    >
      <Column>
        <AppText variant="detail" color="textSecondary">
          {leaveText}
        </AppText>
        <AppText
          testID="leave-countdown"
          variant="heading"
          color={isLate || now >= leaveAt ? 'red' : 'text'}
          isTabular
        >
          {formatLeaveCountdown(leaveAt - now)}
        </AppText>
      </Column>
      <ToneBadge text={marginText} tone={isLate ? 'red' : 'green'} isLarge />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.xs },
});
