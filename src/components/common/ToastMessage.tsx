import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStylesHook,
  DURATIONS_MS,
  OVERLAY_SHADOW,
  RADII,
  SPACING,
} from '../../theme';
import { AppText, useAnnouncement } from '../ui';

/** Clears the tallest footer that a toast can appear above. */
const FOOTER_CLEARANCE = 120;

export function ToastMessage({ message }: { message: string }) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + FOOTER_CLEARANCE;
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
    <Animated.View style={[styles.toast, { bottom, opacity }]}>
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
