import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MINIMUM_TARGET_SIZE, RADII, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/theme-provider';
import type { ReaderVerse } from '@/services/quran/quran-content';
import { getVerseWords } from '@/services/quran/verse-words';

interface VerseWordsProps {
  verse: ReaderVerse;
  arabicSize: number;
  isWordByWord: boolean;
  playingWordIndex: number | null;
  onPressWord: (wordIndex: number) => void;
  onLongPress?: () => void;
}

/** The Arabic of a verse, as words that can be tapped. TalkBack reads it whole, except in the word-by-word view. */
export function VerseWords(props: VerseWordsProps): ReactElement {
  const { verse, arabicSize, isWordByWord, playingWordIndex, onPressWord, onLongPress } = props;
  const styles = useStyles();
  // The padding is inside the text view, because Android clips the marks that overhang a word to that view.
  const wordPadding = { paddingHorizontal: arabicSize * 0.14 };

  return (
    <View
      accessible={!isWordByWord}
      role={isWordByWord ? undefined : 'img'}
      aria-label={isWordByWord ? undefined : verse.text_ar}
      style={[styles.words, isWordByWord && styles.spacedWords]}
    >
      {getVerseWords(verse).map(({ wordIndex, textAr, translit }) => {
        const isPlaying = wordIndex === playingWordIndex;
        return (
          <Touchable
            key={wordIndex}
            role={isWordByWord ? 'button' : 'none'}
            accessible={isWordByWord}
            tabIndex={isWordByWord ? 0 : -1}
            onPress={() => onPressWord(wordIndex)}
            onLongPress={onLongPress}
            style={[styles.word, isWordByWord && styles.wordTile, isPlaying && styles.playingWord]}
          >
            <ArabicText size={arabicSize} color={isPlaying ? 'onPrimaryContainer' : 'onSurface'} style={wordPadding}>
              {textAr}
            </ArabicText>
            {isWordByWord && (
              <Text variant="secondary" color={isPlaying ? 'onPrimaryContainer' : 'primary'} align="center">
                {translit}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Yoga places the first word at the right edge and wraps leftwards, whatever the direction of the text engine.
  words: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  spacedWords: { gap: 6, marginVertical: SPACING.xs },
  word: { maxWidth: '100%', alignItems: 'center', borderRadius: RADII.card },
  wordTile: {
    minWidth: MINIMUM_TARGET_SIZE,
    paddingHorizontal: 6,
    paddingBottom: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  playingWord: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer },
}));
