import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTranslation } from '@/hooks/preferences-provider';
import { useTheme } from '@/hooks/theme-provider';

import { EmptyState } from './EmptyState';

export function LoadingIndicator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} style={styles.loading} />
  );
}

interface QueryViewProps<Value> {
  query: UseQueryResult<Value>;
  children: (value: Value) => ReactNode;
}

/** Renders the loading state, the error state with a retry button, or `children` with the data. */
export function QueryView<Value>({ query, children }: QueryViewProps<Value>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <LoadingIndicator />;
  return (
    <EmptyState
      icon="alert-circle"
      title={t('common.loadFailed.title')}
      description={t('common.loadFailed.body')}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: 32 } });
