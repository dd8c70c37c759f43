import { FlashList } from '@shopify/flash-list';
import { range } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Divider, Group } from '@/components/ui/Group';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { StarBadge } from '@/components/ui/StarBadge';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { type AudioStorage, useAudioStorage } from '@/hooks/downloads-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useGetSurahName } from '@/hooks/quran-store';
import { useReaderSettings } from '@/hooks/reading-store';
import { useServiceMutation } from '@/hooks/service-mutation';
import { deleteAllAudio } from '@/services/audio/audio-reset';
import { getJobKey } from '@/services/downloads/recitation-downloads';
import { formatByteCount } from '@/services/localization/formatting';
import type { ReaderSettings } from '@/services/quran/reader-settings';
import { SURAH_COUNT } from '@/services/quran/verse-reference';

import { DownloadRow } from './DownloadRow';
import { ReciterRow } from './ReaderOptionRows';

function StorageCard({ storage: { usedBytes, freeBytes } }: { storage: AudioStorage }): ReactElement {
  const { t, language } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAll = useServiceMutation(deleteAllAudio, { getErrorMessage: () => t('audio.downloads.deleteFailed') });
  const size = formatByteCount(usedBytes, language);

  return (
    <Card style={styles.storage}>
      <View style={styles.storageTexts}>
        <Text variant="numeral">{size}</Text>
        <Text variant="secondary">{t('audio.downloads.space', { free: formatByteCount(freeBytes, language) })}</Text>
      </View>
      {usedBytes > 0 && (
        <Button variant="text" label={t('audio.downloads.deleteAll')} onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <Dialog
          title={t('audio.downloads.deleteAllTitle')}
          description={t('audio.downloads.deleteAllBody', { size })}
          action={{
            label: t('common.delete'),
            variant: 'danger',
            isBusy: deleteAll.isPending,
            onPress: () => deleteAll.mutate(undefined, { onSettled: () => setIsConfirming(false) }),
          }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

function DownloadList({ storage, settings }: { storage: AudioStorage; settings: ReaderSettings }): ReactElement {
  const { t } = useTranslation();
  const getSurahName = useGetSurahName();
  const [showsStoredOnly, setShowsStoredOnly] = useState(false);
  const recitations = showsStoredOnly
    ? storage.recitations
    : range(1, SURAH_COUNT + 1).map((surah) => ({ reciterId: settings.reciterId, surah }));

  const header = (
    <View style={styles.header}>
      <StorageCard storage={storage} />
      <Group>
        <ReciterRow settings={settings} />
      </Group>
      <View role="radiogroup" style={styles.filters}>
        <ChoiceChip
          label={t('audio.downloads.all')}
          isSelected={!showsStoredOnly}
          onPress={() => setShowsStoredOnly(false)}
        />
        <ChoiceChip
          label={t('audio.downloads.stored')}
          isSelected={showsStoredOnly}
          onPress={() => setShowsStoredOnly(true)}
        />
      </View>
    </View>
  );

  return (
    <FlashList
      data={recitations}
      keyExtractor={getJobKey}
      renderItem={({ item }) => (
        <DownloadRow
          recitation={item}
          title={getSurahName(item.surah)}
          leading={<StarBadge number={item.surah} />}
          showsReciter={showsStoredOnly}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="download-cloud"
          title={t('audio.downloads.emptyTitle')}
          description={t('audio.downloads.emptyBody')}
          action={{ label: t('audio.downloads.choose'), onPress: () => setShowsStoredOnly(false) }}
        />
      }
    />
  );
}

export function DownloadsPage(): ReactElement {
  const { t } = useTranslation();
  const settingsQuery = useReaderSettings();
  const storageQuery = useAudioStorage();

  return (
    <Page title={t('audio.downloads.title')}>
      <QueryView query={settingsQuery}>
        {(settings) => (
          <QueryView query={storageQuery}>
            {(storage) => <DownloadList storage={storage} settings={settings} />}
          </QueryView>
        )}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  storage: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  storageTexts: { flexGrow: 1, flexBasis: 160 },
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
