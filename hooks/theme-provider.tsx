import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ColorPalette } from '@/constants/colors';
import { defineSingleton } from '@/utils/singleton';

import { usePreferences } from './preferences-provider';

interface Theme {
  colors: ColorPalette;
  isDark: boolean;
}

const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false };
const DARK_THEME: Theme = { colors: DARK_COLORS, isDark: true };

const ThemeContext = createContext(LIGHT_THEME);

interface ThemeProviderProps {
  /** Overrides the user's choice for a subtree that is always drawn on a dark background. */
  isAlwaysDark?: boolean;
  children: ReactNode;
}

export function ThemeProvider({ isAlwaysDark = false, children }: ThemeProviderProps): ReactElement {
  const { themeMode } = usePreferences();
  const systemScheme = useColorScheme();
  const isDark = isAlwaysDark || (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  return <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for the style sheet that `createStyles` builds, once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ColorPalette) => Styles,
): () => Styles {
  const getStyles = defineSingleton((colors: ColorPalette) => StyleSheet.create(createStyles(colors)));
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
