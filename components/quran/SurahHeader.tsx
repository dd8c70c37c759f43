import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { DuskSurface } from '@/components/ui/DuskSurface';
import { Text } from '@/components/ui/Text';
import { DUSK_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import type { ReaderContent } from '@/services/quran/quran-content';
import { hasBasmalaHeader } from '@/services/quran/verse-reference';
import { getSurahMeaning } from '@/services/quran/verse-text';

interface SurahHeaderProps {
  content: ReaderContent;
  arabicSize: number;
}

export function SurahHeader({ content: { surah, basmala }, arabicSize }: SurahHeaderProps): ReactElement {
  const { t, language } = useTranslation();
  const facts = [
    getSurahMeaning(surah, language),
    t(`quran.revelation.${surah.revelation}`),
    t('quran.verseCount', { count: surah.ayah_count }),
  ];

  return (
    <View style={styles.header}>
      <DuskSurface style={styles.card}>
        <ArabicText size={38} align="center" style={styles.onDusk}>
          {surah.name_ar}
        </ArabicText>
        <Text variant="secondary" align="center" style={styles.onDusk}>
          {facts.join(' · ')}
        </Text>
      </DuskSurface>
      {hasBasmalaHeader(surah.number) && (
        <ArabicText testID="basmala" size={arabicSize} align="center">
          {basmala}
        </ArabicText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.cardGutter, paddingBottom: SPACING.md },
  card: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  onDusk: { color: DUSK_COLORS.onDusk },
});
