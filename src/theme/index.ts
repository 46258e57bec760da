export * from './colors';
export * from './createStylesHook';
export * from './ThemeProvider';
export * from './tokens';
export * from './useIsLargeText';
