import { useCallback, useDeferredValue } from 'react';
import { useStoreValue } from '../../../contexts';
import { createBlankDraft } from '../../../core/drafts/createEventDraft';
import { useLocalClock, useOpenEventEditor } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { isCalendarSynced } from '../../../store/state';
import { HomeNotices } from '../components/home/HomeNotices';
import { useStartRun } from '../hooks/useStartRun';
import { EventListScreenView } from './EventListScreen.view';

export function EventListScreen({ navigation }: ScreenProps<'EventList'>) {
  const openEvents = useStoreValue(state => state.openEvents);
  const pastEvents = useStoreValue(state => state.pastEvents);
  const canImport = useStoreValue(isCalendarSynced);
  const clock = useLocalClock();
  const openEventEditor = useOpenEventEditor();
  const startRun = useStartRun();

  const handleOpenEvent = useCallback(
    (eventId: string) => navigation.navigate('Timeline', { eventId }),
    [navigation],
  );

  // Home stays mounted below every screen. Deferring its render keeps a state
  // change from blocking the focused screen.
  return useDeferredValue(
    <EventListScreenView
      openEvents={openEvents}
      pastEvents={pastEvents}
      clock={clock}
      notices={<HomeNotices />}
      isCalendarSynced={canImport}
      onOpenEvent={handleOpenEvent}
      onStartRun={startRun}
      onCreateEvent={() => openEventEditor(createBlankDraft)}
      onOpenScreen={routeName => navigation.navigate(routeName)}
    />,
  );
}
