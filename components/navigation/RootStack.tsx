import { DarkTheme, DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';

import { SetupGate } from '@/components/setup/SetupGate';
import { useServices } from '@/hooks/services-provider';
import { useSetupAnswers } from '@/hooks/setup-store';
import { useTheme } from '@/hooks/theme-provider';

/** The root navigator. It gives the window, the system bars and every screen the theme's background. */
export function RootStack(): ReactElement {
  const { system } = useServices();
  const { colors, isDark } = useTheme();
  const { isPending } = useSetupAnswers();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(colors.surface).catch(system.logError);
  }, [colors.surface, system]);
  useEffect(() => {
    if (!isPending) SplashScreen.hide();
  }, [isPending]);

  return (
    <NavigationThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.surface } }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <SetupGate routeName={route.name}>{children}</SetupGate>}
      />
    </NavigationThemeProvider>
  );
}
