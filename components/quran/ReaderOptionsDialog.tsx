import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { Divider } from '@/components/ui/Group';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { useTranslation } from '@/hooks/preferences-provider';
import { useReaderSettings } from '@/hooks/reading-store';

import { DownloadRow } from './DownloadRow';
import { ReaderSwitchRow, ReciterRow, TextSizeRow } from './ReaderOptionRows';

export function ReaderOptionsDialog({ surah, onDismiss }: { surah: number; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();

  function openSettings(): void {
    onDismiss();
    router.push('/settings/reader');
  }

  return (
    <Dialog hasRows title={t('quran.options.title')} dismissLabel={t('common.done')} onDismiss={onDismiss}>
      <QueryView query={useReaderSettings()}>
        {(settings) => (
          <>
            <TextSizeRow settings={settings} />
            <ReaderSwitchRow settings={settings} name="isWordByWord" />
            <ReaderSwitchRow settings={settings} name="showsTransliteration" />
            <ReaderSwitchRow settings={settings} name="showsTranslation" />
            <Divider />
            <ReciterRow settings={settings} />
            <DownloadRow title={t('audio.download.thisSurah')} recitation={{ reciterId: settings.reciterId, surah }} />
            <Row title={t('quran.options.more')} onPress={openSettings} />
          </>
        )}
      </QueryView>
    </Dialog>
  );
}
