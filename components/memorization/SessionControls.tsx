import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RepeatDialog } from '@/components/quran/RepeatDialog';
import { RADII, SPACING } from '@/constants/layout';
import { useCanPlaySurah, useRecitation } from '@/hooks/audio-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServices } from '@/hooks/services-provider';
import { createStylesHook } from '@/hooks/theme-provider';
import { getRecitationPlayer, isRecitationActive } from '@/services/audio/recitation-player';
import { suggestNextRange } from '@/services/memorization/range-words';
import type { RecitationSession, SessionState } from '@/services/memorization/recitation-session';
import { PARTLY_REMEMBERED_SCORE } from '@/services/memorization/review-schedule';
import type { VerseRange } from '@/types/quran';

import { getSessionHref } from './range-presentation';
import { SessionButton } from './SessionButton';

interface SessionControlsProps {
  range: VerseRange;
  session: RecitationSession;
  state: SessionState;
  onRecord: () => void;
}

export function SessionControls({ range, session, state, onRecord }: SessionControlsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const player = getRecitationPlayer(useServices());
  const recitation = useRecitation();
  const canPlay = useCanPlaySurah(range.surah);
  const [isRepeatDialogOpen, setIsRepeatDialogOpen] = useState(false);
  const { phase, attempt, nextWordIndex } = state;
  const isRecording = phase === 'starting' || phase === 'recording';
  const isResumable = phase === 'idle' && nextWordIndex > 0;

  function renderListenButton(): ReactElement {
    if (recitation && isRecitationActive(recitation.status)) {
      return <SessionButton icon="square" label={t('memorization.listen.stop')} onPress={player.stop} />;
    }
    const label = t('memorization.listen.start');
    return (
      <SessionButton icon="headphones" label={label} disabled={!canPlay} onPress={() => player.playRange(range)} />
    );
  }

  function renderRecordButton(): ReactElement {
    if (isRecording) {
      const label = t('memorization.session.finish');
      return (
        <SessionButton
          isMain
          icon="check"
          label={label}
          level={session.level}
          disabled={phase === 'starting'}
          onPress={session.stop}
        />
      );
    }
    const labelKey = isResumable ? 'continue' : attempt ? 'reciteAgain' : 'recite';
    return <SessionButton isMain icon="mic" label={t(`memorization.session.${labelKey}`)} onPress={onRecord} />;
  }

  function renderEndButton(): ReactElement {
    if (isResumable)
      return <SessionButton icon="rotate-ccw" label={t('memorization.session.startOver')} onPress={session.reset} />;
    if (attempt && attempt.score >= PARTLY_REMEMBERED_SCORE) {
      const openNextRange = (): void => router.replace(getSessionHref(suggestNextRange(range)));
      return <SessionButton icon="arrow-right" label={t('memorization.session.next')} onPress={openNextRange} />;
    }
    return (
      <SessionButton
        icon="repeat"
        label={t('audio.repeat.title')}
        disabled={!canPlay}
        onPress={() => setIsRepeatDialogOpen(true)}
      />
    );
  }

  return (
    <View style={styles.bar}>
      <View style={styles.slot}>{!isRecording && renderListenButton()}</View>
      <View style={styles.slot}>{renderRecordButton()}</View>
      <View style={styles.slot}>{!isRecording && renderEndButton()}</View>
      {isRepeatDialogOpen && <RepeatDialog initialPlan={range} onDismiss={() => setIsRepeatDialogOpen(false)} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
    borderTopLeftRadius: RADII.pill,
    borderTopRightRadius: RADII.pill,
    backgroundColor: colors.surfaceContainerLow,
  },
  slot: { flex: 1 },
}));
