import {
  createContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput } from 'react-native';
import { SPACING } from '../../theme';

/** Lets a draggable child suspend scrolling. */
export const ScrollLockContext = createContext((_isLocked: boolean) => {});

export interface ScreenScrollViewHandle {
  scrollToTop(): void;
}

interface ScreenScrollViewProps {
  /** Centres content that is shorter than the screen. */
  isCentered?: boolean;
  children: ReactNode;
  ref?: Ref<ScreenScrollViewHandle>;
}

/** Scrolls the focused input back into view after the keyboard shrank scrollView. */
function scrollToFocusedInput(
  scrollView: ScrollView | null,
  scrollY: number,
): void {
  const viewport = scrollView?.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  viewport?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
    input?.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
      const overflowY =
        inputY + inputHeight + SPACING.m - (viewportY + viewportHeight);
      if (viewportHeight > 0 && overflowY > 0) {
        scrollView?.scrollTo({ y: scrollY + overflowY });
      }
    });
  });
}

export function ScreenScrollView({
  isCentered,
  children,
  ref,
}: ScreenScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollYRef = useRef(0);
  const hasFocusRef = useRef(false);
  const [isLocked, setIsLocked] = useState(false);

  useImperativeHandle(ref, () => ({
    scrollToTop: () => scrollViewRef.current?.scrollTo({ y: 0 }),
  }));

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (hasFocusRef.current) {
        scrollToFocusedInput(scrollViewRef.current, scrollYRef.current);
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      scrollEnabled={!isLocked}
      scrollEventThrottle={16}
      onScroll={event => {
        scrollYRef.current = event.nativeEvent.contentOffset.y;
      }}
      onFocus={() => {
        hasFocusRef.current = true;
      }}
      onBlur={() => {
        hasFocusRef.current = false;
      }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isCentered && styles.centered]}
    >
      <ScrollLockContext value={setIsLocked}>{children}</ScrollLockContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.m, padding: SPACING.l },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
