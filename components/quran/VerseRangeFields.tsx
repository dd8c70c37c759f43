import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, useForm, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useIsFontLarge } from '@/components/ui/font-scale';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { createRangeSchema } from '@/services/quran/ayah-input';
import { getAyahCount } from '@/services/quran/verse-reference';
import type { VerseRange } from '@/types/quran';

const FIELD_NAMES = ['fromAyah', 'toAyah'] as const;

export function useVerseRangeForm({ surah, fromAyah, toAyah }: VerseRange): UseFormReturn<VerseRange> {
  return useForm({ defaultValues: { surah, fromAyah, toAyah }, resolver: yupResolver(createRangeSchema(surah)) });
}

interface VerseRangeFieldsProps {
  form: UseFormReturn<VerseRange>;
  onSubmit: () => void;
}

/** The first and the last verse of a range. */
export function VerseRangeFields({ form, onSubmit }: VerseRangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isFontLarge = useIsFontLarge();
  const ayahCount = getAyahCount(form.getValues('surah'));
  const { isSubmitted } = form.formState;
  return (
    <View style={[styles.fields, !isFontLarge && styles.row]}>
      {FIELD_NAMES.map((name) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState: { error } }) => (
            <View style={!isFontLarge && styles.rowField}>
              <TextField
                selectTextOnFocus
                label={t(`quran.range.${name}`)}
                value={String(field.value)}
                inputMode="numeric"
                error={
                  error && t(error.type === 'order' ? 'quran.range.reversed' : 'quran.range.outside', { ayahCount })
                }
                onChangeText={(text) => {
                  field.onChange(text);
                  // The error of the last verse also depends on the first.
                  if (isSubmitted) void form.trigger('toAyah');
                }}
                onSubmitEditing={onSubmit}
              />
            </View>
          )}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md }, row: { flexDirection: 'row' }, rowField: { flex: 1 } });
