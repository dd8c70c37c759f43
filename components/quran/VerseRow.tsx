import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useIsFontLarge } from '@/components/ui/font-scale';
import { IconButton } from '@/components/ui/IconButton';
import { StarBadge } from '@/components/ui/StarBadge';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useBookmarks, useLastRead, useMarkLastRead, useToggleBookmark } from '@/hooks/reading-store';
import { useServices } from '@/hooks/services-provider';
import { createStylesHook } from '@/hooks/theme-provider';
import { getRecitationPlayer, isRecitationActive, type RecitationStatus } from '@/services/audio/recitation-player';
import type { ReaderVerse } from '@/services/quran/quran-content';
import type { ReaderSettings } from '@/services/quran/reader-settings';
import { formatVerseReference, isSameVerse } from '@/services/quran/verse-reference';

import { VerseText } from './VerseText';

interface VerseRowProps {
  verse: ReaderVerse;
  settings: ReaderSettings;
  /** True for the first verse of the surah and of each page of the printed mushaf. */
  showsPage: boolean;
  canPlay: boolean;
  /** Null unless this is the verse being recited. */
  recitationStatus: RecitationStatus | null;
  onOpenMenu: (verse: ReaderVerse) => void;
}

export const VerseRow = memo(function VerseRow(props: VerseRowProps): ReactElement {
  const { verse, settings, showsPage, canPlay, recitationStatus, onOpenMenu } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const isFontLarge = useIsFontLarge();
  const player = getRecitationPlayer(useServices());
  const markLastRead = useMarkLastRead();
  const toggleBookmark = useToggleBookmark();
  const { data: lastRead } = useLastRead();
  const isBookmarked = useBookmarks().data?.some((bookmark) => isSameVerse(bookmark, verse)) ?? false;
  const isPlaying = isRecitationActive(recitationStatus);
  const labelValues = { verse: formatVerseReference(verse) };

  function togglePlayback(): void {
    if (isPlaying) player.pause();
    else if (recitationStatus) player.resume();
    else player.playFrom(verse);
  }

  const marks = (
    <>
      {lastRead && isSameVerse(lastRead, verse) && <Chip icon="flag" label={t('quran.lastRead.title')} />}
      {verse.is_sajda === 1 && <Chip tone="warning" label={t('quran.reader.sajda')} />}
      {showsPage && <Text variant="caption">{t('quran.reader.position', { juz: verse.juz, page: verse.page })}</Text>}
    </>
  );

  return (
    <Pressable
      testID={`verse-${labelValues.verse}`}
      accessible={false}
      tabIndex={-1}
      onLongPress={() => markLastRead(verse)}
      style={[styles.verse, recitationStatus && styles.recitedVerse]}
    >
      <View style={styles.toolbar}>
        <StarBadge number={verse.ayah} />
        <View style={styles.inlineMarks}>{!isFontLarge && marks}</View>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          color={recitationStatus ? 'primary' : undefined}
          label={t(isPlaying ? 'audio.pauseVerse' : 'audio.playFromVerse', labelValues)}
          disabled={!canPlay && !isPlaying}
          onPress={togglePlayback}
        />
        <IconButton
          icon="bookmark"
          variant={isBookmarked ? 'filled' : 'plain'}
          size={36}
          label={t(isBookmarked ? 'quran.bookmarks.remove' : 'quran.bookmarks.add', labelValues)}
          onPress={() => toggleBookmark(verse)}
        />
        <IconButton icon="more-vertical" label={t('quran.menu.open', labelValues)} onPress={() => onOpenMenu(verse)} />
      </View>
      {isFontLarge && <View style={styles.stackedMarks}>{marks}</View>}
      <VerseText verse={verse} settings={settings} onLongPress={() => markLastRead(verse)} />
    </Pressable>
  );
});

const useStyles = createStylesHook((colors) => ({
  verse: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.cardGutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.cardGutter,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  recitedVerse: { backgroundColor: colors.surfaceContainer },
  toolbar: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.md },
  stackedMarks: { alignItems: 'flex-start', gap: SPACING.xs },
  inlineMarks: { flex: 1, alignItems: 'flex-start', gap: 2, paddingStart: SPACING.sm },
}));
