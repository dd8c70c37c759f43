import { memo, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, Text as NativeText, type TextStyle, View } from 'react-native';

import { openReader } from '@/components/quran/reader-route';
import { ArabicText } from '@/components/ui/ArabicText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useGetVerseLabel } from '@/hooks/quran-store';
import { createStylesHook } from '@/hooks/theme-provider';
import { createExcerpt, type HighlightWords, type TextSegment } from '@/services/search/highlight';
import type { VerseResult } from '@/services/search/verse-search';
import type { TranslationLanguage } from '@/types/content';

const ARABIC_WORD_COUNT = 14;
const TRANSLATION_WORD_COUNT = 45;

interface VerseResultCardProps {
  verse: VerseResult;
  language: TranslationLanguage;
  highlightWords: HighlightWords;
}

function renderSegments(segments: TextSegment[], matchStyle: StyleProp<TextStyle>): ReactNode[] {
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <NativeText key={index} testID="search-match" style={matchStyle}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

export const VerseResultCard = memo(function VerseResultCard({
  verse,
  language,
  highlightWords,
}: VerseResultCardProps): ReactElement {
  const styles = useStyles();
  const label = useGetVerseLabel()(verse);
  const arabic = createExcerpt(verse.arabic, 'ar', highlightWords, ARABIC_WORD_COUNT);
  const translation = createExcerpt(verse.translation, language, highlightWords, TRANSLATION_WORD_COUNT);

  return (
    <Card label={`${label}. ${verse.translation}`} onPress={() => openReader(verse)} style={styles.card}>
      <View style={styles.heading}>
        <Text variant="label" color="primary" style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-right" size={18} />
      </View>
      <ArabicText size={23}>{renderSegments(arabic, styles.arabicMatch)}</ArabicText>
      <Text>{renderSegments(translation, styles.match)}</Text>
    </Card>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.xs, marginBottom: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  match: { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer, fontWeight: '700' },
  arabicMatch: { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer },
}));
