import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme';

/** The padding that keeps the last control clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.l);
}

/**
 * Shrinks its content above the keyboard, and lets the keyboard cover the bottom
 * inset. Android needs it too: an edge-to-edge window is not resized.
 */
export function KeyboardSafeView(viewProps: ViewProps) {
  const bottomPadding = useBottomPadding();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={SPACING.m - bottomPadding}
      {...viewProps}
    />
  );
}
