import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useVerseRangeForm, VerseRangeFields } from '@/components/quran/VerseRangeFields';
import { ChoiceChip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { useTranslation } from '@/hooks/preferences-provider';
import { useGetSurahName } from '@/hooks/quran-store';
import { getSurahRange } from '@/services/quran/quran-content';
import { getAyahCount } from '@/services/quran/verse-reference';
import type { VerseRange } from '@/types/quran';

interface RangeDialogProps {
  range: VerseRange;
  onSelect: (range: VerseRange) => void;
  onDismiss: () => void;
}

export function RangeDialog({ range, onSelect, onDismiss }: RangeDialogProps): ReactElement {
  const { t } = useTranslation();
  const getSurahName = useGetSurahName();
  const { surah } = range;
  const form = useVerseRangeForm(range);
  const submitRange = (): void => void form.handleSubmit((newRange) => onSelect(newRange))();

  return (
    <Dialog
      title={getSurahName(surah)}
      description={t('quran.verseCount', { count: getAyahCount(surah) })}
      isDismissedByBackdrop={false}
      action={{ label: t('memorization.range.apply'), onPress: submitRange }}
      onDismiss={onDismiss}
    >
      <VerseRangeFields form={form} onSubmit={submitRange} />
      <View style={styles.row}>
        <ChoiceChip
          icon="book"
          label={t('memorization.range.wholeSurah')}
          onPress={() => onSelect(getSurahRange(surah))}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
