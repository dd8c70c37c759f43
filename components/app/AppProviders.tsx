import Feather from '@expo/vector-icons/Feather';
import { ScheherazadeNew_400Regular } from '@expo-google-fonts/scheherazade-new/400Regular';
import { useFonts } from 'expo-font';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ARABIC_FONT_FAMILY } from '@/constants/typography';
import { PinPromptProvider } from '@/hooks/pin-prompt-provider';
import { PreferencesProvider, usePreferences } from '@/hooks/preferences-provider';
import { ServicesProvider } from '@/hooks/services-provider';
import { SnackbarProvider } from '@/hooks/snackbar-provider';
import { ThemeProvider } from '@/hooks/theme-provider';
import type { AppServices } from '@/types/app-services';

import { ErrorBoundary } from './ErrorBoundary';

const FONTS = { ...Feather.font, [ARABIC_FONT_FAMILY]: ScheherazadeNew_400Regular };

/** Holds `children` back until the first frame can have the right fonts, language and theme. */
function ReadinessGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { isPending } = usePreferences();
  return (areFontsLoaded || fontError) && !isPending ? children : null;
}

/** The context that both roots provide. */
export function AppProviders({ services, children }: { services: AppServices; children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesProvider services={services}>
        <PreferencesProvider>
          <ThemeProvider>
            <SnackbarProvider>
              <PinPromptProvider>
                <ErrorBoundary onError={services.system.logError}>
                  <ReadinessGate>{children}</ReadinessGate>
                </ErrorBoundary>
              </PinPromptProvider>
            </SnackbarProvider>
          </ThemeProvider>
        </PreferencesProvider>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
