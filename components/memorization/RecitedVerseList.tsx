import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';

import { usePlayingWord, useRecitation } from '@/hooks/audio-store';
import { getRecitedVerse } from '@/services/audio/recitation-player';
import type { RangeVerse } from '@/services/memorization/range-words';
import type { SessionState } from '@/services/memorization/recitation-session';
import type { TextMode } from '@/types/memorization';

import { RecitedVerse } from './RecitedVerse';

/** The followed word is kept between these shares of the list's height, and is scrolled to the first. */
const FOLLOW_BAND = { top: 0.3, bottom: 0.8 };
const JUMP_COUNT = 3;

interface RecitedVerseListProps {
  surah: number;
  verses: RangeVerse[];
  state: SessionState;
  textMode: TextMode;
  header: ReactElement;
}

function isVerseNearby(list: FlashListRef<RangeVerse>, verseIndex: number): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return verseIndex >= startIndex - 1 && verseIndex <= endIndex + 1;
}

/** The position of a distant verse is an estimate, which improves with the verses that each jump measures. */
async function jumpToVerse(list: FlashListRef<RangeVerse>, verseIndex: number): Promise<void> {
  for (let jumpCount = 0; jumpCount < JUMP_COUNT; jumpCount++) await list.scrollToIndex({ index: verseIndex });
}

/** Scrolls to the word at `wordIndex` of the range when it is outside the band. A verse can be taller than the screen. */
function followWord(list: FlashListRef<RangeVerse>, verses: RangeVerse[], wordIndex: number): void {
  const verseIndex = verses.findIndex(({ wordOffset, words }) => wordIndex < wordOffset + words.length);
  const verse = verses[verseIndex];
  const layout = verse && list.getLayout(verseIndex);
  if (!verse || !layout) return;

  if (!isVerseNearby(list, verseIndex)) return void jumpToVerse(list, verseIndex);

  const wordY =
    list.getFirstItemOffset() + layout.y + (layout.height * (wordIndex - verse.wordOffset)) / verse.words.length;
  const { height } = list.getWindowSize();
  const visibleY = wordY - list.getAbsoluteLastScrollOffset();
  if (visibleY >= 0 && visibleY <= height * FOLLOW_BAND.bottom) return;
  list.scrollToOffset({ offset: Math.max(0, wordY - height * FOLLOW_BAND.top), animated: true });
}

export function RecitedVerseList({ surah, verses, state, textMode, header }: RecitedVerseListProps): ReactElement {
  const listRef = useRef<FlashListRef<RangeVerse>>(null);
  const recitation = useRecitation();
  const playingWord = usePlayingWord();
  const { phase, problem, statuses, nextWordIndex } = state;
  const isRecording = phase === 'starting' || phase === 'recording';
  const playingAyah = recitation?.plan.surah === surah ? getRecitedVerse(recitation).ayah : null;
  const followedWordIndex = isRecording
    ? nextWordIndex
    : verses.find((verse) => verse.ayah === playingAyah)?.wordOffset;

  useEffect(() => {
    if (listRef.current && followedWordIndex !== undefined) followWord(listRef.current, verses, followedWordIndex);
  }, [followedWordIndex, verses]);

  // The score and the problems are in the header.
  useEffect(() => {
    if (phase === 'finished' || problem) listRef.current?.scrollToOffset({ offset: 0, animated: true });
  }, [phase, problem]);

  function getActiveWordOffset({ ayah, wordOffset, words }: RangeVerse): number {
    if (playingWord?.surah === surah && playingWord.ayah === ayah) return playingWord.wordIndex - 1;
    const offset = nextWordIndex - wordOffset;
    const isCursorShown = isRecording || problem === 'interrupted';
    return isCursorShown && offset >= 0 && offset < words.length ? offset : -1;
  }

  return (
    <FlashList
      ref={listRef}
      data={verses}
      keyExtractor={(verse) => String(verse.ayah)}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      renderItem={({ item: verse }) => (
        <RecitedVerse
          verse={verse}
          statuses={statuses.slice(verse.wordOffset, verse.wordOffset + verse.words.length)}
          textMode={textMode}
          activeWordOffset={getActiveWordOffset(verse)}
          isPlaying={verse.ayah === playingAyah}
          isRecording={isRecording}
        />
      )}
    />
  );
}
