import { StyleSheet } from 'react-native';
import { CaptionedTime, getTravelIcon } from '../../../components/common';
import {
  AppIcon,
  AppText,
  Column,
  ConnectorLine,
  Panel,
  Row,
} from '../../../components/ui';
import { getLeaveAt } from '../../../core/events/schedule';
import { formatDurationMin } from '../../../core/time/durationFormat';
import { formatClockTime } from '../../../core/time/timeFormat';
import type { PrepEvent } from '../../../core/types';
import type { LocalClock } from '../../../hooks';
import { SPACING } from '../../../theme';

export interface CommutePanelProps {
  event: PrepEvent;
  clock: LocalClock;
  projectedArrivalAt: number;
}

export function CommutePanel({
  event,
  clock,
  projectedArrivalAt,
}: CommutePanelProps) {
  return (
    <Panel style={styles.panel}>
      <Row gap="s" canWrap>
        <CaptionedTime
          caption="Leave by"
          timeText={formatClockTime(getLeaveAt(event), clock, clock.today)}
        />
        <Column align="center" gap="xs" style={styles.commute}>
          <AppIcon icon={getTravelIcon(event.travelMode)} color="accent" />
          <ConnectorLine isDashed style={styles.line} />
          <AppText variant="detail" color="textSecondary">
            {formatDurationMin(event.commuteMin)}
          </AppText>
        </Column>
        <CaptionedTime
          caption="Arrive"
          timeText={formatClockTime(projectedArrivalAt, clock, clock.today)}
          color={projectedArrivalAt > event.arrivalAt ? 'red' : 'text'}
          align="flex-end"
        />
      </Row>
      {event.destinationLabel ? (
        <AppText variant="detail" color="textSecondary" align="center">
          {event.destinationLabel}
        </AppText>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.s },
  commute: { flexGrow: 1 },
  line: { alignSelf: 'stretch' },
});
