import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { DURATIONS_MS } from '../../../theme';

function useIsReduceMotionEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Returns an opacity that oscillates at 1 Hz while isFlashing, except under Reduce Motion. */
export function useFlashOpacity(isFlashing: boolean) {
  const shouldAnimate = !useIsReduceMotionEnabled() && isFlashing;
  const [phase] = useState(() => new Animated.Value(0));
  const [opacity] = useState(() =>
    phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.3, 1] }),
  );

  useEffect(() => {
    if (shouldAnimate) {
      const animation = Animated.loop(
        Animated.timing(phase, {
          toValue: 1,
          duration: DURATIONS_MS.overrunFlash,
          easing: Easing.linear,
          useNativeDriver: true,
        }),
      );
      animation.start();
      return () => {
        animation.stop();
        phase.setValue(0);
      };
    }
  }, [shouldAnimate, phase]);

  return opacity;
}
