import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type RefObject, useMemo, useState } from 'react';

import { SPACING } from '@/constants/layout';
import { useRecitation } from '@/hooks/audio-store';
import { getRecitedVerse } from '@/services/audio/recitation-player';
import type { ReaderContent, ReaderVerse } from '@/services/quran/quran-content';
import type { ReaderSettings } from '@/services/quran/reader-settings';
import { isSameVerse } from '@/services/quran/verse-reference';

import { correctInitialScroll, getVerseItemType } from './initial-scroll';
import { SurahFooter } from './SurahFooter';
import { SurahHeader } from './SurahHeader';
import { VerseRow } from './VerseRow';

/** The header is the item at index 0, so that a verse's index is its number. */
type VerseListItem = ReaderVerse | 'header';

export type VerseListRef = FlashListRef<VerseListItem>;

interface VerseListProps {
  listRef: RefObject<VerseListRef | null>;
  content: ReaderContent;
  settings: ReaderSettings;
  /** The verse at the top when the list mounts. The header is shown with verse 1. */
  initialAyah: number;
  canPlay: boolean;
  onOpenMenu: (verse: ReaderVerse) => void;
}

/** Returns the first verse that shows more than its bottom padding, or 0 when the header is at the top. */
export function getTopAyah(list: VerseListRef): number {
  const index = list.getFirstVisibleIndex();
  const layout = list.getLayout(index);
  const isScrolledPast = layout && layout.y + layout.height - list.getAbsoluteLastScrollOffset() < SPACING.cardGutter;
  return isScrolledPast ? index + 1 : index;
}

export function VerseList({ listRef, content, settings, initialAyah, ...rowProps }: VerseListProps): ReactElement {
  const recitation = useRecitation();
  const items = useMemo((): VerseListItem[] => ['header', ...content.verses], [content]);
  const [initialIndex] = useState(initialAyah > 1 ? initialAyah : undefined);

  function renderItem({ item }: { item: VerseListItem }): ReactElement {
    if (item === 'header') return <SurahHeader content={content} arabicSize={settings.arabicSize} />;
    const isRecited = recitation !== null && isSameVerse(getRecitedVerse(recitation), item);
    return (
      <VerseRow
        verse={item}
        settings={settings}
        showsPage={item.page !== content.verses[item.ayah - 2]?.page}
        recitationStatus={isRecited ? recitation.status : null}
        {...rowProps}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item === 'header' ? item : String(item.id))}
      getItemType={(item, index) => (item === 'header' ? item : getVerseItemType(index, initialIndex))}
      ListFooterComponent={<SurahFooter surah={content.surah.number} />}
      initialScrollIndex={initialIndex}
      onLoad={() => correctInitialScroll(listRef.current, initialIndex)}
    />
  );
}
