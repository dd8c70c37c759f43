import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { StepperRow } from '@/components/ui/StepperRow';
import { useTranslation } from '@/hooks/preferences-provider';
import { useGetSurahName } from '@/hooks/quran-store';
import { useServices } from '@/hooks/services-provider';
import type { PlaybackPlan } from '@/services/audio/playback-order';
import { getRecitationPlayer } from '@/services/audio/recitation-player';
import type { VerseRange } from '@/types/quran';

import { useVerseRangeForm, VerseRangeFields } from './VerseRangeFields';

const REPEAT_COUNTS = [1, 2, 3, 5, 7, 10, 20, Infinity];

interface RepeatCountRowProps {
  title: string;
  count: number;
  onChange: (count: number) => void;
}

function RepeatCountRow({ title, count, onChange }: RepeatCountRowProps): ReactElement {
  const getCount = (index: number): number => REPEAT_COUNTS[index] ?? 1;
  return (
    <StepperRow
      title={title}
      value={REPEAT_COUNTS.findIndex((candidate) => candidate >= count)}
      minimum={0}
      maximum={REPEAT_COUNTS.length - 1}
      formatValue={() => (count === Infinity ? '∞' : `${count}×`)}
      onChange={(index) => onChange(getCount(index))}
      style={styles.countRow}
    />
  );
}

interface RepeatDialogProps {
  initialPlan: VerseRange & Partial<PlaybackPlan>;
  onDismiss: () => void;
}

export function RepeatDialog({ initialPlan, onDismiss }: RepeatDialogProps): ReactElement {
  const { t } = useTranslation();
  const player = getRecitationPlayer(useServices());
  const getSurahName = useGetSurahName();
  const form = useVerseRangeForm(initialPlan);
  const [verseRepeatCount, setVerseRepeatCount] = useState(initialPlan.verseRepeatCount ?? 3);
  const [rangeRepeatCount, setRangeRepeatCount] = useState(initialPlan.rangeRepeatCount ?? 1);

  function playRange(range: VerseRange): void {
    onDismiss();
    player.playRange({ ...range, verseRepeatCount, rangeRepeatCount });
  }
  const submitRange = (): void => void form.handleSubmit(playRange)();

  return (
    <Dialog
      title={t('audio.repeat.title')}
      description={getSurahName(initialPlan.surah)}
      action={{ label: t('audio.play'), onPress: submitRange }}
      isDismissedByBackdrop={false}
      onDismiss={onDismiss}
    >
      <VerseRangeFields form={form} onSubmit={submitRange} />
      <View>
        <RepeatCountRow title={t('audio.repeat.eachVerse')} count={verseRepeatCount} onChange={setVerseRepeatCount} />
        <RepeatCountRow title={t('audio.repeat.wholeRange')} count={rangeRepeatCount} onChange={setRangeRepeatCount} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ countRow: { paddingHorizontal: 0 } });
