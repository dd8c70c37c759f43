import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { useSurahRecitation } from '@/hooks/audio-store';
import { useIsOnline } from '@/hooks/network-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServices } from '@/hooks/services-provider';
import { getRecitationDownloads } from '@/services/downloads/recitation-downloads';

/** Says why play is disabled. While the phone is online, the cause is a failed download. */
export function AudioUnavailableBanner({ surah }: { surah: number }): ReactElement {
  const { t } = useTranslation();
  const downloads = getRecitationDownloads(useServices());
  const recitation = useSurahRecitation(surah);
  const isOnline = useIsOnline();

  const failureActions = (
    <View style={styles.actions}>
      <IconButton
        icon="refresh-cw"
        label={t('common.retry')}
        onPress={() => void downloads.startDownload(recitation)}
      />
      <IconButton icon="x" label={t('common.close')} onPress={() => void downloads.cancelDownload(recitation)} />
    </View>
  );

  return (
    <Banner
      tone="neutral"
      icon="wifi-off"
      title={t('audio.needsInternet')}
      description={isOnline ? t('audio.download.unfinished') : undefined}
      trailing={isOnline ? failureActions : undefined}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', margin: -SPACING.md, marginStart: -SPACING.sm },
});
