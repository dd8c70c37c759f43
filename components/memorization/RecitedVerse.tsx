import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { StarBadge } from '@/components/ui/StarBadge';
import { SPACING } from '@/constants/layout';
import { usePlayingWordIndex, usePlayWord } from '@/hooks/audio-store';
import { createStylesHook } from '@/hooks/theme-provider';
import type { RangeVerse } from '@/services/memorization/range-words';
import type { TextMode, WordStatus } from '@/types/memorization';

import { RecitedWord } from './RecitedWord';

interface RecitedVerseProps {
  surah: number;
  verse: RangeVerse;
  statuses: (WordStatus | null)[];
  textMode: TextMode;
  /** The position in the verse of the word to say next, or -1. */
  nextWordOffset: number;
  isPlaying: boolean;
  isRecording: boolean;
}

function RecitedVerseRow({
  surah,
  verse,
  statuses,
  textMode,
  nextWordOffset,
  isPlaying,
  isRecording,
}: RecitedVerseProps): ReactElement {
  const styles = useStyles();
  const playWord = usePlayWord();
  const playingWordIndex = usePlayingWordIndex({ surah, ayah: verse.ayah });
  const visibleCount = { shown: Infinity, firstWords: 1, hidden: 0 }[textMode];
  return (
    <View style={isPlaying && styles.playing}>
      <View style={styles.verse}>
        <View style={styles.number}>
          <StarBadge number={verse.ayah} />
        </View>
        <View style={styles.words}>
          {verse.words.map((word, offset) => (
            <RecitedWord
              key={offset}
              word={word}
              status={statuses[offset] ?? null}
              isHidden={offset >= visibleCount && !statuses[offset]}
              isActive={offset === nextWordOffset || word.word_index === playingWordIndex}
              onPress={isRecording ? undefined : () => playWord({ surah, ayah: word.ayah, wordIndex: word.word_index })}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

/** Compared by value, so that a recognized word renders only its own verse again. */
export const RecitedVerse = memo(RecitedVerseRow, isEqual);

const useStyles = createStylesHook((colors) => ({
  playing: { backgroundColor: colors.surfaceContainer },
  verse: {
    flexDirection: 'row-reverse',
    gap: SPACING.xs,
    marginHorizontal: SPACING.cardGutter,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  number: { paddingTop: SPACING.md },
  words: { flex: 1, flexDirection: 'row-reverse', flexWrap: 'wrap', rowGap: SPACING.xs },
}));
