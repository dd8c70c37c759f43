import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MINIMUM_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useRecitation, useSurahRecitation } from '@/hooks/audio-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useGetVerseLabel } from '@/hooks/quran-store';
import { useServices } from '@/hooks/services-provider';
import { createStylesHook, useTheme } from '@/hooks/theme-provider';
import {
  getRecitationPlayer,
  getRecitedVerse,
  isRecitationActive,
  type Recitation,
} from '@/services/audio/recitation-player';
import { RECITERS } from '@/services/audio/reciters';
import type { Translator } from '@/services/localization/translator';
import type { VerseReference } from '@/services/quran/verse-reference';

import { openReader } from './reader-route';
import { RepeatDialog } from './RepeatDialog';

interface MiniPlayerProps {
  /** Called when the title is tapped. The default opens the reader. */
  onShowVerse?: (verse: VerseReference) => void;
}

/** Returns the failure or the repetition in progress, or null when there is neither. */
function describeRecitation({ status, plan, position }: Recitation, t: Translator): string | null {
  if (status === 'offline') return t('audio.needsInternet');
  if (status === 'failed') return t('audio.playbackFailed');
  const formatCount = (iteration: number, count: number): string => `${iteration}/${count === Infinity ? '∞' : count}`;
  const repetitions = [
    plan.verseRepeatCount > 1 &&
      t('audio.repeat.verseProgress', { progress: formatCount(position.verseIteration, plan.verseRepeatCount) }),
    plan.rangeRepeatCount > 1 &&
      t('audio.repeat.rangeProgress', { progress: formatCount(position.rangeIteration, plan.rangeRepeatCount) }),
  ];
  return repetitions.filter(Boolean).join(' · ') || null;
}

function PlayerBar({
  recitation,
  onShowVerse = openReader,
}: MiniPlayerProps & { recitation: Recitation }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const player = getRecitationPlayer(useServices());
  const getVerseLabel = useGetVerseLabel();
  const verse = getRecitedVerse(recitation);
  const { reciterId } = useSurahRecitation(verse.surah);
  const [isRepeatDialogOpen, setIsRepeatDialogOpen] = useState(false);
  const { status, plan, isContinuous } = recitation;
  const isPlaying = isRecitationActive(status);
  const hasFailed = status === 'offline' || status === 'failed';

  return (
    <View role="toolbar" aria-label={t('audio.player')} style={styles.bar}>
      <Touchable onPress={() => onShowVerse(verse)} style={styles.titles}>
        <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {getVerseLabel(verse)}
        </Text>
        <Text variant="caption" color={hasFailed ? 'error' : undefined} maxFontSizeMultiplier={1.3}>
          {describeRecitation(recitation, t) ?? RECITERS[reciterId].name}
        </Text>
      </Touchable>
      {isPlaying ? (
        <IconButton
          icon="repeat"
          variant={plan.verseRepeatCount * plan.rangeRepeatCount > 1 ? 'tonal' : 'plain'}
          label={t('audio.repeat.title')}
          onPress={() => setIsRepeatDialogOpen(true)}
        />
      ) : (
        <IconButton icon="x" label={t('audio.stop')} onPress={player.stop} />
      )}
      <IconButton icon="skip-back" label={t('audio.previousVerse')} onPress={player.playPreviousVerse} />
      <View>
        <IconButton
          icon={isPlaying ? 'pause' : hasFailed ? 'refresh-cw' : 'play'}
          variant="filled"
          size={MINIMUM_TARGET_SIZE}
          label={t(isPlaying ? 'audio.pause' : hasFailed ? 'common.retry' : 'audio.play')}
          onPress={isPlaying ? player.pause : player.resume}
        />
        {status === 'loading' && (
          <ActivityIndicator aria-hidden size={44} color={colors.onPrimary} style={styles.spinner} />
        )}
      </View>
      <IconButton icon="skip-forward" label={t('audio.nextVerse')} onPress={player.playNextVerse} />
      {isRepeatDialogOpen && (
        <RepeatDialog
          initialPlan={isContinuous ? { surah: verse.surah, fromAyah: verse.ayah, toAyah: verse.ayah } : plan}
          onDismiss={() => setIsRepeatDialogOpen(false)}
        />
      )}
    </View>
  );
}

/** The controls of the current recitation. Renders nothing when there is none. */
export function MiniPlayer(props: MiniPlayerProps): ReactElement | null {
  const recitation = useRecitation();
  return recitation && <PlayerBar recitation={recitation} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.cardGutter,
    paddingEnd: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surfaceContainer,
  },
  titles: { flex: 1, minHeight: MINIMUM_TARGET_SIZE, justifyContent: 'center' },
  spinner: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
}));
