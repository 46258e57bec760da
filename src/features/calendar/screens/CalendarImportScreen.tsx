import { useMemo } from 'react';
import { groupByDay } from '../../../components/common';
import { CalendarChoiceSheet } from '../../../components/modals';
import { useActions, useStoreValue } from '../../../contexts';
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

  const sections = useMemo(() => {
    const offers = listCalendarOffers(items, events, clock.now);
    return groupByDay(
      offers,
      offer => offer.item.startAt,
      clock.today,
      clock.timeZone,
    );
  }, [items, events, clock]);

  function handleSelect({ item, importedEventId }: CalendarOffer) {
    if (importedEventId) {
      navigation.navigate('Timeline', { eventId: importedEventId });
    } else {
      openEventEditor(context =>
        createDraftFromCalendarItem(item, choiceSheetProps.selectedId, context),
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
        onOpenSettings={() => navigation.replace('Settings')}
        onBack={navigation.goBack}
      />
      <CalendarChoiceSheet {...choiceSheetProps} />
    </>
  );
}
