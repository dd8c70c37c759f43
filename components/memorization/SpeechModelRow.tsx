import { useState, type ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useDeleteSpeechModel, useSpeechModel } from '@/hooks/memorization-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { formatByteCount } from '@/services/localization/formatting';

import { SpeechModelDialog } from './SpeechModelDialog';

/** A row for a `Group` that shows the speech model's size, and downloads or deletes the model. */
export function SpeechModelRow(): ReactElement {
  const { t, language } = useTranslation();
  const { modelState } = useSpeechModel();
  const deleteModel = useDeleteSpeechModel();
  const [openDialog, setOpenDialog] = useState<'download' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const { status } = modelState;
  const size = status === 'installed' ? formatByteCount(modelState.sizeBytes, language) : null;
  const pendingKey = status === 'downloading' || status === 'unpacking' ? status : 'absent';

  return (
    <>
      <Row
        icon="mic"
        title={t('memorization.model.name')}
        description={size ? t('memorization.model.stored', { size }) : t(`memorization.model.${pendingKey}`)}
        trailing={<Icon name={size ? 'trash-2' : 'download'} size={20} />}
        onPress={() => setOpenDialog(size ? 'delete' : 'download')}
      />
      {openDialog === 'download' && <SpeechModelDialog onDismiss={closeDialog} />}
      {openDialog === 'delete' && size && (
        <Dialog
          title={t('memorization.model.deleteTitle')}
          description={t('memorization.model.deleteBody', { size })}
          action={{
            variant: 'danger',
            label: t('common.delete'),
            isBusy: deleteModel.isPending,
            onPress: () => deleteModel.mutate(undefined, { onSettled: closeDialog }),
          }}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
