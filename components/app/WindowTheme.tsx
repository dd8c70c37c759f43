import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';

import { useServices } from '@/hooks/services-provider';
import { useTheme } from '@/hooks/theme-provider';

/** Applies the theme to the window's background and to the status bar. */
export function WindowTheme(): ReactElement {
  const { system } = useServices();
  const { colors, isDark } = useTheme();
  useEffect(() => {
    SystemUI.setBackgroundColorAsync(colors.surface).catch(system.logError);
  }, [colors.surface, system]);
  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
