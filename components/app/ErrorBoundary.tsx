import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';

import { WindowTheme } from './WindowTheme';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={useStyles().screen}>
      <WindowTheme />
      <EmptyState
        icon="alert-circle"
        title={t('common.crashed.title')}
        description={t('common.crashed.body')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    // A crash during launch would otherwise stay hidden behind the splash screen.
    SplashScreen.hide();
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

const useStyles = createStylesHook((colors) => ({ screen: { flex: 1, backgroundColor: colors.surface } }));
