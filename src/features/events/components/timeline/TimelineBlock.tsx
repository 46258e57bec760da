import { StyleSheet } from 'react-native';
import {
  AppIcon,
  AppText,
  Column,
  Row,
  type IconDefinition,
} from '../../../../components/ui';
import { formatDurationMin } from '../../../../core/time/durationFormat';
import {
  RADII,
  SPACING,
  TONE_COLORS,
  useColors,
  type Tone,
} from '../../../../theme';

const MIN_HEIGHT = 48;
const MAX_HEIGHT = 104;
const BASE_HEIGHT = 34;
const HEIGHT_PER_MINUTE = 2.7;

export interface TimelineBlockProps {
  name: string;
  detail?: string | null;
  icon: IconDefinition;
  durationMin: number;
  tone?: Tone;
}

export function TimelineBlock({
  name,
  detail,
  icon,
  durationMin,
  tone = 'neutral',
}: TimelineBlockProps) {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const height = BASE_HEIGHT + durationMin * HEIGHT_PER_MINUTE;
  const minHeight = Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, height));
  const detailColor = tone === 'filled' ? 'onAccent' : 'textSecondary';
  return (
    <Row
      gap="s"
      style={[styles.block, { minHeight, backgroundColor: colors[background] }]}
    >
      <AppIcon icon={icon} size={16} color={foreground} />
      <Column isFlexible>
        <Row justify="space-between" canWrap style={styles.heading}>
          <AppText
            variant="label"
            color={tone === 'filled' ? 'onAccent' : 'text'}
            style={styles.name}
          >
            {name}
          </AppText>
          <AppText variant="detail" color={detailColor}>
            {formatDurationMin(durationMin)}
          </AppText>
        </Row>
        {detail ? (
          <AppText variant="detail" color={detailColor}>
            {detail}
          </AppText>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  block: {
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderRadius: RADII.tile,
  },
  heading: { columnGap: SPACING.s },
  name: { flexShrink: 1 },
});
