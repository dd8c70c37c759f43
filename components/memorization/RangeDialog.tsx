import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useGetSurahName } from '@/hooks/quran-store';
import { createRangeSchema } from '@/services/memorization/range-input';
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
  const ayahCount = getAyahCount(surah);
  const { control, handleSubmit } = useForm({ defaultValues: range, resolver: yupResolver(createRangeSchema(surah)) });
  const submitRange = handleSubmit(({ fromAyah, toAyah }) => onSelect({ surah, fromAyah, toAyah }));

  const renderField = (name: 'fromAyah' | 'toAyah', label: string): ReactElement => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <View style={styles.field}>
          <TextField
            label={label}
            value={String(field.value)}
            inputMode="numeric"
            selectTextOnFocus
            error={
              error &&
              t(error.type === 'order' ? 'memorization.range.reversed' : 'memorization.range.outside', { ayahCount })
            }
            onChangeText={field.onChange}
            onSubmitEditing={() => void submitRange()}
          />
        </View>
      )}
    />
  );

  return (
    <Dialog
      title={getSurahName(surah)}
      description={t('quran.verseCount', { count: ayahCount })}
      isDismissedByBackdrop={false}
      action={{ label: t('memorization.range.apply'), onPress: () => void submitRange() }}
      onDismiss={onDismiss}
    >
      <View style={styles.row}>
        {renderField('fromAyah', t('audio.repeat.from'))}
        {renderField('toAyah', t('audio.repeat.to'))}
      </View>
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

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.md }, field: { flex: 1 } });
