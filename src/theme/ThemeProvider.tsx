import { createContext, useContext, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

const ThemeContext = createContext(LIGHT_COLORS);

export function ThemeProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_COLORS : LIGHT_COLORS}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useColors(): ThemeColors {
  return useContext(ThemeContext);
}
