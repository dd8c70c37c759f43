import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';

import { correctInitialScroll, getVerseItemType } from '@/components/quran/initial-scroll';
import { useRecitation } from '@/hooks/audio-store';
import { getRecitedVerse } from '@/services/audio/recitation-player';
import type { RangeVerse } from '@/services/memorization/range-words';
import type { SessionState } from '@/services/memorization/recitation-session';
import type { TextMode } from '@/types/memorization';

import { RecitedVerse } from './RecitedVerse';

/** The followed word is kept between these shares of the list's height, and is scrolled to the first. */
const FOLLOW_BAND = { top: 0.3, bottom: 0.8 };

interface RecitedVerseListProps {
  surah: number;
  verses: RangeVerse[];
  state: SessionState;
  textMode: TextMode;
  header: ReactElement;
  hasSaveFailed: boolean;
}

function isVerseNearby(list: FlashListRef<RangeVerse>, verseIndex: number): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  // Both indexes are negative while the header fills the list.
  return verseIndex >= startIndex - 1 && verseIndex <= Math.max(endIndex, 0) + 1;
}

/** Scrolls to the word at `wordIndex` of the range when it is outside the band. A verse can be taller than the screen. */
function followWord(
  list: FlashListRef<RangeVerse>,
  verses: RangeVerse[],
  wordIndex: number,
  jumpToVerse: (verseIndex: number) => void,
): void {
  const verseIndex = verses.findIndex(({ wordOffset, words }) => wordIndex < wordOffset + words.length);
  const verse = verses[verseIndex];
  const layout = verse && list.getLayout(verseIndex);
  if (!verse || !layout) return;

  if (!isVerseNearby(list, verseIndex)) return jumpToVerse(verseIndex);

  const wordY =
    list.getFirstItemOffset() + layout.y + (layout.height * (wordIndex - verse.wordOffset)) / verse.words.length;
  const { height } = list.getWindowSize();
  const visibleY = wordY - list.getAbsoluteLastScrollOffset();
  if (visibleY >= 0 && visibleY <= height * FOLLOW_BAND.bottom) return;
  list.scrollToOffset({ offset: Math.max(0, wordY - height * FOLLOW_BAND.top), animated: true });
}

function showHeader(list: FlashListRef<RangeVerse>, jumpToVerse: (verseIndex: number) => void): void {
  if (isVerseNearby(list, 0)) list.scrollToOffset({ offset: 0, animated: true });
  else jumpToVerse(0);
}

export function RecitedVerseList(props: RecitedVerseListProps): ReactElement {
  const { surah, verses, state, textMode, header, hasSaveFailed } = props;
  const listRef = useRef<FlashListRef<RangeVerse>>(null);
  // The list is mounted again at `anchor.index` when the followed word is in a distant verse.
  const [anchor, setAnchor] = useState<{ index?: number; jumpCount: number }>({ jumpCount: 0 });
  const recitation = useRecitation();
  const { phase, problem, statuses, nextWordIndex } = state;
  const isRecording = phase === 'starting' || phase === 'recording';
  const playingAyah = recitation?.plan.surah === surah ? getRecitedVerse(recitation).ayah : null;
  const followedWordIndex = isRecording
    ? nextWordIndex
    : verses.find((verse) => verse.ayah === playingAyah)?.wordOffset;

  const jumpToVerse = useCallback(
    (index: number) => setAnchor(({ jumpCount }) => ({ index: index || undefined, jumpCount: jumpCount + 1 })),
    [],
  );

  useEffect(() => {
    if (listRef.current && followedWordIndex !== undefined)
      followWord(listRef.current, verses, followedWordIndex, jumpToVerse);
  }, [followedWordIndex, jumpToVerse, verses]);

  // The score, the problems and a failed save are in the header.
  useEffect(() => {
    if (listRef.current && (phase === 'finished' || problem || hasSaveFailed)) showHeader(listRef.current, jumpToVerse);
  }, [hasSaveFailed, jumpToVerse, phase, problem]);

  function getNextWordOffset({ wordOffset, words }: RangeVerse): number {
    const offset = nextWordIndex - wordOffset;
    const isCursorShown = isRecording || problem === 'interrupted';
    return isCursorShown && offset >= 0 && offset < words.length ? offset : -1;
  }

  return (
    <FlashList
      key={anchor.jumpCount}
      ref={listRef}
      initialScrollIndex={anchor.index}
      getItemType={(_verse, index) => getVerseItemType(index, anchor.index)}
      onLoad={() => correctInitialScroll(listRef.current, anchor.index)}
      data={verses}
      keyExtractor={(verse) => String(verse.ayah)}
      // Keeps a banner that appears in the header in view. After a jump, it holds the verse in place instead.
      maintainVisibleContentPosition={{ disabled: anchor.index === undefined }}
      ListHeaderComponent={header}
      renderItem={({ item: verse }) => (
        <RecitedVerse
          surah={surah}
          verse={verse}
          statuses={statuses.slice(verse.wordOffset, verse.wordOffset + verse.words.length)}
          textMode={textMode}
          nextWordOffset={getNextWordOffset(verse)}
          isPlaying={verse.ayah === playingAyah}
          isRecording={isRecording}
        />
      )}
    />
  );
}
