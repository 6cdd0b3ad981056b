import { createContext, useContext, useEffect } from 'react';
import { Appearance, StyleSheet, useColorScheme } from 'react-native';
import { THEMES } from '../constants/theme';
import { useSettingsStore } from './settings';

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ children }) {
  const appearance = useSettingsStore(settings => settings.appearance);
  const system = useColorScheme();
  const theme = THEMES[appearance === 'system' ? system : appearance];

  // So that the system's own pickers, menus and share sheet match.
  useEffect(() => {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  return (
    <ThemeContext.Provider value={theme ?? THEMES.light}>
      {children}
    </ThemeContext.Provider>
  );
}

export const useTheme = () => useContext(ThemeContext);

/** Turns `theme => styles` into a hook. Each sheet is built once per theme. */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) {
      sheets.set(theme, StyleSheet.create(describe(theme)));
    }
    return sheets.get(theme);
  };
}
