/** Each weight is its own family, under the same name on iOS and Android. */
export const FONT_FAMILIES = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
};

export type FontWeightName = keyof typeof FONT_FAMILIES;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeightName,
) {
  const letterSpacing = fontSize >= 18 ? fontSize * -0.02 : 0;
  return {
    fontSize,
    lineHeight,
    letterSpacing,
    fontFamily: FONT_FAMILIES[weight],
  };
}

export const TEXT_STYLES = {
  countdown: createTextStyle(70, 80, 'bold'),
  display: createTextStyle(56, 66, 'bold'),
  hero: createTextStyle(32, 39, 'bold'),
  heading: createTextStyle(28, 34, 'bold'),
  subheading: createTextStyle(21, 27, 'bold'),
  title: createTextStyle(18, 24, 'bold'),
  button: createTextStyle(17, 22, 'bold'),
  label: createTextStyle(16, 21, 'semibold'),
  body: createTextStyle(16, 24, 'regular'),
  caption: createTextStyle(14, 19, 'semibold'),
  detail: createTextStyle(13, 18, 'medium'),
  badge: createTextStyle(12, 16, 'bold'),
};

export type TextVariant = keyof typeof TEXT_STYLES;

export const SPACING = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };

export const RADII = {
  badge: 8,
  tile: 13,
  button: 18,
  panel: 20,
  banner: 24,
  pill: 999,
};

export const SIZES = {
  tile: 40,
  touchTarget: 44,
  row: 56,
  button: 56,
  largeButton: 64,
  appBar: 56,
};

export const DURATIONS_MS = {
  press: 90,
  overlayEnter: 280,
  overlayExit: 220,
  colorFade: 250,
  overrunFlash: 1000,
};

export const OVERLAY_SHADOW = '0 8px 32px rgba(13, 15, 20, 0.2)';

/** The app bar has a fixed height, so its text scales less than other text. */
export const APP_BAR_MAX_FONT_SCALE = 1.3;
