import { useWindowDimensions } from 'react-native';
import { AppText, Row } from '../../../../components/ui';
import { getTotalDurationMin } from '../../../../core/events/schedule';
import { formatTaskSummary } from '../../../../core/events/taskSummary';
import type { PrepEvent } from '../../../../core/types';

/** Labels the segments of a ScheduleBar. minWidth keeps a short segment's label legible. */
export function ScheduleLegend({ event }: { event: PrepEvent }) {
  const { fontScale } = useWindowDimensions();
  const labels = [
    {
      text: formatTaskSummary(event.tasks),
      durationMin: getTotalDurationMin(event.tasks),
      minWidth: 130,
    },
    { text: 'Buffer', durationMin: event.bufferMin, minWidth: 48 },
    { text: 'Commute', durationMin: event.commuteMin, minWidth: 62 },
  ];
  return (
    <Row align="flex-start" canWrap>
      {labels
        .filter(label => label.durationMin > 0)
        .map(({ text, durationMin, minWidth }) => (
          <AppText
            key={text}
            variant="detail"
            color="onAccent"
            style={{
              flex: durationMin,
              minWidth: minWidth * Math.min(fontScale, 1.9),
            }}
          >
            {text}
          </AppText>
        ))}
    </Row>
  );
}
