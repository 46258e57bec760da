import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../../contexts';
import type { RunningTask } from '../../../core/events/tasks';
import {
  getTaskCountdown,
  type CountdownLevel,
} from '../../../core/guidedPrep/countdown';
import { useClockValue } from '../../../hooks';
import { LEVEL_DISPLAY } from '../levelDisplay';

/** Signals each change to a warning level by a haptic and through the screen reader. */
export function useCountdownLevel(
  task: RunningTask | undefined,
): CountdownLevel {
  const { device } = useServices();
  const level = useClockValue(now =>
    task ? getTaskCountdown(task, now).level : 'green',
  );
  const previousLevelRef = useRef(level);

  useEffect(() => {
    const { warning } = LEVEL_DISPLAY[level];
    if (warning && level !== previousLevelRef.current) {
      device.triggerHaptic('warning');
      AccessibilityInfo.announceForAccessibility(warning);
    }
    previousLevelRef.current = level;
  }, [level, device]);

  return level;
}
