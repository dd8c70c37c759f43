import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { openReader } from '@/components/quran/reader-route';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useGetSurahName } from '@/hooks/quran-store';
import { useSearchPage } from '@/hooks/search-store';
import { formatVerseReference, getAyahCount, SURAH_COUNT } from '@/services/quran/verse-reference';
import { MAXIMUM_QUERY_LENGTH } from '@/services/search/search-index';
import type { SearchPage } from '@/services/search/search-page';

import { VerseResultCard } from './VerseResultCard';

const PAGE_SIZE = 50;

function NoResults({ page: { query, reference }, onClear }: { page: SearchPage; onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  const getSurahName = useGetSurahName();

  function describeCause(): string {
    if (query.length > MAXIMUM_QUERY_LENGTH) return t('search.noResults.tooLong', { limit: MAXIMUM_QUERY_LENGTH });
    if (!reference) return t('search.noResults.noMatch');
    const ayahCount = getAyahCount(reference.surah);
    if (ayahCount === 0) return t('search.noResults.noSuchSurah', { surahCount: SURAH_COUNT });
    return t('search.noResults.noSuchVerse', { surah: getSurahName(reference.surah), ayahCount });
  }

  return (
    <ScrollContent>
      <EmptyState
        icon="search"
        title={t('search.noResults.title')}
        description={describeCause()}
        action={{ label: t('search.noResults.action'), onPress: onClear }}
      />
    </ScrollContent>
  );
}

function ResultsHeader({ page: { verses, hasMoreVerses, surah } }: { page: SearchPage }): ReactElement {
  const { t } = useTranslation();
  const getSurahName = useGetSurahName();
  return (
    <View style={styles.header}>
      {surah !== null && (
        <Banner
          tone="primary"
          icon="book-open"
          title={t('search.surahTitle', { surah: getSurahName(surah) })}
          action={{ label: t('search.openSurah'), onPress: () => openReader({ surah, ayah: 1 }) }}
        />
      )}
      {verses.length > 0 && (
        <Text variant="secondary" aria-live="polite" style={styles.count}>
          {t(hasMoreVerses ? 'search.partialCount' : 'search.count', { count: verses.length })}
        </Text>
      )}
    </View>
  );
}

export function SearchResults({ query, onClear }: { query: string; onClear: () => void }): ReactElement {
  const [extension, setExtension] = useState({ query, limit: PAGE_SIZE });
  const limit = extension.query === query ? extension.limit : PAGE_SIZE;

  return (
    <QueryView query={useSearchPage(query, limit)}>
      {(page) =>
        page.verses.length === 0 && page.surah === null ? (
          <NoResults page={page} onClear={onClear} />
        ) : (
          <FlashList
            // Each search starts at its best match.
            key={page.query}
            data={page.verses}
            keyExtractor={formatVerseReference}
            renderItem={({ item }) => (
              <VerseResultCard verse={item} language={page.language} highlightWords={page.highlightWords} />
            )}
            ListHeaderComponent={<ResultsHeader page={page} />}
            onEndReached={() =>
              page.hasMoreVerses && setExtension({ query: page.query, limit: page.limit + PAGE_SIZE })
            }
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.cardGutter, paddingBottom: SPACING.md },
  header: { gap: SPACING.md, paddingVertical: SPACING.sm },
  count: { paddingHorizontal: SPACING.xs },
});
