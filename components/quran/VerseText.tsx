import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { usePlayingWordIndex, usePlayWord } from '@/hooks/audio-store';
import { usePreferences } from '@/hooks/preferences-provider';
import type { ReaderVerse } from '@/services/quran/quran-content';
import type { ReaderSettings } from '@/services/quran/reader-settings';
import { getTranslation } from '@/services/quran/verse-text';

import { VerseWords } from './VerseWords';

/** Above this size in dp, long Indonesian words no longer fit a small phone's line. */
const MAXIMUM_LATIN_SIZE = 32;

interface VerseTextProps {
  verse: ReaderVerse;
  settings: ReaderSettings;
  onLongPress?: () => void;
}

/** The Arabic, the transliteration and the translation of a verse, as `settings` arrange them. */
export function VerseText({ verse, settings, onLongPress }: VerseTextProps): ReactElement {
  const { translationLanguage } = usePreferences();
  const playingWordIndex = usePlayingWordIndex(verse);
  const playWord = usePlayWord();
  // The Latin text follows the Arabic size at a third of its rate: 15 at the default, 20 at the largest.
  const fontSize = Math.round(5 + settings.arabicSize / 3);
  const latinProps = {
    style: { fontSize, lineHeight: Math.round(fontSize * 1.5) },
    maxFontSizeMultiplier: MAXIMUM_LATIN_SIZE / fontSize,
  };

  return (
    <View style={styles.texts}>
      <VerseWords
        verse={verse}
        arabicSize={settings.arabicSize}
        isWordByWord={settings.isWordByWord}
        playingWordIndex={playingWordIndex}
        onPressWord={(wordIndex) => playWord({ surah: verse.surah, ayah: verse.ayah, wordIndex })}
        onLongPress={onLongPress}
      />
      {settings.showsTransliteration && !settings.isWordByWord && (
        <Text color="primary" {...latinProps}>
          {verse.translit}
        </Text>
      )}
      {settings.showsTranslation && <Text {...latinProps}>{getTranslation(verse, translationLanguage)}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ texts: { gap: SPACING.sm } });
