import {
  useCallback,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  Pressable,
  StyleSheet,
} from 'react-native';
import { DURATIONS_MS, useColors } from '../../theme';
import { OverlayContext } from './OverlayHost';

export interface OverlayControl {
  isOpen: boolean;
  /** Called by the backdrop, the back button and the accessibility escape gesture. */
  onClose(): void;
}

interface OverlayProps extends OverlayControl {
  /** progress animates from 0 (closed) to 1 (open). */
  renderContent(progress: Animated.Value): ReactNode;
}

function MountedOverlay({
  isOpen,
  onClose,
  renderContent,
  onExitEnd,
}: OverlayProps & { onExitEnd(): void }) {
  const id = useId();
  const colors = useColors();
  const setOverlay = useContext(OverlayContext);
  const [progress] = useState(() => new Animated.Value(0));

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setOverlay(id, null);
  }, [id, setOverlay]);

  useLayoutEffect(() => {
    const element = (
      <>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.backdrop, opacity: progress },
          ]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        {renderContent(progress)}
      </>
    );
    setOverlay(id, { element, isOpen, onClose });
  });

  useEffect(() => {
    const duration = isOpen
      ? DURATIONS_MS.overlayEnter
      : DURATIONS_MS.overlayExit;
    Animated.timing(progress, {
      toValue: isOpen ? 1 : 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
    if (!isOpen) {
      const timeoutId = setTimeout(onExitEnd, duration);
      return () => clearTimeout(timeoutId);
    }
  }, [isOpen, onExitEnd, progress]);

  return null;
}

/** Shows content in the OverlayHost while isOpen, and until its exit has animated. */
export function Overlay(props: OverlayProps) {
  const [isMounted, setIsMounted] = useState(false);
  const handleExitEnd = useCallback(() => setIsMounted(false), []);
  if (props.isOpen && !isMounted) {
    setIsMounted(true);
  }
  return isMounted ? (
    <MountedOverlay {...props} onExitEnd={handleExitEnd} />
  ) : null;
}
