import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IndexRow } from '@/components/quran/IndexRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Divider } from '@/components/ui/Group';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useSurahs } from '@/hooks/quran-store';
import { suggestRange } from '@/services/memorization/range-words';
import { searchSurahs } from '@/services/quran/surah-search';
import { getSurahName } from '@/services/quran/verse-text';
import type { SurahRow } from '@/types/content';

import { getSessionHref } from './range-presentation';

const MAX_QUERY_LENGTH = 60;

export function SurahChooserScreen(): ReactElement {
  const { t, language } = useTranslation();
  const [query, setQuery] = useState('');

  const renderSurah = ({ item: surah }: { item: SurahRow }): ReactElement => (
    <IndexRow
      number={surah.number}
      title={getSurahName(surah, language)}
      description={t('quran.verseCount', { count: surah.ayah_count })}
      arabicTitle={surah.name_ar}
      onPress={() => router.replace(getSessionHref(suggestRange(surah.number)))}
    />
  );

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
      <QueryView query={useSurahs()}>
        {(surahs) => (
          <FlashList
            key={query}
            data={searchSurahs(surahs, query)}
            renderItem={renderSurah}
            keyboardShouldPersistTaps="handled"
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <EmptyState
                icon="search"
                title={t('quran.surahs.noMatchTitle')}
                description={t('memorization.noSurah')}
              />
            }
          />
        )}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.cardGutter, paddingBottom: SPACING.sm } });
