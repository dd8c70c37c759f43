import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Card } from '@/components/ui/Card';
import { DuskSurface } from '@/components/ui/DuskSurface';
import { SectionLabel } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DUSK_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useDailyHadith, useHadithCounts } from '@/hooks/hadith-store';
import { usePreferences, useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';
import { HADITH_COLLECTIONS, type HadithCollection, type HadithRow } from '@/types/hadith';

import { openHadith } from './hadith-route';
import { TranslationNotice } from './TranslationNotice';
import { TranslationText } from './TranslationText';

/** A word of each collection's Arabic title, for its cover. */
const COVER_WORDS: Record<HadithCollection, string> = { arbain: 'الأربعون', riyad: 'رياض', qudsi: 'القدسية' };

function DailyHadithCard({ hadith }: { hadith: HadithRow }): ReactElement {
  const styles = useStyles();
  const { t, language } = useTranslation();
  const { translationLanguage } = usePreferences();
  return (
    <Touchable onPress={() => openHadith(hadith)}>
      <DuskSurface style={styles.daily}>
        <Text variant="sectionLabel" style={styles.dailyLabel}>
          {t('hadith.daily')}
        </Text>
        <Text variant="pageTitle" style={styles.dailyText}>
          {hadith[`title_${language}`]}
        </Text>
        <TranslationText numberOfLines={4} style={styles.dailyText}>
          {hadith[`trans_${translationLanguage}`]}
        </TranslationText>
        <View style={styles.row}>
          <Text variant="label" style={[styles.texts, styles.dailyText]}>
            {hadith[`source_${language}`]}
          </Text>
          <Icon name="arrow-right" size={20} tint={DUSK_COLORS.onDusk} />
        </View>
      </DuskSurface>
    </Touchable>
  );
}

function CollectionCard({ collection, total }: { collection: HadithCollection; total: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Card onPress={() => router.push(`/hadith/${collection}`)} style={[styles.row, styles.collection]}>
      <View aria-hidden style={styles.cover}>
        <ArabicText size={18} align="center" color="onPrimaryContainer" maxFontSizeMultiplier={1}>
          {COVER_WORDS[collection]}
        </ArabicText>
      </View>
      <View style={styles.texts}>
        <Text variant="cardTitle">{t(`hadith.collections.${collection}.title`)}</Text>
        <Text variant="secondary">{t(`hadith.collections.${collection}.description`)}</Text>
        <Text variant="caption" color="primary">
          {t('hadith.count', { total })}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} />
    </Card>
  );
}

export function HadithTab(): ReactElement {
  const { t } = useTranslation();
  const dailyQuery = useDailyHadith();
  return (
    <QueryView query={useHadithCounts()}>
      {(counts) => (
        <ScrollContent>
          <QueryView query={dailyQuery}>{(hadith) => <DailyHadithCard hadith={hadith} />}</QueryView>
          <SectionLabel>{t('hadith.collectionsTitle')}</SectionLabel>
          {HADITH_COLLECTIONS.map((collection) => (
            <CollectionCard
              key={collection}
              collection={collection}
              total={counts.find((row) => row.collection === collection)?.count ?? 0}
            />
          ))}
          <TranslationNotice />
        </ScrollContent>
      )}
    </QueryView>
  );
}

const useStyles = createStylesHook((colors) => ({
  daily: { gap: 6, padding: SPACING.cardGutter },
  dailyLabel: { color: DUSK_COLORS.amber },
  dailyText: { color: DUSK_COLORS.onDusk },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  collection: { padding: SPACING.md },
  texts: { flex: 1, gap: 2 },
  cover: {
    width: 68,
    height: 76,
    justifyContent: 'center',
    borderRadius: RADII.input,
    borderEndWidth: 5,
    borderEndColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
