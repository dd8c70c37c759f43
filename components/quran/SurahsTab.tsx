import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useSurahs } from '@/hooks/quran-store';
import { useLastRead } from '@/hooks/reading-store';
import { searchSurahs } from '@/services/quran/surah-search';
import { MAXIMUM_QUERY_LENGTH } from '@/services/search/search-index';
import type { SurahRow } from '@/types/content';

import { LastReadCard } from './LastReadCard';
import { openReader } from './reader-route';
import { SurahList } from './SurahList';

function openVerseSearch(query: string): void {
  router.push({ pathname: '/assistant/search', params: query ? { query } : {} });
}

function SurahMatches({ surahs, query }: { surahs: SurahRow[]; query: string }): ReactElement {
  const { t } = useTranslation();
  const { data: lastRead } = useLastRead();
  const matches = searchSurahs(surahs, query);

  if (matches.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="search"
          title={t('quran.surahs.noMatchTitle')}
          description={t('quran.surahs.noMatchBody')}
          action={{ label: t('quran.surahs.searchVerses'), onPress: () => openVerseSearch(query) }}
        />
      </ScrollContent>
    );
  }

  const verseSearchRow = (
    <Row
      icon="align-right"
      title={query ? t('quran.surahs.searchVersesFor', { query }) : t('quran.surahs.searchVerses')}
      onPress={() => openVerseSearch(query)}
      style={styles.verseSearch}
    />
  );

  return (
    <SurahList
      key={query}
      surahs={matches}
      onSelect={(surah) => openReader({ surah, ayah: 1 })}
      ListHeaderComponent={
        query ? null : (
          <>
            {lastRead && (
              <View style={styles.lastRead}>
                <LastReadCard verse={lastRead} />
              </View>
            )}
            {verseSearchRow}
          </>
        )
      }
      ListFooterComponent={query ? verseSearchRow : null}
    />
  );
}

export function SurahsTab(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = text.trim();

  return (
    <View style={styles.tab}>
      <View style={styles.search}>
        <SearchField
          label={t('quran.surahs.search')}
          maxLength={MAXIMUM_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </View>
      <QueryView query={useSurahs()}>{(surahs) => <SurahMatches surahs={surahs} query={query} />}</QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  search: { paddingHorizontal: SPACING.cardGutter, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  lastRead: { paddingHorizontal: SPACING.cardGutter, paddingTop: SPACING.sm },
  verseSearch: { gap: 22, paddingStart: 30, paddingEnd: SPACING.cardGutter },
});
