import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.35;
const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 740;

/** True if text is so large that side-by-side content must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
