import { StyleSheet } from 'react-native';
import {
  BottomSheet,
  SheetBody,
  useOverlayControl,
} from '../../../../components/modals';
import {
  AppButton,
  AppText,
  Divider,
  ListRow,
  Row,
  ValueChip,
} from '../../../../components/ui';
import {
  ALL_WEEKDAYS,
  MONDAY_TO_FRIDAY,
} from '../../../../core/time/localTime';
import {
  formatWeekdays,
  WEEKDAY_NAMES,
} from '../../../../core/time/timeFormat';
import type { Weekday } from '../../../../core/types';
import { toggleItem } from '../../../../utils/arrays';

const SHORTCUTS: Weekday[][] = [[], MONDAY_TO_FRIDAY, ALL_WEEKDAYS];

interface RepeatFieldProps {
  weekdays: Weekday[];
  onChange(weekdays: Weekday[]): void;
}

function formatRepeat(weekdays: Weekday[]): string {
  return weekdays.length === 0 ? 'Never' : formatWeekdays(weekdays);
}

export function RepeatField({ weekdays, onChange }: RepeatFieldProps) {
  const [sheet, openSheet] = useOverlayControl();
  const text = formatRepeat(weekdays);

  function handleShortcut(shortcutWeekdays: Weekday[]) {
    sheet.onClose();
    onChange(shortcutWeekdays);
  }

  return (
    <>
      <ListRow
        title="Repeat"
        trailing={
          <ValueChip
            text={text}
            aria-label={`Repeat, ${text}`}
            onPress={openSheet}
          />
        }
      />
      <BottomSheet title="Repeat" {...sheet}>
        <SheetBody footer={<AppButton label="Set" onPress={sheet.onClose} />}>
          <Row role="radiogroup" gap="s" canWrap>
            {SHORTCUTS.map(shortcut => (
              <ValueChip
                key={shortcut.length}
                role="radio"
                text={formatRepeat(shortcut)}
                isChecked={formatRepeat(shortcut) === text}
                onPress={() => handleShortcut(shortcut)}
                style={styles.shortcut}
              />
            ))}
          </Row>
          <Divider />
          <Row gap="s" canWrap>
            {ALL_WEEKDAYS.map(weekday => (
              <ValueChip
                key={weekday}
                role="checkbox"
                text={WEEKDAY_NAMES[weekday].slice(0, 3)}
                aria-label={WEEKDAY_NAMES[weekday]}
                isChecked={weekdays.includes(weekday)}
                onPress={() => onChange(toggleItem(weekdays, weekday))}
                style={styles.weekday}
              />
            ))}
          </Row>
          <AppText variant="detail" color="textSecondary">
            Like an alarm, it comes back on these days at the same time. It
            counts as one event.
          </AppText>
        </SheetBody>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1 },
  weekday: { minWidth: '22.9%' },
});
