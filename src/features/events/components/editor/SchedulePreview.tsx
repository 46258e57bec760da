import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScheduleBar } from '../../../../components/common';
import {
  AppText,
  ClockTimeText,
  Column,
  FieldMessage,
  Row,
} from '../../../../components/ui';
import { useStoreValue } from '../../../../contexts';
import type {
  DraftArrival,
  EventDraft,
} from '../../../../core/drafts/eventDraft';
import { findOverlappingEvent } from '../../../../core/events/findOverlappingEvent';
import { computeStartAt, getLeaveAt } from '../../../../core/events/schedule';
import { omitTrailingBlankTask } from '../../../../core/input/validation';
import { formatClockTime } from '../../../../core/time/timeFormat';
import { MINUTE_MS } from '../../../../core/time/units';
import type { LocalClock } from '../../../../hooks';
import { SPACING } from '../../../../theme';

interface SchedulePreviewProps {
  draft: EventDraft;
  arrival: DraftArrival;
  clock: LocalClock;
  /** Shown beside the start time. */
  children?: ReactNode;
}

export function SchedulePreview({
  draft,
  arrival,
  clock,
  children,
}: SchedulePreviewProps) {
  const { arrivalAt, date } = arrival;
  const schedule = {
    arrivalAt,
    tasks: omitTrailingBlankTask(draft.tasks),
    bufferMin: draft.bufferMin,
    commuteMin: draft.commuteMin ?? 0,
  };
  const startAt = computeStartAt(schedule);
  const latenessMin = Math.ceil((clock.now - startAt) / MINUTE_MS);
  const isLate = latenessMin > 0 && arrivalAt > clock.now && !draft.isActive;
  const openEvents = useStoreValue(state => state.openEvents);
  const overlappingTitle = useMemo(
    () =>
      findOverlappingEvent(
        openEvents,
        { id: draft.id, startAt, arrivalAt },
        clock.timeZone,
      )?.title,
    [openEvents, draft.id, startAt, arrivalAt, clock.timeZone],
  );

  return (
    <View>
      <FieldMessage
        color="amber"
        message={
          isLate ? `You're already late by ${latenessMin} min` : undefined
        }
      />
      <FieldMessage
        color="amber"
        message={overlappingTitle && `Overlaps with ${overlappingTitle}`}
      />
      <ScheduleBar schedule={schedule} />
      <Row gap="s" style={styles.summary}>
        <Column accessible isFlexible>
          <AppText variant="detail" color="textSecondary">
            Start getting ready
          </AppText>
          <Row align="baseline" canWrap style={styles.times}>
            <ClockTimeText
              text={formatClockTime(startAt, clock, date)}
              variant="heading"
              color="accent"
            />
            <AppText variant="detail" color="textSecondary">
              {draft.commuteMin === null
                ? 'without commute'
                : `leave ${formatClockTime(getLeaveAt(schedule), clock, date)}`}
            </AppText>
          </Row>
        </Column>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: SPACING.m },
  times: { columnGap: 6 },
});
