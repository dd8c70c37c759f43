import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AudioUnavailableBanner } from '@/components/quran/AudioUnavailableBanner';
import { MiniPlayer } from '@/components/quran/MiniPlayer';
import { Banner } from '@/components/ui/Banner';
import { ChoiceChip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useCanPlaySurah } from '@/hooks/audio-store';
import { useRangeVerses, useSpeechModel } from '@/hooks/memorization-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useRecitationSession } from '@/hooks/recitation-session-store';
import type { RangeVerse } from '@/services/memorization/range-words';
import type { TextMode } from '@/types/memorization';
import type { VerseRange } from '@/types/quran';

import { ProblemBanner } from './ProblemBanner';
import { RangeDialog } from './RangeDialog';
import { RecitedVerseList } from './RecitedVerseList';
import { PracticeCard, ResultCard } from './SessionCard';
import { SessionControls } from './SessionControls';
import { SpeechModelDialog } from './SpeechModelDialog';

const TEXT_MODE_ICONS: [TextMode, IconName][] = [
  ['shown', 'eye'],
  ['firstWords', 'more-horizontal'],
  ['hidden', 'eye-off'],
];

interface SessionProps {
  range: VerseRange;
  initialTextMode: TextMode;
}

function Session({ range, initialTextMode, verses }: SessionProps & { verses: RangeVerse[] }): ReactElement {
  const { t } = useTranslation();
  const { session, state, startRecording, retrySave } = useRecitationSession(range, verses);
  const { modelState } = useSpeechModel();
  const canPlay = useCanPlaySurah(range.surah);
  const [textMode, setTextMode] = useState(initialTextMode);
  const [openDialog, setOpenDialog] = useState<'range' | 'model' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const { phase, problem, attempt, statuses, nextWordIndex } = state;
  const wordCount = sumBy(verses, (verse) => verse.words.length);

  function requestRecording(): void {
    if (modelState.status !== 'installed') return setOpenDialog('model');
    closeDialog();
    void startRecording(textMode);
  }

  function offerDownload(): void {
    session.reset();
    setOpenDialog('model');
  }

  function selectRange(newRange: VerseRange): void {
    closeDialog();
    router.setParams({ ...newRange, text: textMode });
  }

  const header = (
    <View style={styles.header}>
      {problem && <ProblemBanner problem={problem} onModelDeleted={offerDownload} />}
      {retrySave && (
        <Banner
          tone="error"
          icon="alert-circle"
          title={t('memorization.result.notSaved')}
          description={t('memorization.result.notSavedBody')}
          action={{ label: t('common.retry'), onPress: retrySave }}
        />
      )}
      {!canPlay && <AudioUnavailableBanner surah={range.surah} />}
      {attempt ? (
        <ResultCard attempt={attempt} statuses={statuses} />
      ) : (
        <PracticeCard range={range} wordCount={wordCount} state={state} onEditRange={() => setOpenDialog('range')} />
      )}
      {phase === 'idle' && nextWordIndex === 0 && (
        <View role="radiogroup" aria-label={t('memorization.textModes.label')} style={styles.textModes}>
          {TEXT_MODE_ICONS.map(([mode, icon]) => (
            <ChoiceChip
              key={mode}
              icon={icon}
              label={t(`memorization.textModes.${mode}`)}
              isSelected={mode === textMode}
              onPress={() => setTextMode(mode)}
            />
          ))}
        </View>
      )}
      <View style={styles.disclaimer}>
        <Icon name="info" size={14} />
        <Text variant="caption" style={styles.disclaimerText}>
          {t('memorization.session.disclaimer')}
        </Text>
      </View>
    </View>
  );

  return (
    <Page
      title={t('memorization.title')}
      actions={attempt && <IconButton icon="eye" label={t('memorization.textModes.label')} onPress={session.reset} />}
    >
      <RecitedVerseList
        surah={range.surah}
        verses={verses}
        state={state}
        textMode={textMode}
        header={header}
        hasSaveFailed={retrySave !== null}
      />
      <SessionControls range={range} session={session} state={state} onRecord={requestRecording} />
      <MiniPlayer />
      {openDialog === 'range' && <RangeDialog range={range} onSelect={selectRange} onDismiss={closeDialog} />}
      {openDialog === 'model' && <SpeechModelDialog onRecite={requestRecording} onDismiss={closeDialog} />}
    </Page>
  );
}

function SessionLoader(props: SessionProps): ReactElement {
  const { t } = useTranslation();
  const query = useRangeVerses(props.range);
  if (query.data) return <Session key={JSON.stringify(props.range)} verses={query.data} {...props} />;
  return (
    <Page title={t('memorization.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}

/** `range` is null when the link names no valid verses. */
export function SessionScreen({
  range,
  initialTextMode,
}: {
  range: VerseRange | null;
  initialTextMode: TextMode;
}): ReactElement {
  const { t } = useTranslation();
  if (range) return <SessionLoader range={range} initialTextMode={initialTextMode} />;
  return (
    <Page title={t('memorization.title')}>
      <EmptyState
        icon="book-open"
        title={t('memorization.invalidRange')}
        action={{ label: t('memorization.chooseSurah'), onPress: () => router.replace('/memorize/choose') }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.cardGutter, paddingVertical: SPACING.xs },
  textModes: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginVertical: -6 },
  disclaimer: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.xs },
  disclaimerText: { flex: 1, fontWeight: '400' },
});
