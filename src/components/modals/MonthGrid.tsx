import { useState } from 'react';
import { View } from 'react-native';
import { getWeekday, toUtcDate } from '../../core/time/localTime';
import { buildMonthGrid, getMonthStart } from '../../core/time/monthGrid';
import {
  formatMonth,
  formatSpokenDate,
  WEEKDAY_NAMES,
} from '../../core/time/timeFormat';
import type { LocalDate, Weekday } from '../../core/types';
import { createStylesHook, RADII, SIZES, SPACING } from '../../theme';
import { AppPressable, AppText, IconButton, Row } from '../ui';
import { faChevronLeft, faChevronRight } from '../ui/icons';

export interface MonthGridProps {
  selectedDate: LocalDate;
  today: LocalDate;
  firstWeekday: Weekday;
  onChange(date: LocalDate): void;
}

function DateCell({
  date,
  selectedDate,
  today,
  onChange,
}: MonthGridProps & { date: LocalDate }) {
  const styles = useStyles();
  const isSelected = date === selectedDate;
  const isPast = date < today;
  const unselectedColor = isPast ? 'borderStrong' : 'text';
  return (
    <AppPressable
      aria-label={formatSpokenDate(date)}
      aria-selected={isSelected}
      disabled={isPast}
      onPress={() => onChange(date)}
      style={[
        styles.cell,
        date === today && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        variant="label"
        color={isSelected ? 'onAccent' : unselectedColor}
      >
        {toUtcDate(date).getUTCDate()}
      </AppText>
    </AppPressable>
  );
}

export function MonthGrid(props: MonthGridProps) {
  const styles = useStyles();
  const [monthStart, setMonthStart] = useState(
    getMonthStart(props.selectedDate),
  );
  const weeks = buildMonthGrid(monthStart, props.firstWeekday);
  return (
    <View style={styles.grid}>
      <Row>
        <IconButton
          icon={faChevronLeft}
          iconSize={16}
          label="Previous month"
          disabled={monthStart <= props.today}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <AppText
          role="heading"
          variant="title"
          align="center"
          style={styles.column}
        >
          {formatMonth(monthStart)}
        </AppText>
        <IconButton
          icon={faChevronRight}
          iconSize={16}
          label="Next month"
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </Row>
      <Row aria-hidden style={styles.weekdays}>
        {weeks[0].map(date => (
          <AppText
            key={date}
            variant="detail"
            color="textSecondary"
            align="center"
            style={styles.column}
          >
            {WEEKDAY_NAMES[getWeekday(date)].slice(0, 2)}
          </AppText>
        ))}
      </Row>
      {weeks.map(week => (
        <Row key={week[0]}>
          {week.map(date =>
            getMonthStart(date) === monthStart ? (
              <DateCell key={date} date={date} {...props} />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  // Seven touch targets fit a 320-point screen only without the sheet's margin.
  grid: { marginHorizontal: -10 },
  weekdays: { paddingVertical: SPACING.xs },
  column: { flex: 1 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.tile,
  },
  today: { backgroundColor: colors.accentBackground },
  selected: { backgroundColor: colors.accentFill },
}));
