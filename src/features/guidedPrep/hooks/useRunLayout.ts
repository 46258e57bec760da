import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText, useIsShortScreen } from '../../../theme';

export const MAX_DIAL_SIZE = 282;
const MIN_DIAL_SIZE = 170;
/** The height of everything on the screen except the dial. */
const RESERVED_HEIGHT = { regular: 470, compact: 376 };

/** Fits Guided Prep to the window's height and the text size. */
export function useRunLayout() {
  const { top, bottom } = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - top - bottom;
  const isLargeText = useIsLargeText();
  const isCompact = useIsShortScreen();
  const availableSize =
    safeHeight - RESERVED_HEIGHT[isCompact ? 'compact' : 'regular'];
  return {
    dialSize: Math.min(MAX_DIAL_SIZE, Math.max(MIN_DIAL_SIZE, availableSize)),
    taskNameVariant: isCompact || isLargeText ? 'subheading' : 'hero',
    hasSingleControlRow: isCompact && !isLargeText,
    isLeaveCountdownPinned: !isLargeText,
  } as const;
}
