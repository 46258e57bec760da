import { useMemo } from 'react';
import { groupByDay } from '../../../components/common';
import { CalendarChoiceSheet } from '../../../components/modals';
import { useActions, useStoreValue } from '../../../contexts';
import {
  acknowledgeCalendarChange,
  findCalendarChanges,
} from '../../../core/calendar/changes';
import {
  listCalendarOffers,
  type CalendarOffer,
} from '../../../core/calendar/offers';
import { createDraftFromCalendarItem } from '../../../core/drafts/createEventDraft';
import {
  useCalendarChoice,
  useLocalClock,
  useOpenEventEditor,
  useRecentEvents,
} from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { isCalendarSynced } from '../../../store/state';
import { CalendarImportScreenView } from './CalendarImportScreen.view';

export function CalendarImportScreen({
  navigation,
}: ScreenProps<'CalendarImport'>) {
  const { refreshCalendar } = useActions();
  const openEventEditor = useOpenEventEditor();
  const clock = useLocalClock();
  const events = useRecentEvents();
  const { status, items } = useStoreValue(state => state.calendar);
  const isSynced = useStoreValue(isCalendarSynced);
  const [choiceSheetProps, openChoiceSheet] = useCalendarChoice();
  const calendarId = choiceSheetProps.selectedId;

  const sections = useMemo(() => {
    // An imported item that moved counts as imported at its new start.
    const relinkedEvents = findCalendarChanges(events, calendarId, items).map(
      change => acknowledgeCalendarChange(change, clock.now),
    );
    const offers = listCalendarOffers(
      items,
      [...events, ...relinkedEvents],
      clock.now,
    );
    return groupByDay(
      offers,
      offer => offer.item.startAt,
      clock.today,
      clock.timeZone,
    );
  }, [items, events, calendarId, clock]);

  function handleSelect({ item, importedEventId }: CalendarOffer) {
    if (importedEventId) {
      navigation.navigate('Timeline', { eventId: importedEventId });
    } else {
      openEventEditor(context =>
        createDraftFromCalendarItem(item, calendarId, context),
      );
    }
  }

  return (
    <>
      <CalendarImportScreenView
        status={isSynced ? status : 'off'}
        sections={sections}
        timeLocale={clock}
        onSelect={handleSelect}
        onRetry={refreshCalendar}
        onChooseCalendar={openChoiceSheet}
        onOpenSettings={() => navigation.popTo('Settings')}
        onBack={navigation.goBack}
      />
      <CalendarChoiceSheet {...choiceSheetProps} />
    </>
  );
}
