import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { createContext, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '../constants/colors';
import { useRequiredContext } from './useRequiredContext';

const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME = { isDark: true, colors: DARK_COLORS };

const ThemeContext = createContext(null);

export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

  // The root view shows during transitions and behind the keyboard.
  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
