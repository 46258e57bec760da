import { Animated, StyleSheet } from 'react-native';
import { getTaskIcon } from '../../../components/common';
import { AppIcon, AppText, Column } from '../../../components/ui';
import type { RunningTask } from '../../../core/events/tasks';
import {
  getTaskCountdown,
  type CountdownLevel,
} from '../../../core/guidedPrep/countdown';
import { formatTaskCountdown } from '../../../core/time/durationFormat';
import { formatClockTime } from '../../../core/time/timeFormat';
import { MINUTE_MS, SECOND_MS } from '../../../core/time/units';
import { useCurrentTime, useLocalClock } from '../../../hooks';
import { TEXT_STYLES, useColors } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { useFlashOpacity } from '../hooks/useFlashOpacity';
import { MAX_DIAL_SIZE, useRunLayout } from '../hooks/useRunLayout';
import { LEVEL_DISPLAY } from '../levelDisplay';
import { LevelCrossFade } from './LevelCrossFade';
import { ProgressRing, RING_WIDTH_RATIO } from './ProgressRing';

/** Longer countdown text shrinks to the width of this many characters. */
const FULL_SIZE_CHARACTER_COUNT = 5;

function formatSpokenCountdown(taskName: string, remainingMs: number): string {
  const minutesText = formatCount(
    Math.ceil(Math.abs(remainingMs) / MINUTE_MS),
    'minute',
  );
  return `${taskName}, ${minutesText} ${remainingMs < 0 ? 'over' : 'left'}`;
}

function getDigitsStyle(dialSize: number, characterCount: number) {
  const { fontSize, lineHeight } = TEXT_STYLES.countdown;
  const dialScale = dialSize / MAX_DIAL_SIZE;
  const lengthScale = Math.min(1, FULL_SIZE_CHARACTER_COUNT / characterCount);
  return {
    fontSize: fontSize * dialScale * lengthScale,
    lineHeight: lineHeight * dialScale,
  };
}

export function CountdownDial({
  task,
  level,
}: {
  task: RunningTask;
  level: CountdownLevel;
}) {
  const colors = useColors();
  const clock = useLocalClock();
  const { dialSize } = useRunLayout();
  const { remainingMs, remainingRatio } = getTaskCountdown(
    task,
    useCurrentTime(SECOND_MS),
  );
  const ringOpacity = useFlashOpacity(level === 'overrun');
  const { hue, warning } = LEVEL_DISPLAY[level];
  const digits = formatTaskCountdown(remainingMs);
  const ringRatio = level === 'overrun' ? 1 : remainingRatio;

  return (
    <Column
      accessible
      role="timer"
      aria-label={formatSpokenCountdown(task.name, remainingMs)}
      style={[
        styles.dial,
        {
          width: dialSize,
          height: dialSize,
          padding: dialSize * RING_WIDTH_RATIO,
        },
      ]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { opacity: ringOpacity }]}
      >
        <LevelCrossFade
          level={level}
          renderLayer={layerHue => (
            <ProgressRing
              size={dialSize}
              color={colors[`${layerHue}Ring`]}
              ratio={ringRatio}
            />
          )}
        />
      </Animated.View>
      <Column
        isFlexible
        align="center"
        justify="center"
        style={{ borderRadius: dialSize, backgroundColor: colors.panel }}
      >
        <AppIcon
          icon={getTaskIcon(task.name)}
          size={dialSize / 10}
          color={hue}
        />
        <AppText
          testID="task-countdown"
          variant="countdown"
          color={hue}
          isTabular
          maxFontSizeMultiplier={1}
          style={getDigitsStyle(dialSize, digits.length)}
        >
          {digits}
        </AppText>
        <AppText
          variant={dialSize < MAX_DIAL_SIZE ? 'caption' : 'label'}
          color={hue}
          maxFontSizeMultiplier={1.15}
        >
          {warning ??
            `until ${formatClockTime(task.slotEndAt, clock, clock.today)}`}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center' },
});
