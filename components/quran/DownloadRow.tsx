import { identity } from 'es-toolkit';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { SPACING } from '@/constants/layout';
import { useDownloadJob, useStoredRecitation } from '@/hooks/downloads-store';
import { useIsOnline } from '@/hooks/network-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useGetSurahName } from '@/hooks/quran-store';
import { useServiceMutation } from '@/hooks/service-mutation';
import { useServices } from '@/hooks/services-provider';
import { RECITERS } from '@/services/audio/reciters';
import { getRecitationDownloads } from '@/services/downloads/recitation-downloads';
import type { SurahRecitation } from '@/services/downloads/stored-recitations';
import { formatByteCount } from '@/services/localization/formatting';
import { getAyahCount } from '@/services/quran/verse-reference';

interface DownloadRowProps {
  recitation: SurahRecitation;
  title: string;
  leading?: ReactNode;
  showsReciter?: boolean;
}

/** The download state of one surah, with the buttons that apply to it. */
export function DownloadRow({ recitation, title, leading, showsReciter }: DownloadRowProps): ReactElement {
  const { t, language } = useTranslation();
  const downloads = getRecitationDownloads(useServices());
  const isOnline = useIsOnline();
  const job = useDownloadJob(recitation, identity);
  const { progress = 0, sizeBytes = 0 } = useStoredRecitation(recitation) ?? {};
  const [recitationToDelete, setRecitationToDelete] = useState<SurahRecitation | null>(null);
  const deleteDownload = useServiceMutation((_services, target: SurahRecitation) => downloads.deleteDownload(target), {
    getErrorMessage: () => t('audio.downloads.deleteFailed'),
  });
  const names = { surah: useGetSurahName()(recitation.surah), reciter: RECITERS[recitation.reciterId].name };
  const isRunning = job !== undefined && job.status !== 'failed';

  function describeState(): string {
    if (job?.status === 'queued') return t('audio.download.queued');
    if (job?.status === 'downloading') return t('audio.download.running', { percent: Math.floor(job.progress * 100) });
    if (job?.status === 'failed')
      return t(job.reason === 'diskFull' ? 'audio.download.diskFull' : 'audio.download.failed');
    const size = formatByteCount(sizeBytes, language);
    if (progress === 1) return t('audio.download.complete', { size });
    if (sizeBytes > 0) return t('audio.download.partial', { percent: Math.floor(progress * 100), size });
    return isOnline ? t('quran.verseCount', { count: getAyahCount(recitation.surah) }) : t('audio.needsInternet');
  }

  const buttons = (
    <View style={styles.buttons}>
      {progress === 1 && <Icon name="check-circle" size={20} color="success" />}
      {isRunning && (
        <IconButton
          icon="x"
          label={t('audio.download.cancel', names)}
          onPress={() => void downloads.cancelDownload(recitation)}
        />
      )}
      {!isRunning && sizeBytes > 0 && (
        <IconButton
          icon="trash-2"
          label={t('audio.download.delete', names)}
          onPress={() => setRecitationToDelete(recitation)}
        />
      )}
      {!isRunning && progress < 1 && (
        <IconButton
          icon={job ? 'refresh-cw' : 'download'}
          color="primary"
          label={t(job ? 'audio.download.retry' : 'audio.download.start', names)}
          disabled={!isOnline}
          onPress={() => void downloads.startDownload(recitation)}
        />
      )}
    </View>
  );

  return (
    <View>
      <Row
        leading={leading}
        title={title}
        description={showsReciter ? `${names.reciter}\n${describeState()}` : describeState()}
        trailing={buttons}
      />
      {job?.status === 'downloading' && (
        <View style={styles.progress}>
          <ProgressBar fraction={job.progress} />
        </View>
      )}
      {recitationToDelete && (
        <Dialog
          title={t('audio.download.deleteTitle', names)}
          description={t('audio.download.deleteBody', names)}
          action={{
            label: t('common.delete'),
            variant: 'danger',
            onPress: () => {
              setRecitationToDelete(null);
              deleteDownload.mutate(recitationToDelete);
            },
          }}
          onDismiss={() => setRecitationToDelete(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.sm, marginEnd: -SPACING.md },
  progress: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
