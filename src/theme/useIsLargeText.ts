import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.35;

/** True if text is so large that side-by-side content must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}
