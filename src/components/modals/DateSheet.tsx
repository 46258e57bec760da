import { StyleSheet } from 'react-native';
import { addCalendarDays } from '../../core/time/localTime';
import { formatDay } from '../../core/time/timeFormat';
import type { LocalDate } from '../../core/types';
import { Row, ValueChip } from '../ui';
import { BottomSheet, SheetBody } from './BottomSheet';
import { MonthGrid, type MonthGridProps } from './MonthGrid';
import type { OverlayControl } from './Overlay';

interface DateSheetProps extends MonthGridProps, OverlayControl {
  title: string;
}

export function DateSheet({
  title,
  isOpen,
  onClose,
  ...gridProps
}: DateSheetProps) {
  const { today } = gridProps;

  function handleChange(date: LocalDate) {
    onClose();
    gridProps.onChange(date);
  }

  return (
    <BottomSheet title={title} isOpen={isOpen} onClose={onClose}>
      <SheetBody>
        <Row gap="s" canWrap>
          {[today, addCalendarDays(today, 1)].map(date => (
            <ValueChip
              key={date}
              text={formatDay(date, today)}
              onPress={() => handleChange(date)}
              style={styles.chip}
            />
          ))}
        </Row>
        <MonthGrid {...gridProps} onChange={handleChange} />
      </SheetBody>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, minWidth: '45%' },
});
