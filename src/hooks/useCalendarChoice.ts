import {
  useOverlayControl,
  type CalendarChoiceSheetProps,
} from '../components/modals';
import { useActions, useStoreValue } from '../contexts';

/** Returns the props of a CalendarChoiceSheet and the function that opens it. */
export function useCalendarChoice(): [CalendarChoiceSheetProps, () => void] {
  const { selectCalendar } = useActions();
  const calendars = useStoreValue(state => state.calendar.calendars);
  const selectedId = useStoreValue(state => state.settings.calendarId);
  const [sheet, openSheet] = useOverlayControl();
  return [
    { ...sheet, calendars, selectedId, onSelect: selectCalendar },
    openSheet,
  ];
}
