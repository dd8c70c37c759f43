import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useTranslation } from '@/hooks/preferences-provider';
import { formatVerseReference, isValidVerse, type VerseReference } from '@/services/quran/verse-reference';

import { SurahReader } from './SurahReader';

/** `verse` comes from a link, so it may not exist. */
export function ReaderPage({ verse }: { verse: VerseReference }): ReactElement {
  const { t } = useTranslation();
  if (isValidVerse(verse)) return <SurahReader key={formatVerseReference(verse)} initialVerse={verse} />;

  return (
    <Page title={t('common.destinations.quran')}>
      <EmptyState
        icon="book-open"
        title={t('quran.reader.notFound')}
        action={{ label: t('quran.browseSurahs'), onPress: () => router.dismissTo('/quran') }}
      />
    </Page>
  );
}
