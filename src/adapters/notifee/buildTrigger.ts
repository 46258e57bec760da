import {
  AlarmType,
  TriggerType,
  type TimestampTrigger,
} from '@notifee/react-native';
import { ceilToStep, SECOND_MS } from '../../core/time/units';

export function buildTrigger(
  fireAt: number,
  hasExactAlarmAccess: boolean,
): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    // iOS truncates timestamp to a second, which can move it into the past.
    timestamp: ceilToStep(fireAt, SECOND_MS),
    // Doze defers or rate-limits every type except SET_ALARM_CLOCK. Without
    // exact-alarm access, Notifee accepts that type but sets no alarm.
    alarmManager: {
      type: hasExactAlarmAccess
        ? AlarmType.SET_ALARM_CLOCK
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}
