import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { LoadingIndicator } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useSpeechModel } from '@/hooks/memorization-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { formatByteCount } from '@/services/localization/formatting';
import {
  MODEL_DOWNLOAD_BYTES,
  MODEL_RECOMMENDED_FREE_BYTES,
  MODEL_UNPACKED_BYTES,
} from '@/services/memorization/speech-model';

interface SpeechModelDialogProps {
  /** Offered once the model is installed. */
  onRecite?: () => void;
  /** Closing the dialog leaves a download running. */
  onDismiss: () => void;
}

/** Follows the model from consent to the end of its installation. */
export function SpeechModelDialog({ onRecite, onDismiss }: SpeechModelDialogProps): ReactElement {
  const { t, language } = useTranslation();
  const { model, modelState } = useSpeechModel();
  const formatSize = (byteCount: number): string => formatByteCount(byteCount, language);
  const installModel = (): void => void model.install();
  const closeProps = { dismissLabel: t('common.close'), onDismiss };

  switch (modelState.status) {
    case 'absent':
      return (
        <Dialog
          hasRows
          title={t('memorization.model.consentTitle')}
          description={t('memorization.model.consentBody')}
          action={{ label: t('memorization.model.download'), onPress: installModel }}
          dismissLabel={t('memorization.model.notNow')}
          onDismiss={onDismiss}
        >
          <Row
            icon="download"
            title={t('memorization.model.downloadSize', { size: formatSize(MODEL_DOWNLOAD_BYTES) })}
            description={t('memorization.model.downloadHint')}
          />
          <Row
            icon="smartphone"
            title={t('memorization.model.storageSize', { size: formatSize(MODEL_UNPACKED_BYTES) })}
            description={t('memorization.model.storageHint')}
          />
          <Row icon="lock" title={t('memorization.model.privacy')} description={t('memorization.model.privacyHint')} />
        </Dialog>
      );
    case 'downloading': {
      const { receivedBytes, totalBytes } = modelState;
      return (
        <Dialog
          title={t('memorization.model.downloading')}
          action={{ variant: 'tonal', label: t('memorization.model.cancelDownload'), onPress: model.cancelDownload }}
          {...closeProps}
        >
          <ProgressBar fraction={receivedBytes / totalBytes} label={t('memorization.model.name')} />
          <Text variant="secondary">
            {t('memorization.model.progress', { received: formatSize(receivedBytes), total: formatSize(totalBytes) })}
          </Text>
        </Dialog>
      );
    }
    case 'checking':
    case 'unpacking':
      return (
        <Dialog title={t('memorization.model.unpacking')} {...closeProps}>
          <LoadingIndicator />
        </Dialog>
      );
    case 'failed':
      return (
        <Dialog
          title={t('memorization.model.failed')}
          description={t(`memorization.model.failures.${modelState.reason}`, {
            size: formatSize(MODEL_RECOMMENDED_FREE_BYTES),
          })}
          action={{ label: t('common.retry'), onPress: installModel }}
          {...closeProps}
        />
      );
    case 'installed':
      return (
        <Dialog
          title={t('memorization.model.installed')}
          description={t('memorization.model.installedBody')}
          action={onRecite && { label: t('memorization.session.recite'), onPress: onRecite }}
          {...closeProps}
        />
      );
  }
}
