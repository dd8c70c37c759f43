import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useTranslation } from '@/hooks/preferences-provider';

export function MissingHadithPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('common.tabs.hadith')}>
      <EmptyState
        icon="book"
        title={t('hadith.notFound.title')}
        action={{ label: t('hadith.notFound.action'), onPress: () => router.dismissTo('/worship/hadith') }}
      />
    </Page>
  );
}
