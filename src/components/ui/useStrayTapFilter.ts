import { useId } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

const MAX_INTERVAL_MS = 300;
const MAX_DISTANCE = 16;

let previousTap = { controlId: '', tappedAt: 0, pageX: 0, pageY: 0 };

/**
 * Wraps onPress to ignore the second tap of a double tap on another control, whose
 * first tap removed a row or changed the screen and put this control under the finger.
 */
export function useStrayTapFilter(onPress: PressableProps['onPress']) {
  const controlId = useId();

  return function handlePress(event: GestureResponderEvent) {
    // A press from a screen reader or a keyboard has no position.
    const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
    // The event's own time, which a slow render between the taps does not delay.
    const tappedAt = event?.timeStamp ?? 0;
    const isStrayTap =
      pageY > 0 &&
      controlId !== previousTap.controlId &&
      Math.abs(tappedAt - previousTap.tappedAt) < MAX_INTERVAL_MS &&
      Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) <
        MAX_DISTANCE;
    if (!isStrayTap) {
      previousTap = { controlId, tappedAt, pageX, pageY };
      onPress?.(event);
    }
  };
}
