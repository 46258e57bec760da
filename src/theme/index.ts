export * from './colors';
export * from './createStylesHook';
export * from './layoutHooks';
export * from './ThemeProvider';
export * from './tokens';
