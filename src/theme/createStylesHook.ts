import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';
import { useColors } from './ThemeProvider';

/** Returns a hook that gives the style sheet of the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
}
