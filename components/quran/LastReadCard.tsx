import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DuskSurface } from '@/components/ui/DuskSurface';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DUSK_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useGetSurahName } from '@/hooks/quran-store';
import { getAyahCount, type VerseReference } from '@/services/quran/verse-reference';

import { openReader } from './reader-route';

export function LastReadCard({ verse }: { verse: VerseReference }): ReactElement {
  const { t } = useTranslation();
  const getSurahName = useGetSurahName();
  const ayahCount = getAyahCount(verse.surah);

  return (
    <Touchable onPress={() => openReader(verse)}>
      <DuskSurface style={styles.card}>
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text variant="sectionLabel" style={styles.label}>
              {t('quran.lastRead.title')}
            </Text>
            <Text variant="pageTitle" style={styles.onDusk}>
              {getSurahName(verse.surah)}
            </Text>
            <Text variant="secondary" style={styles.onDusk}>
              {t('quran.lastRead.position', { ayah: verse.ayah, ayahCount })}
            </Text>
          </View>
          <Icon name="arrow-right-circle" size={32} tint={DUSK_COLORS.onDusk} />
        </View>
        <ProgressBar fraction={verse.ayah / ayahCount} trackTint={DUSK_COLORS.track} />
      </DuskSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.cardGutter },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  label: { color: DUSK_COLORS.amber },
  onDusk: { color: DUSK_COLORS.onDusk },
});
