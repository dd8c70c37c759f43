import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { useIsFontLarge } from '@/components/ui/font-scale';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useSavePractice } from '@/hooks/worship-store';
import { createPracticeFormSchema, removePractice } from '@/services/worship/practices';
import { MAXIMUM_TITLE_LENGTH, type Practice } from '@/services/worship/worship-records';

const SUGGESTION_IDS = ['dhuha', 'quran', 'charity', 'witr'] as const;
const ERROR_TYPES = ['required', 'max', 'duplicate'] as const;

interface PracticeDialogProps {
  /** A new practice has an empty title. */
  practice: Practice;
  practices: Practice[];
  onSaved: () => void;
  onDismiss: () => void;
}

export function PracticeDialog({ practice, practices, onSaved, onDismiss }: PracticeDialogProps): ReactElement {
  const { t } = useTranslation();
  const isFontLarge = useIsFontLarge();
  const savePractice = useSavePractice();
  const otherPractices = removePractice(practices, practice.id);
  const schema = createPracticeFormSchema(otherPractices);
  const { control, handleSubmit } = useForm({
    defaultValues: { title: practice.title },
    resolver: yupResolver(schema),
  });
  const { field, fieldState } = useController({ control, name: 'title' });
  const submit = handleSubmit(({ title }) => savePractice.mutate({ ...practice, title }, { onSuccess: onSaved }));

  const isNew = practice.title === '';
  const suggestions = SUGGESTION_IDS.map((id) => t(`worship.practices.suggestions.${id}`)).filter((title) =>
    schema.isValidSync({ title }),
  );

  function getErrorMessage(): string | undefined {
    const errorType = ERROR_TYPES.find((type) => type === fieldState.error?.type);
    if (errorType) return t(`worship.practices.errors.${errorType}`, { maximum: MAXIMUM_TITLE_LENGTH });
    return savePractice.isError ? t('common.saveFailed') : undefined;
  }

  return (
    <Dialog
      title={t(isNew ? 'worship.practices.add' : 'worship.practices.edit')}
      action={{ label: t('common.save'), isBusy: savePractice.isPending, onPress: () => void submit() }}
      isDismissedByBackdrop={false}
      onDismiss={onDismiss}
    >
      <TextField
        autoFocus
        label={t('worship.practices.field')}
        hint={t('worship.practices.hint', { maximum: MAXIMUM_TITLE_LENGTH })}
        error={getErrorMessage()}
        value={field.value}
        enterKeyHint="done"
        onChangeText={field.onChange}
        onSubmitEditing={() => void submit()}
      />
      {isNew && (
        <View style={[styles.suggestions, isFontLarge && styles.spacedRows]}>
          {suggestions.map((title) => (
            <ChoiceChip key={title} label={title} onPress={() => field.onChange(title)} />
          ))}
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  // A chip with a large font fills its touch target, which otherwise separates the rows.
  spacedRows: { rowGap: SPACING.sm },
});
