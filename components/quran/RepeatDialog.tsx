import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { StepperRow } from '@/components/ui/StepperRow';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useGetSurahName } from '@/hooks/quran-store';
import { useServices } from '@/hooks/services-provider';
import type { PlaybackPlan } from '@/services/audio/playback-order';
import { getRecitationPlayer } from '@/services/audio/recitation-player';
import { parseAyahInput } from '@/services/quran/ayah-input';
import { getAyahCount } from '@/services/quran/verse-reference';
import type { VerseRange } from '@/types/quran';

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
  const { surah } = initialPlan;
  const { t } = useTranslation();
  const player = getRecitationPlayer(useServices());
  const getSurahName = useGetSurahName();
  const [fromText, setFromText] = useState(String(initialPlan.fromAyah));
  const [toText, setToText] = useState(String(initialPlan.toAyah));
  const [verseRepeatCount, setVerseRepeatCount] = useState(initialPlan.verseRepeatCount ?? 3);
  const [rangeRepeatCount, setRangeRepeatCount] = useState(initialPlan.rangeRepeatCount ?? 1);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const fromAyah = parseAyahInput(fromText, surah);
  const toAyah = parseAyahInput(toText, surah);
  const isToAyahValid = toAyah !== null && toAyah >= (fromAyah ?? 1);
  const getError = (minimum: number): string | undefined =>
    isSubmitted ? t('quran.goTo.invalid', { minimum, maximum: getAyahCount(surah) }) : undefined;

  function startRepeating(): void {
    if (fromAyah === null || !isToAyahValid) return setIsSubmitted(true);
    onDismiss();
    player.playRange({ surah, fromAyah, toAyah, verseRepeatCount, rangeRepeatCount });
  }

  return (
    <Dialog
      title={t('audio.repeat.title')}
      description={getSurahName(surah)}
      action={{ label: t('audio.play'), onPress: startRepeating }}
      isDismissedByBackdrop={false}
      onDismiss={onDismiss}
    >
      <View style={styles.fields}>
        <View style={styles.field}>
          <TextField
            selectTextOnFocus
            label={t('audio.repeat.from')}
            error={fromAyah === null ? getError(1) : undefined}
            inputMode="numeric"
            value={fromText}
            onChangeText={setFromText}
          />
        </View>
        <View style={styles.field}>
          <TextField
            selectTextOnFocus
            label={t('audio.repeat.to')}
            error={isToAyahValid ? undefined : getError(fromAyah ?? 1)}
            inputMode="numeric"
            value={toText}
            onChangeText={setToText}
          />
        </View>
      </View>
      <View>
        <RepeatCountRow title={t('audio.repeat.eachVerse')} count={verseRepeatCount} onChange={setVerseRepeatCount} />
        <RepeatCountRow title={t('audio.repeat.wholeRange')} count={rangeRepeatCount} onChange={setRangeRepeatCount} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
  countRow: { paddingHorizontal: 0 },
});
