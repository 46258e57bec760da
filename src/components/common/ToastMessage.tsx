import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStylesHook,
  DURATIONS_MS,
  OVERLAY_SHADOW,
  RADII,
  SIZES,
  SPACING,
} from '../../theme';
import { AppText, useAnnouncement } from '../ui';

/** Appears below the app bar, where neither the keyboard nor a footer covers it. */
export function ToastMessage({ message }: { message: string }) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SIZES.appBar + SPACING.s;
  const [opacity] = useState(() => new Animated.Value(0));
  useAnnouncement(message);

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: DURATIONS_MS.overlayExit,
      useNativeDriver: true,
    }).start();
  }, [opacity]);

  return (
    <Animated.View style={[styles.toast, { top, opacity }]}>
      <AppText role="alert" variant="caption" color="panel" align="center">
        {message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors => ({
  toast: {
    position: 'absolute',
    left: SPACING.l,
    right: SPACING.l,
    padding: SPACING.l,
    borderRadius: RADII.button,
    backgroundColor: colors.text,
    boxShadow: OVERLAY_SHADOW,
    pointerEvents: 'none',
  },
}));
