import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  AppIcon,
  AppText,
  ClockTimeText,
  Column,
  ConnectorLine,
  Row,
  type IconDefinition,
} from '../../../../components/ui';
import { createStylesHook, SPACING, useIsLargeText } from '../../../../theme';

const MILESTONE_SIZE = 32;
const DOT_SIZE = 10;

interface TimelineRowProps {
  timeText: string;
  uses24HourClock: boolean;
  /** The line from this row's marker to that of the next row. */
  line: 'solid' | 'dashed' | 'none';
  /** If set, the marker is a milestone; otherwise it is a dot. */
  icon?: IconDefinition;
}

function MarkerColumn({ line, icon }: Pick<TimelineRowProps, 'line' | 'icon'>) {
  const styles = useStyles();
  return (
    <View style={styles.markerColumn}>
      {line !== 'none' && (
        <ConnectorLine
          isVertical
          isDashed={line === 'dashed'}
          style={styles.line}
        />
      )}
      {icon ? (
        <Column align="center" justify="center" style={styles.milestone}>
          <AppIcon icon={icon} size={14} color="onAccent" />
        </Column>
      ) : (
        <View style={[styles.dot, line === 'solid' && styles.taskDot]} />
      )}
    </View>
  );
}

export function TimelineRow({
  timeText,
  uses24HourClock,
  line,
  icon,
  children,
}: PropsWithChildren<TimelineRowProps>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const timeWidth =
    (uses24HourClock ? 48 : 66) * useWindowDimensions().fontScale;
  const time = (
    <ClockTimeText
      text={timeText}
      variant="label"
      weight={icon ? 'bold' : 'semibold'}
      color={icon ? 'accent' : 'textSecondary'}
      align={isLargeText ? undefined : 'right'}
    />
  );
  return (
    <Row accessible gap="s" align="stretch">
      {!isLargeText && (
        <View style={[styles.firstLine, { width: timeWidth }]}>{time}</View>
      )}
      <MarkerColumn line={line} icon={icon} />
      <Column isFlexible style={line !== 'none' && styles.content}>
        {isLargeText && time}
        {children}
      </Column>
    </Row>
  );
}

export function TimelineMilestone({
  title,
  warning,
  ...rowProps
}: TimelineRowProps & { title: string; warning?: string }) {
  const styles = useStyles();
  return (
    <TimelineRow {...rowProps}>
      <View style={styles.firstLine}>
        <AppText variant="label" weight="bold">
          {title}
        </AppText>
        {warning ? (
          <AppText variant="detail" color="red">
            {warning}
          </AppText>
        ) : null}
      </View>
    </TimelineRow>
  );
}

const useStyles = createStylesHook(colors => ({
  firstLine: { paddingTop: 5, paddingBottom: SPACING.s },
  content: { paddingBottom: SPACING.s },
  markerColumn: { width: MILESTONE_SIZE, alignItems: 'center' },
  line: {
    position: 'absolute',
    top: MILESTONE_SIZE / 2,
    bottom: -MILESTONE_SIZE / 2,
  },
  milestone: {
    width: MILESTONE_SIZE,
    height: MILESTONE_SIZE,
    borderRadius: MILESTONE_SIZE / 2,
    backgroundColor: colors.accentFill,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: (MILESTONE_SIZE - DOT_SIZE) / 2,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.panel,
  },
  taskDot: { borderColor: colors.accent },
}));
