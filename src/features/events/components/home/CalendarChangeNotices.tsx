import { useMemo } from 'react';
import { NoticeCard } from '../../../../components/common';
import { TextButton } from '../../../../components/ui';
import {
  faCalendarDays,
  faCalendarXmark,
} from '../../../../components/ui/icons';
import { useActions, useStoreValue } from '../../../../contexts';
import {
  findCalendarChanges,
  type CalendarChange,
} from '../../../../core/calendar/changes';
import { formatClockTime } from '../../../../core/time/timeFormat';
import { useLocalClock } from '../../../../hooks';

function CalendarChangeNotice({ change }: { change: CalendarChange }) {
  const { acceptCalendarMove, dismissCalendarChange } = useActions();
  const clock = useLocalClock();
  const { title } = change.event;

  if (change.kind === 'removed') {
    return (
      <NoticeCard
        icon={faCalendarXmark}
        tone="amber"
        title={`${title} is no longer in your calendar`}
        message="Its reminders stay on unless you delete it here."
      >
        <TextButton
          label="Got it"
          onPress={() => dismissCalendarChange(change)}
        />
      </NoticeCard>
    );
  }

  const canUpdate = change.arrivalAt > clock.now;
  return (
    <NoticeCard
      icon={faCalendarDays}
      tone="accent"
      title={`${title} moved to ${formatClockTime(change.itemStartAt, clock, clock.today)}`}
      message={
        canUpdate
          ? `Update your plan to arrive at ${formatClockTime(change.arrivalAt, clock, clock.today)}?`
          : 'The matching arrival time has already passed.'
      }
    >
      {canUpdate && (
        <TextButton label="Update" onPress={() => acceptCalendarMove(change)} />
      )}
      <TextButton label="Keep" onPress={() => dismissCalendarChange(change)} />
    </NoticeCard>
  );
}

export function CalendarChangeNotices() {
  const openEvents = useStoreValue(state => state.openEvents);
  const calendarId = useStoreValue(state => state.settings.calendarId);
  const items = useStoreValue(({ isPro, calendar }) =>
    isPro && calendar.status === 'ready' ? calendar.items : null,
  );
  const changes = useMemo(
    () => (items ? findCalendarChanges(openEvents, calendarId, items) : []),
    [openEvents, calendarId, items],
  );
  return changes.map(change => (
    <CalendarChangeNotice key={change.event.id} change={change} />
  ));
}
