import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useIsFontLarge } from '@/components/ui/font-scale';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { Page } from '@/components/ui/Page';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryView } from '@/components/ui/QueryView';
import { RadioRow } from '@/components/ui/RadioRow';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useAdhanSounds, useDownloadRecording, usePickSoundFile } from '@/hooks/adhan-store';
import { useIsOnline } from '@/hooks/network-store';
import { useObservableValue } from '@/hooks/observable-value';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import { useServices } from '@/hooks/services-provider';
import { type AdhanSounds, setSoundSource, type SoundSlot, type SoundSource } from '@/services/adhan/adhan-sound';
import { getRecordingDownload } from '@/services/adhan/recording-download';

import { AdhanPermissionBanner, AdhanPlayingBanner } from './AdhanBanners';
import { TestAdhanRow } from './TestAdhanRow';

function DownloadRecordingRow({ slot }: { slot: SoundSlot }): ReactElement {
  const { t } = useTranslation();
  const isFontLarge = useIsFontLarge();
  const isOnline = useIsOnline();
  const download = useObservableValue(getRecordingDownload(useServices()));
  const downloadRecording = useDownloadRecording();

  if (!download) {
    return (
      <Row
        icon="volume-2"
        title={t('prayer.sound.sources.recording')}
        description={t(isOnline ? 'prayer.sound.tapToDownload' : 'prayer.sound.offline')}
        trailing={<Icon name={isOnline ? 'download' : 'wifi-off'} color="primary" />}
        onPress={isOnline ? () => downloadRecording.mutate(slot) : undefined}
      />
    );
  }
  return (
    <View style={styles.download}>
      {!isFontLarge && <Icon name="volume-2" size={20} color="primary" />}
      <View style={styles.progress}>
        <Text variant="row">{t('prayer.sound.downloading')}</Text>
        <ProgressBar fraction={download.fraction} label={t('prayer.sound.downloading')} />
      </View>
      <Button variant="text" label={t('common.cancel')} onPress={download.cancel} />
    </View>
  );
}

function SoundChoices({ slot, sounds }: { slot: SoundSlot; sounds: AdhanSounds }): ReactElement {
  const { t } = useTranslation();
  const pickFile = usePickSoundFile();
  const selectSource = useServiceMutation((services, source: SoundSource | null) =>
    setSoundSource(services, slot, source),
  );
  const fileName = sounds.fileNames[slot];
  const getChoiceProps = (source: SoundSource | null): { title: string; isSelected: boolean; onPress: () => void } => ({
    title: t(source ? `prayer.sound.sources.${source}` : 'prayer.sound.sameAsOthers'),
    isSelected: sounds.sources[slot] === source,
    onPress: () => selectSource.mutate(source),
  });

  return (
    <Group title={t(`prayer.sound.${slot}`)}>
      {slot === 'fajr' && <RadioRow icon="link" {...getChoiceProps(null)} />}
      <RadioRow icon="bell" description={t('prayer.sound.toneDescription')} {...getChoiceProps('tone')} />
      {sounds.hasRecording ? (
        <RadioRow
          icon="volume-2"
          description={t(
            slot === 'fajr' ? 'prayer.sound.recordingFajrDescription' : 'prayer.sound.recordingDescription',
          )}
          {...getChoiceProps('recording')}
        />
      ) : (
        <DownloadRecordingRow slot={slot} />
      )}
      {fileName && <RadioRow icon="music" description={fileName} {...getChoiceProps('file')} />}
      <Row
        icon="folder"
        title={t(fileName ? 'prayer.sound.changeFile' : 'prayer.sound.chooseFile')}
        disabled={pickFile.isPending}
        onPress={() => pickFile.mutate(slot)}
      />
    </Group>
  );
}

export function AdhanSoundPage(): ReactElement {
  const { t } = useTranslation();
  const soundsQuery = useAdhanSounds();
  return (
    <Page title={t('prayer.sound.title')}>
      <QueryView query={soundsQuery}>
        {(sounds) => (
          <ScrollContent>
            <AdhanPlayingBanner />
            <AdhanPermissionBanner />
            <Group>
              <TestAdhanRow />
            </Group>
            <SoundChoices slot="general" sounds={sounds} />
            <SoundChoices slot="fajr" sounds={sounds} />
            <Text variant="secondary">{t('prayer.sound.help')}</Text>
          </ScrollContent>
        )}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  download: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingStart: SPACING.lg },
  progress: { flex: 1, gap: 6, paddingVertical: SPACING.sm },
});
