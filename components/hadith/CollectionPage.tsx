import { FlashList } from '@shopify/flash-list';
import { compact, uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { ChoiceChip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Divider } from '@/components/ui/Group';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { StarBadge } from '@/components/ui/StarBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useHadithList, useHadithMatches } from '@/hooks/hadith-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { MAXIMUM_QUERY_LENGTH } from '@/services/search/search-index';
import type { HadithCollection, HadithSummary, HadithTheme } from '@/types/hadith';

import { openHadith } from './hadith-route';
import { TranslationNotice } from './TranslationNotice';
import { TranslationText } from './TranslationText';

const SEARCH_DELAY_MS = 150;

function HadithListRow({ hadith }: { hadith: HadithSummary }): ReactElement {
  const { t, language } = useTranslation();
  const title = hadith[`title_${language}`];
  const details = compact([hadith.theme && t(`hadith.themes.${hadith.theme}`), hadith[`narrator_${language}`]]);
  return (
    <Touchable aria-label={`${hadith.number}. ${title}`} onPress={() => openHadith(hadith)} style={styles.row}>
      <StarBadge number={hadith.number} size={44} />
      <View style={styles.texts}>
        <Text variant="cardTitle">{title}</Text>
        <TranslationText variant="secondary" numberOfLines={2}>
          {hadith.excerpt}
        </TranslationText>
        <Text variant="caption" color="primary">
          {details.join(' · ')}
        </Text>
      </View>
    </Touchable>
  );
}

function SearchableList({
  collection,
  hadiths,
}: {
  collection: HadithCollection;
  hadiths: HadithSummary[];
}): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  const [selectedTheme, setSelectedTheme] = useState<HadithTheme | null>(null);
  const matchesQuery = useHadithMatches(collection, hadiths, query);
  const themes = uniq(compact(hadiths.map((hadith) => hadith.theme)));

  function clearFilters(): void {
    setText('');
    setSelectedTheme(null);
  }

  return (
    <>
      <View style={styles.gutter}>
        <SearchField label={t('hadith.search')} maxLength={MAXIMUM_QUERY_LENGTH} value={text} onChangeText={setText} />
      </View>
      {themes.length > 0 && (
        <View>
          <ScrollView
            horizontal
            role="radiogroup"
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.themes}
          >
            {[null, ...themes].map((theme) => (
              <ChoiceChip
                key={theme}
                label={theme ? t(`hadith.themes.${theme}`) : t('hadith.allThemes')}
                isSelected={theme === selectedTheme}
                onPress={() => setSelectedTheme(theme)}
              />
            ))}
          </ScrollView>
        </View>
      )}
      <QueryView query={matchesQuery}>
        {(matches) => (
          <FlashList
            // Each filter starts at its first row.
            key={`${selectedTheme}/${query}`}
            data={matches.filter((hadith) => selectedTheme === null || hadith.theme === selectedTheme)}
            keyExtractor={(hadith) => String(hadith.number)}
            renderItem={({ item }) => <HadithListRow hadith={item} />}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={TranslationNotice}
            ListHeaderComponentStyle={styles.gutter}
            ListEmptyComponent={
              <EmptyState
                icon="search"
                title={t('hadith.noResults.title')}
                description={t('hadith.noResults.body')}
                action={{ label: t('hadith.noResults.action'), onPress: clearFilters }}
              />
            }
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
          />
        )}
      </QueryView>
    </>
  );
}

export function CollectionPage({ collection }: { collection: HadithCollection }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t(`hadith.collections.${collection}.title`)}>
      <QueryView query={useHadithList(collection)}>
        {(hadiths) => <SearchableList collection={collection} hadiths={hadiths} />}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACING.cardGutter, paddingVertical: SPACING.xs },
  themes: { gap: SPACING.sm, paddingHorizontal: SPACING.cardGutter },
  row: { flexDirection: 'row', gap: 14, paddingHorizontal: SPACING.cardGutter, paddingVertical: 14 },
  texts: { flex: 1, gap: 3 },
});
