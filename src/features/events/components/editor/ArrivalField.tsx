import { View } from 'react-native';
import {
  DateSheet,
  TimeSheet,
  useOverlayControl,
} from '../../../../components/modals';
import {
  FieldMessage,
  ListRow,
  Row,
  ValueChip,
} from '../../../../components/ui';
import { useServices } from '../../../../contexts';
import { getFirstWeekday } from '../../../../core/time/monthGrid';
import {
  formatClockTime,
  formatDay,
  formatMinuteOfDay,
} from '../../../../core/time/timeFormat';
import type { WallClockTime } from '../../../../core/types';
import type { LocalClock } from '../../../../hooks';

interface ArrivalFieldProps extends WallClockTime {
  /** Differs from minuteOfDay if that falls in a DST gap. */
  arrivalAt: number;
  clock: LocalClock;
  errorMessage: string | undefined;
  onChange(changes: Partial<WallClockTime>): void;
}

export function ArrivalField({
  date,
  minuteOfDay,
  arrivalAt,
  clock,
  errorMessage,
  onChange,
}: ArrivalFieldProps) {
  const { device } = useServices();
  const [dateSheet, openDateSheet] = useOverlayControl();
  const [timeSheet, openTimeSheet] = useOverlayControl();
  const dateText = formatDay(date, clock.today);
  const timeText = formatMinuteOfDay(minuteOfDay, clock.uses24HourClock);
  const resolvedTimeText = formatClockTime(arrivalAt, clock);
  return (
    <View>
      <ListRow
        title="Arrive"
        trailing={
          <Row gap="s" canWrap>
            <ValueChip
              text={dateText}
              aria-label={`Date, ${dateText}`}
              onPress={openDateSheet}
            />
            <ValueChip
              text={timeText}
              aria-label={`Arrival time, ${timeText}`}
              onPress={openTimeSheet}
            />
          </Row>
        }
      />
      <FieldMessage message={errorMessage} />
      <FieldMessage
        color="amber"
        message={
          resolvedTimeText === timeText
            ? undefined
            : `The clocks go forward, so this becomes ${resolvedTimeText}`
        }
      />
      <DateSheet
        title="Which day?"
        selectedDate={date}
        today={clock.today}
        firstWeekday={getFirstWeekday(device.getRegionCode())}
        onChange={newDate => onChange({ date: newDate })}
        {...dateSheet}
      />
      <TimeSheet
        title="Be there at"
        minuteOfDay={minuteOfDay}
        uses24HourClock={clock.uses24HourClock}
        onChange={newMinuteOfDay => onChange({ minuteOfDay: newMinuteOfDay })}
        {...timeSheet}
      />
    </View>
  );
}
