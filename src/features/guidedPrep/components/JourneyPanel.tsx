import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { CaptionedTime, getTravelIcon } from '../../../components/common';
import { AppIcon, AppText, Column, Panel, Row } from '../../../components/ui';
import { getLeaveAt } from '../../../core/events/schedule';
import { formatDurationMin } from '../../../core/time/durationFormat';
import { formatClockTime } from '../../../core/time/timeFormat';
import type { PrepEvent } from '../../../core/types';
import type { LocalClock } from '../../../hooks';
import { SPACING, useColors } from '../../../theme';

export interface JourneyPanelProps {
  event: PrepEvent;
  clock: LocalClock;
  projectedArrivalAt: number;
}

export function JourneyPanel({
  event,
  clock,
  projectedArrivalAt,
}: JourneyPanelProps) {
  const colors = useColors();
  return (
    <Panel style={styles.panel}>
      <Row gap="s" canWrap>
        <CaptionedTime
          caption="Leave by"
          timeText={formatClockTime(getLeaveAt(event), clock, clock.today)}
        />
        <Column align="center" gap="xs" style={styles.commute}>
          <AppIcon icon={getTravelIcon(event.travelMode)} color="accent" />
          <Column style={styles.line}>
            <Svg width="100%" height={2} style={StyleSheet.absoluteFill}>
              <Line
                x1={0}
                x2="100%"
                y1={1}
                y2={1}
                stroke={colors.borderStrong}
                strokeWidth={2}
                strokeDasharray="5 4"
              />
            </Svg>
          </Column>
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
  line: { alignSelf: 'stretch', height: 2 },
});
