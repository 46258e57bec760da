import { useActions, useConfirmation, useStoreValue } from '../../../contexts';
import {
  createDraftForEditing,
  createDraftFromPastEvent,
} from '../../../core/drafts/createEventDraft';
import { isEventOpen } from '../../../core/events/status';
import { getLocalDate } from '../../../core/time/localTime';
import { formatCalendarDate } from '../../../core/time/timeFormat';
import type { PrepEvent } from '../../../core/types';
import {
  useLocalClock,
  useOpenEventEditor,
  useScreenEvent,
} from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useStartRun } from '../hooks/useStartRun';
import { TimelineScreenView } from './TimelineScreen.view';

function getDeleteMessage(event: PrepEvent): string {
  if (!isEventOpen(event)) {
    return `${event.title} will be removed from your past events.`;
  }
  return event.recurrence
    ? `${event.title} will stop repeating, and its reminders will be cancelled.`
    : `${event.title} and its reminders will be removed.`;
}

export function TimelineScreen({ navigation, route }: ScreenProps<'Timeline'>) {
  const { deleteEvent, skipNextOccurrence } = useActions();
  const requestConfirmation = useConfirmation();
  const openEventEditor = useOpenEventEditor();
  const startRun = useStartRun();
  const clock = useLocalClock();
  const areRemindersOff = useStoreValue(
    state => state.notificationAccess?.permissionStatus === 'denied',
  );
  const screenEvent = useScreenEvent(route.params.eventId);

  async function handleDelete(event: PrepEvent) {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this event?',
      message: getDeleteMessage(event),
      confirmLabel: 'Delete event',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteEvent(event.id);
    }
  }

  async function handleSkipNext(event: PrepEvent) {
    const date = getLocalDate(event.arrivalAt, clock.timeZone);
    const isConfirmed = await requestConfirmation({
      title: `Skip ${formatCalendarDate(date, clock.today)}?`,
      message:
        "You won't be reminded that day. The days after it carry on as usual.",
      confirmLabel: 'Skip this day',
    });
    if (isConfirmed) {
      skipNextOccurrence(event.id);
    }
  }

  if (!screenEvent) {
    return null;
  }
  return (
    <TimelineScreenView
      event={screenEvent}
      clock={clock}
      areRemindersOff={areRemindersOff}
      onBack={navigation.goBack}
      onEdit={() =>
        openEventEditor(({ timeZone }) =>
          createDraftForEditing(screenEvent, timeZone),
        )
      }
      onDelete={() => handleDelete(screenEvent)}
      onSkipNext={() => handleSkipNext(screenEvent)}
      onStart={() => startRun(screenEvent)}
      onPlanAgain={() =>
        openEventEditor(context =>
          createDraftFromPastEvent(screenEvent, context),
        )
      }
    />
  );
}
