import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Button } from '@/components/ui/Button';
import { DuskSurface } from '@/components/ui/DuskSurface';
import { Text } from '@/components/ui/Text';
import { DUSK_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useSurahs } from '@/hooks/quran-store';
import type { NextStep } from '@/services/memorization/memorization-plan';

import { getSessionHref, useGetRangeLabel } from './range-presentation';

export function NextStepCard({ step: { kind, range } }: { step: NextStep }): ReactElement {
  const { t } = useTranslation();
  const getRangeLabel = useGetRangeLabel();
  const surah = useSurahs().data?.[range.surah - 1];
  return (
    <DuskSurface style={styles.card}>
      <Text variant="sectionLabel" style={styles.label}>
        {t(`memorization.hero.${kind}.label`)}
      </Text>
      <Text variant="title" style={styles.text}>
        {getRangeLabel(range)}
      </Text>
      <Text variant="secondary" style={styles.text}>
        {t(`memorization.hero.${kind}.body`)}
      </Text>
      <View style={styles.footer}>
        <Button
          icon="mic"
          label={t(`memorization.hero.${kind}.action`)}
          onPress={() =>
            router.push(getSessionHref(range, kind === 'review' || kind === 'byHeart' ? 'hidden' : 'shown'))
          }
        />
        <ArabicText aria-hidden size={30} style={[styles.text, styles.arabicName]}>
          {surah?.name_ar}
        </ArabicText>
      </View>
    </DuskSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: SPACING.headerGutter, paddingTop: SPACING.cardGutter, paddingBottom: SPACING.md },
  label: { color: DUSK_COLORS.amber },
  text: { color: DUSK_COLORS.onDusk },
  arabicName: { flexGrow: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: SPACING.xs,
  },
});
