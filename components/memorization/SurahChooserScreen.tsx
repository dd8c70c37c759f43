import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurahList } from '@/components/quran/SurahList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useSurahs } from '@/hooks/quran-store';
import { suggestRange } from '@/services/memorization/range-words';
import { searchSurahs } from '@/services/quran/surah-search';
import type { SurahRow } from '@/types/content';

import { getSessionHref } from './range-presentation';

const MAX_QUERY_LENGTH = 60;

function openSession(surah: number): void {
  router.replace(getSessionHref(suggestRange(surah)));
}

export function SurahChooserScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function renderMatches(surahs: SurahRow[]): ReactElement {
    const matches = searchSurahs(surahs, query);
    if (matches.length > 0) return <SurahList key={query} surahs={matches} onSelect={openSession} />;
    return (
      <ScrollContent>
        <EmptyState icon="search" title={t('quran.surahs.noMatchTitle')} description={t('memorization.noSurah')} />
      </ScrollContent>
    );
  }

  return (
    <Page title={t('memorization.chooseSurah')}>
      <View style={styles.search}>
        <SearchField
          label={t('quran.surahs.search')}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <QueryView query={useSurahs()}>{renderMatches}</QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.cardGutter, paddingBottom: SPACING.sm } });
