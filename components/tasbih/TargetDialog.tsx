import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useTranslation } from '@/hooks/preferences-provider';
import { targetFormSchema } from '@/services/tasbih/tasbih-counter';
import { MAXIMUM_TARGET } from '@/services/tasbih/tasbih-records';

interface TargetDialogProps {
  initialTarget: number;
  onSave: (target: number) => void;
  /** Also called after saving. */
  onDismiss: () => void;
}

export function TargetDialog({ initialTarget, onSave, onDismiss }: TargetDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { target: initialTarget },
    resolver: yupResolver(targetFormSchema),
  });
  const { field, fieldState } = useController({ control, name: 'target' });
  const submit = handleSubmit(({ target }) => {
    onSave(target);
    onDismiss();
  });

  return (
    <Dialog
      title={t('tasbih.target.title')}
      action={{ label: t('common.save'), onPress: () => void submit() }}
      isDismissedByBackdrop={false}
      onDismiss={onDismiss}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        label={t('tasbih.target.field')}
        hint={t('tasbih.target.hint')}
        error={fieldState.error && t('tasbih.target.error', { maximum: MAXIMUM_TARGET })}
        value={String(field.value)}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submit()}
      />
    </Dialog>
  );
}
