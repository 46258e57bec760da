import { View } from 'react-native';
import { ScheduleBar } from '../../../../components/common';
import {
  AppButton,
  AppIcon,
  AppPressable,
  AppText,
  ClockTimeText,
  Row,
  ToneBadge,
  type IconDefinition,
} from '../../../../components/ui';
import {
  faDoorOpen,
  faLocationDot,
  faPlay,
} from '../../../../components/ui/icons';
import { getLeaveAt } from '../../../../core/events/schedule';
import { findRunningTask } from '../../../../core/events/tasks';
import { formatTaskPosition } from '../../../../core/events/taskSummary';
import { formatLateness } from '../../../../core/guidedPrep/projection';
import { formatTimeRemaining } from '../../../../core/time/durationFormat';
import { getLocalDate } from '../../../../core/time/localTime';
import { formatClockTime } from '../../../../core/time/timeFormat';
import type { PrepEvent } from '../../../../core/types';
import type { LocalClock } from '../../../../hooks';
import {
  createStylesHook,
  RADII,
  SPACING,
  useIsLargeText,
} from '../../../../theme';
import { useLatenessMin } from '../../hooks/useLatenessMin';
import { ScheduleLegend } from './ScheduleLegend';

interface NextStartBannerProps {
  event: PrepEvent;
  clock: LocalClock;
  onOpen(): void;
  onStart(): void;
}

function BannerDetail({ icon, text }: { icon: IconDefinition; text: string }) {
  const styles = useStyles();
  return (
    <Row gap="s" style={styles.shrinking}>
      <AppIcon icon={icon} size={16} color="onAccent" />
      <AppText variant="label" color="onAccent" style={styles.shrinking}>
        {text}
      </AppText>
    </Row>
  );
}

function formatProgress(event: PrepEvent, remainingMs: number): string {
  const runningTask = findRunningTask(event);
  if (runningTask) {
    return formatTaskPosition(runningTask, event);
  }
  return remainingMs > 0 ? `in ${formatTimeRemaining(remainingMs)}` : 'now';
}

export function NextStartBanner({
  event,
  clock,
  onOpen,
  onStart,
}: NextStartBannerProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const runningTask = findRunningTask(event);
  const remainingMs = event.startAt - clock.now;
  const latenessMin = useLatenessMin(event);
  const referenceDate = runningTask
    ? clock.today
    : getLocalDate(event.startAt, clock.timeZone);
  return (
    <View style={styles.banner}>
      <AppPressable onPress={onOpen} style={styles.summary}>
        <Row gap="s" justify="space-between" canWrap>
          <AppText
            variant="label"
            color="onAccent"
            numberOfLines={2}
            style={styles.shrinking}
          >
            {`${runningTask ? 'Getting ready' : 'Next start'} · ${event.title}`}
          </AppText>
          <ToneBadge
            tone={latenessMin > 0 ? 'red' : 'inverse'}
            text={
              latenessMin > 0
                ? formatLateness(latenessMin)
                : formatProgress(event, remainingMs)
            }
          />
        </Row>
        {runningTask ? (
          <AppText
            variant={isLargeText ? 'subheading' : 'hero'}
            color="onAccent"
          >
            {runningTask.name}
          </AppText>
        ) : (
          <ClockTimeText
            text={formatClockTime(event.startAt, clock, clock.today)}
            variant={isLargeText ? 'heading' : 'display'}
            color="onAccent"
          />
        )}
        <ScheduleBar schedule={event} variant="onAccent" />
        <ScheduleLegend event={event} />
        <Row gap="s" justify="space-between" canWrap style={styles.details}>
          <BannerDetail
            icon={faDoorOpen}
            text={`Leave ${formatClockTime(getLeaveAt(event), clock, referenceDate)}`}
          />
          <BannerDetail
            icon={faLocationDot}
            text={`Arrive ${formatClockTime(event.arrivalAt, clock, referenceDate)}`}
          />
        </Row>
      </AppPressable>
      {(runningTask || remainingMs <= 0) && (
        <AppButton
          label={runningTask ? 'Resume' : 'Start now'}
          icon={faPlay}
          variant="inverse"
          onPress={onStart}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    gap: SPACING.l,
    padding: 20,
    borderRadius: RADII.banner,
    backgroundColor: colors.accentFill,
  },
  summary: { gap: SPACING.s },
  shrinking: { flexShrink: 1 },
  details: {
    marginTop: SPACING.s,
    paddingTop: SPACING.m,
    borderTopWidth: 1,
    borderColor: colors.onAccentFaint,
  },
}));
