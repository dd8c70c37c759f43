import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/Group';
import { IconButton } from '@/components/ui/IconButton';
import { Banner } from '@/components/ui/Banner';
import { QueryView } from '@/components/ui/QueryView';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { MINIMUM_TARGET_SIZE, RADII, SPACING } from '@/constants/layout';
import { usePreferences, useTranslation } from '@/hooks/preferences-provider';
import { useGetVerseLabel, useVerses } from '@/hooks/quran-store';
import { useBookmarks, useLastRead, useToggleBookmark } from '@/hooks/reading-store';
import type { Bookmark } from '@/services/quran/reading-marks';
import { formatVerseReference } from '@/services/quran/verse-reference';
import { getArabicExcerpt, getTranslation } from '@/services/quran/verse-text';
import type { AyahRow } from '@/types/content';

import { LastReadCard } from './LastReadCard';
import { openReader } from './reader-route';

function BookmarkCard({ verse, onRemove }: { verse: AyahRow; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  const { translationLanguage } = usePreferences();
  const getVerseLabel = useGetVerseLabel();

  return (
    <View style={styles.bookmark}>
      <SwipeRow onDelete={onRemove}>
        <Card stripeColor="primary" onPress={() => openReader(verse)}>
          <Text variant="cardTitle" style={styles.title}>
            {getVerseLabel(verse)}
          </Text>
          <ArabicText size={23}>{getArabicExcerpt(verse)}</ArabicText>
          <Text variant="secondary" numberOfLines={2}>
            {getTranslation(verse, translationLanguage)}
          </Text>
        </Card>
        <IconButton
          icon="x"
          label={t('quran.bookmarks.remove', { verse: formatVerseReference(verse) })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </SwipeRow>
    </View>
  );
}

function SavedList({ bookmarks }: { bookmarks: Bookmark[] }): ReactElement {
  const { t } = useTranslation();
  const { data: lastRead } = useLastRead();
  const toggleBookmark = useToggleBookmark();

  const header = (
    <View style={styles.header}>
      {lastRead && <LastReadCard verse={lastRead} />}
      {lastRead === null && <Banner tone="primary" icon="flag" title={t('quran.lastRead.hint')} />}
      {bookmarks.length > 0 && <SectionLabel>{t('quran.bookmarks.title')}</SectionLabel>}
    </View>
  );

  return (
    <QueryView query={useVerses(bookmarks)}>
      {(verses) => (
        <FlashList
          data={verses}
          keyExtractor={formatVerseReference}
          renderItem={({ item }) => <BookmarkCard verse={item} onRemove={() => toggleBookmark(item)} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyState
              icon="bookmark"
              title={t('quran.bookmarks.emptyTitle')}
              description={t('quran.bookmarks.emptyBody')}
              action={{ label: t('quran.openReader'), onPress: () => openReader(lastRead ?? { surah: 1, ayah: 1 }) }}
            />
          }
        />
      )}
    </QueryView>
  );
}

export function SavedTab(): ReactElement {
  return <QueryView query={useBookmarks()}>{(bookmarks) => <SavedList bookmarks={bookmarks} />}</QueryView>;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.cardGutter, paddingVertical: SPACING.md },
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  bookmark: { marginBottom: SPACING.md, borderRadius: RADII.card, overflow: 'hidden' },
  title: { marginEnd: MINIMUM_TARGET_SIZE - SPACING.lg },
  removeButton: { position: 'absolute', top: SPACING.xs, end: 0 },
});
