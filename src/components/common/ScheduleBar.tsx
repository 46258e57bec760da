import { StyleSheet, View } from 'react-native';
import type { ScheduleInput } from '../../core/events/schedule';
import { useColors, type ColorName } from '../../theme';
import { Row } from '../ui';

const MAX_SPACED_SEGMENT_COUNT = 12;

const SCHEDULE_COLORS = {
  onPanel: { task: 'accentFill', buffer: 'border', commute: 'commute' },
  onAccent: {
    task: 'onAccent',
    buffer: 'onAccentFaint',
    commute: 'onAccentMuted',
  },
} as const satisfies Record<string, Record<string, ColorName>>;

interface BarSegment {
  durationMin: number;
  color: ColorName;
  /** The part of the segment, in 0..1, that is filled with the text colour. */
  progressRatio?: number;
}

/** Draws segments in proportion to their durations. */
export function SegmentBar({ segments }: { segments: BarSegment[] }) {
  const colors = useColors();
  const gap = segments.length > MAX_SPACED_SEGMENT_COUNT ? 1 : 3;
  return (
    <Row aria-hidden style={{ gap }}>
      {segments
        .filter(segment => segment.durationMin > 0)
        .map(({ durationMin, color, progressRatio = 0 }, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { flex: durationMin, backgroundColor: colors[color] },
            ]}
          >
            {progressRatio > 0 && (
              <View
                style={{
                  width: `${progressRatio * 100}%`,
                  backgroundColor: colors.text,
                }}
              />
            )}
          </View>
        ))}
    </Row>
  );
}

interface ScheduleBarProps {
  schedule: Omit<ScheduleInput, 'arrivalAt'>;
  variant?: keyof typeof SCHEDULE_COLORS;
}

export function ScheduleBar({
  schedule,
  variant = 'onPanel',
}: ScheduleBarProps) {
  const { task, buffer, commute } = SCHEDULE_COLORS[variant];
  return (
    <SegmentBar
      segments={[
        ...schedule.tasks.map(({ durationMin }) => ({
          durationMin,
          color: task,
        })),
        { durationMin: schedule.bufferMin, color: buffer },
        { durationMin: schedule.commuteMin, color: commute },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  segment: {
    flexDirection: 'row',
    minWidth: 3,
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
  },
});
