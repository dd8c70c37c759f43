import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { TranslationNotice } from '@/components/hadith/TranslationNotice';
import { TranslationText } from '@/components/hadith/TranslationText';
import { ArabicText } from '@/components/ui/ArabicText';
import { Chip } from '@/components/ui/Chip';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StarBadge } from '@/components/ui/StarBadge';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { usePreferences, useTranslation } from '@/hooks/preferences-provider';
import { useReaderSettings } from '@/hooks/reading-store';
import { createStylesHook } from '@/hooks/theme-provider';
import type { MatsuratItem } from '@/types/matsurat';

/** Memoized, so that a tap on the counter does not render the text again. */
export const ItemView = memo(function ItemView({ item }: { item: MatsuratItem }): ReactElement {
  const styles = useStyles();
  const { t, language } = useTranslation();
  const { translationLanguage } = usePreferences();
  const arabicSize = useReaderSettings().data?.arabicSize;
  const isWholeVerses = item.passages.some((passage) => passage.ayah !== null);

  return (
    <ScrollContent>
      <View style={styles.heading}>
        <Text variant="pageTitle" role="heading" aria-live="polite">
          {item[`title_${language}`]}
        </Text>
        <View style={styles.chips}>
          <Chip icon="repeat" label={t('matsurat.repeat', { count: item.repeatCount })} />
          {item.verseReference && (
            <Chip
              icon="book-open"
              tone="neutral"
              label={t('matsurat.verseReference', { reference: item.verseReference })}
            />
          )}
        </View>
      </View>
      {item.passages.map((passage) => (
        <View key={passage.ayah} style={styles.passage}>
          <View style={styles.arabicRow}>
            {passage.ayah !== null && (
              <View style={styles.badge}>
                <StarBadge number={passage.ayah} size={34} />
              </View>
            )}
            <ArabicText size={arabicSize} style={styles.arabic}>
              {passage.text_ar}
            </ArabicText>
          </View>
          <Text color="primary">{passage.translit}</Text>
          <TranslationText>{passage[`trans_${translationLanguage}`]}</TranslationText>
        </View>
      ))}
      {!isWholeVerses && <TranslationNotice />}
    </ScrollContent>
  );
});

const useStyles = createStylesHook((colors) => ({
  heading: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  passage: { gap: 6, paddingVertical: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  arabicRow: { flexDirection: 'row', gap: SPACING.sm },
  badge: { paddingTop: SPACING.lg },
  arabic: { flex: 1 },
}));
