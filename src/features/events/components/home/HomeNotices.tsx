import { NoticeCard } from '../../../../components/common';
import { TextButton } from '../../../../components/ui';
import {
  faDoorOpen,
  faTriangleExclamation,
} from '../../../../components/ui/icons';
import { useActions, useStoreValue } from '../../../../contexts';
import { getLeaveAt } from '../../../../core/events/schedule';
import { isAwaitingDeparture } from '../../../../core/events/status';
import { formatClockTime } from '../../../../core/time/timeFormat';
import { useLocalClock } from '../../../../hooks';
import { formatCount } from '../../../../utils/text';
import { CalendarChangeNotices } from './CalendarChangeNotices';
import { NotificationAccessNotice } from './NotificationAccessNotice';

function DepartureNotice() {
  const { confirmDeparture } = useActions();
  const clock = useLocalClock();
  const event = useStoreValue(state =>
    state.pastEvents.find(pastEvent =>
      isAwaitingDeparture(pastEvent, clock.now),
    ),
  );
  if (!event) {
    return null;
  }
  return (
    <NoticeCard
      icon={faDoorOpen}
      tone="green"
      title={`Leave by ${formatClockTime(getLeaveAt(event), clock, clock.today)}`}
      message={`You're ready for ${event.title}.`}
    >
      <TextButton
        label="I've left"
        onPress={() => confirmDeparture(event.id)}
      />
    </NoticeCard>
  );
}

function UnreadableRecordsNotice() {
  const { acknowledgeUnreadableRecords } = useActions();
  const unreadableCount = useStoreValue(state => state.unreadableKeys.length);
  const acknowledgedCount = useStoreValue(
    state => state.settings.acknowledgedUnreadableCount,
  );
  if (unreadableCount <= acknowledgedCount) {
    return null;
  }
  return (
    <NoticeCard
      icon={faTriangleExclamation}
      tone="amber"
      title={`Couldn't open ${formatCount(unreadableCount, 'saved item')}`}
      message="Nothing was deleted, and everything else is here. Updating Doorby may help."
    >
      <TextButton label="Got it" onPress={acknowledgeUnreadableRecords} />
    </NoticeCard>
  );
}

export function HomeNotices() {
  return (
    <>
      <DepartureNotice />
      <NotificationAccessNotice />
      <CalendarChangeNotices />
      <UnreadableRecordsNotice />
    </>
  );
}
