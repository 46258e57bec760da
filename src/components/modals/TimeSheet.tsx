import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { parseTimeOfDay } from '../../core/input/parseTimeOfDay';
import { formatMinuteOfDay } from '../../core/time/timeFormat';
import {
  AppButton,
  AppTextInput,
  FieldMessage,
  NUMERIC_INPUT_PROPS,
} from '../ui';
import { BottomSheet, SheetBody } from './BottomSheet';
import type { OverlayControl } from './Overlay';
import { TimeWheels } from './TimeWheels';

interface TimeSheetProps extends OverlayControl {
  title: string;
  minuteOfDay: number;
  uses24HourClock: boolean;
  onChange(minuteOfDay: number): void;
}

function TimeForm({
  minuteOfDay,
  uses24HourClock,
  onChange,
  onClose,
}: TimeSheetProps) {
  const [wheelMinuteOfDay, setWheelMinuteOfDay] = useState(minuteOfDay);
  // Null while the wheels determine the time.
  const [typedText, setTypedText] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const wheelPeriod = wheelMinuteOfDay < 12 * 60 ? 'AM' : 'PM';
  const text =
    typedText ?? formatMinuteOfDay(wheelMinuteOfDay, uses24HourClock);
  const parsedMinuteOfDay = parseTimeOfDay(
    text,
    uses24HourClock ? undefined : wheelPeriod,
  );
  const formatHint = uses24HourClock
    ? 'Try 08:30 or 17:45'
    : 'Try 8:30 or 5:45 pm';

  function handleWheelChange(
    updateMinuteOfDay: (minuteOfDay: number) => number,
  ) {
    if (typedText !== null && parsedMinuteOfDay !== null) {
      setWheelMinuteOfDay(parsedMinuteOfDay);
    }
    setWheelMinuteOfDay(updateMinuteOfDay);
    setTypedText(null);
  }

  function handleSubmit() {
    setHasSubmitted(true);
    if (parsedMinuteOfDay !== null) {
      onClose();
      onChange(parsedMinuteOfDay);
    }
  }

  return (
    <SheetBody footer={<AppButton label="Set" onPress={handleSubmit} />}>
      <AppTextInput
        label="Time"
        variant="heading"
        hasBackground
        value={text}
        {...NUMERIC_INPUT_PROPS}
        selectTextOnFocus
        onChangeText={setTypedText}
        onSubmitEditing={handleSubmit}
        style={styles.input}
      />
      <FieldMessage
        message={
          hasSubmitted && parsedMinuteOfDay === null ? formatHint : undefined
        }
      />
      <TimeWheels
        minuteOfDay={parsedMinuteOfDay ?? wheelMinuteOfDay}
        uses24HourClock={uses24HourClock}
        onChange={handleWheelChange}
      />
    </SheetBody>
  );
}

export function TimeSheet(props: TimeSheetProps) {
  return (
    <BottomSheet
      title={props.title}
      isOpen={props.isOpen}
      onClose={props.onClose}
    >
      <TimeForm {...props} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'center' },
});
