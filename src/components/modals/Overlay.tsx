import {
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
import { useStrayTapFilter } from '../ui';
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

/** Drives progress, so that the entrance starts only once the content is mounted. */
function Backdrop({
  isOpen,
  onClose,
  progress,
}: OverlayControl & { progress: Animated.Value }) {
  const colors = useColors();
  const handlePress = useStrayTapFilter(onClose);

  useEffect(() => {
    Animated.timing(progress, {
      toValue: isOpen ? 1 : 0,
      duration: isOpen ? DURATIONS_MS.overlayEnter : DURATIONS_MS.overlayExit,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [isOpen, progress]);

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.backdrop, opacity: progress },
      ]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={handlePress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

function MountedOverlay({ isOpen, onClose, renderContent }: OverlayProps) {
  const id = useId();
  const { setOverlay } = useContext(OverlayContext);
  const [progress] = useState(() => new Animated.Value(0));

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setOverlay(id, null);
  }, [id, setOverlay]);

  useLayoutEffect(() => {
    const element = (
      <>
        <Backdrop isOpen={isOpen} onClose={onClose} progress={progress} />
        {renderContent(progress)}
      </>
    );
    setOverlay(id, { element, isOpen, onClose });
  });

  return null;
}

/** Shows content in the OverlayHost while isOpen, and until its exit has animated. */
export function Overlay(props: OverlayProps) {
  const [isMounted, setIsMounted] = useState(false);
  if (props.isOpen && !isMounted) {
    setIsMounted(true);
  }

  const isExiting = isMounted && !props.isOpen;
  useEffect(() => {
    if (isExiting) {
      const timeoutId = setTimeout(
        () => setIsMounted(false),
        DURATIONS_MS.overlayExit,
      );
      return () => clearTimeout(timeoutId);
    }
  }, [isExiting]);

  return isMounted ? <MountedOverlay {...props} /> : null;
}
