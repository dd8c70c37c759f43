import { DarkTheme, DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { WindowTheme } from '@/components/app/WindowTheme';
import { SetupGate } from '@/components/setup/SetupGate';
import { useSetupAnswers } from '@/hooks/setup-store';
import { useTheme } from '@/hooks/theme-provider';

/** The root navigator. It gives the window, the system bars and every screen the theme's background. */
export function RootStack(): ReactElement {
  const { colors, isDark } = useTheme();
  const { isPending } = useSetupAnswers();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    if (!isPending) SplashScreen.hide();
  }, [isPending]);

  return (
    <NavigationThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.surface } }}>
      <WindowTheme />
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <SetupGate routeName={route.name}>{children}</SetupGate>}
      />
    </NavigationThemeProvider>
  );
}
