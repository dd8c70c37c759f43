import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useTranslation } from '@/hooks/preferences-provider';

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('common.appName')}>
      <EmptyState
        icon="compass"
        title={t('common.notFound.title')}
        action={{ label: t('common.notFound.action'), onPress: () => router.replace('/') }}
      />
    </Page>
  );
}
