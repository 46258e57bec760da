import type { DeviceCalendar } from '../../services/CalendarReader';
import { AppIcon, AppText, DividedList, ListRow } from '../ui';
import { faCheck } from '../ui/icons';
import { BottomSheet, SheetBody } from './BottomSheet';
import type { OverlayControl } from './Overlay';

export interface CalendarChoiceSheetProps extends OverlayControl {
  calendars: DeviceCalendar[];
  selectedId: string | null;
  onSelect(calendarId: string): void;
}

export function CalendarChoiceSheet({
  calendars,
  selectedId,
  onSelect,
  ...sheetProps
}: CalendarChoiceSheetProps) {
  return (
    <BottomSheet title="Which calendar?" {...sheetProps}>
      <SheetBody>
        {calendars.length === 0 && (
          <AppText color="textSecondary">
            Doorby found no calendars. Add one in your phone's calendar app.
          </AppText>
        )}
        <DividedList>
          {calendars.map(({ id, title, accountName }) => (
            <ListRow
              key={id}
              role="radio"
              aria-checked={id === selectedId}
              title={title}
              subtitle={accountName}
              trailing={
                id === selectedId && <AppIcon icon={faCheck} color="accent" />
              }
              onPress={() => {
                sheetProps.onClose();
                onSelect(id);
              }}
            />
          ))}
        </DividedList>
      </SheetBody>
    </BottomSheet>
  );
}
