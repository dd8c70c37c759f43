import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/Group';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useSurahs } from '@/hooks/quran-store';
import { JUZ_AMMA_FIRST_SURAH, suggestRange } from '@/services/memorization/range-words';
import { getSurahName } from '@/services/quran/verse-text';

import { getSessionHref } from './range-presentation';

/** The surahs of Juz 'Amma in the order in which they are learned. */
export function JuzAmmaList(): ReactElement {
  const { t, language } = useTranslation();
  const surahs = useSurahs().data ?? [];
  return (
    <View style={styles.section}>
      <SectionLabel>{t('memorization.juzAmma')}</SectionLabel>
      <FlatList
        horizontal
        data={surahs.slice(JUZ_AMMA_FIRST_SURAH - 1).reverse()}
        keyExtractor={(surah) => String(surah.number)}
        initialNumToRender={5}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
        renderItem={({ item: surah }) => (
          <Card onPress={() => router.push(getSessionHref(suggestRange(surah.number)))} style={styles.tile}>
            <ArabicText aria-hidden size={24} color="primary">
              {surah.name_ar}
            </ArabicText>
            <Text variant="row">{getSurahName(surah, language)}</Text>
            <Text variant="caption">{t('quran.verseCount', { count: surah.ayah_count })}</Text>
          </Card>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  list: { marginHorizontal: -SPACING.cardGutter },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.cardGutter },
  tile: {
    minWidth: 96,
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
