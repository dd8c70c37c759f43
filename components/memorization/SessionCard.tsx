import { countBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { useIsFontLarge } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import type { SessionState } from '@/services/memorization/recitation-session';
import { PARTLY_REMEMBERED_SCORE, REMEMBERED_SCORE } from '@/services/memorization/review-schedule';
import type { MemorizeAttempt } from '@/types/memorization';
import type { VerseRange } from '@/types/quran';

import { formatScore, useGetRangeLabel } from './range-presentation';
import { STATUS_APPEARANCES } from './RecitedWord';

const STATUSES = ['correct', 'missed', 'wrong'] as const;

interface RangeCardLayoutProps {
  range: VerseRange;
  ring: ReactNode;
  action?: ReactNode;
  children: ReactNode;
}

function RangeCardLayout({ range, ring, action, children }: RangeCardLayoutProps): ReactElement {
  const getRangeLabel = useGetRangeLabel();
  const isFontLarge = useIsFontLarge();
  const texts = (
    <LiveRegion style={styles.texts}>
      <Text variant="cardTitle">{getRangeLabel(range)}</Text>
      {children}
    </LiveRegion>
  );
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {ring}
        <View style={styles.middle}>{!isFontLarge && texts}</View>
        {action}
      </View>
      {isFontLarge && texts}
    </Card>
  );
}

interface PracticeCardProps {
  range: VerseRange;
  wordCount: number;
  state: SessionState;
  onEditRange: () => void;
}

/** The range before and during a recording. Its height stays the same, so that the verses do not move. */
export function PracticeCard({ range, wordCount, state, onEditRange }: PracticeCardProps): ReactElement {
  const { t } = useTranslation();
  const { phase, nextWordIndex } = state;
  const verseCount = range.toAyah - range.fromAyah + 1;
  return (
    <RangeCardLayout
      range={range}
      ring={
        <ProgressRing size={56} strokeWidth={4} value={nextWordIndex} total={wordCount}>
          <Icon name={phase === 'idle' ? 'book-open' : 'mic'} size={20} color="primary" />
        </ProgressRing>
      }
      action={
        phase === 'idle' && (
          <IconButton variant="tonal" icon="edit-2" label={t('memorization.range.edit')} onPress={onEditRange} />
        )
      }
    >
      <Text variant="secondary">
        {phase === 'starting' || phase === 'recording'
          ? t(`memorization.session.${phase}`)
          : `${t('quran.verseCount', { count: verseCount })} · ${t('memorization.wordCount', { count: wordCount })}`}
      </Text>
    </RangeCardLayout>
  );
}

function getPraiseKey(score: number): 'perfect' | 'remembered' | 'partly' | 'beginning' {
  if (score === 100) return 'perfect';
  if (score >= REMEMBERED_SCORE) return 'remembered';
  return score >= PARTLY_REMEMBERED_SCORE ? 'partly' : 'beginning';
}

export function ResultCard({
  attempt,
  statuses,
}: {
  attempt: MemorizeAttempt;
  statuses: SessionState['statuses'];
}): ReactElement {
  const { t } = useTranslation();
  const counts: Partial<Record<string, number>> = countBy(statuses, String);
  const correctCount = counts.correct ?? 0;
  return (
    <>
      <RangeCardLayout
        range={attempt}
        ring={
          <ProgressRing size={88} strokeWidth={6} value={correctCount} total={statuses.length} color="success">
            <Text variant="pageTitle" maxFontSizeMultiplier={1.1}>
              {formatScore(attempt.score)}
            </Text>
          </ProgressRing>
        }
      >
        <Text variant="label" color="success">
          {t(`memorization.result.${getPraiseKey(attempt.score)}`)}
        </Text>
        <Text variant="secondary">
          {t('memorization.result.summary', { correctCount, wordCount: statuses.length })}
        </Text>
      </RangeCardLayout>
      <View style={styles.chips}>
        {STATUSES.filter((status) => counts[status]).map((status) => (
          <Chip
            key={status}
            icon={STATUS_APPEARANCES[status].icon}
            tone={STATUS_APPEARANCES[status].tone}
            label={`${counts[status]} ${t(`memorization.statuses.${status}`)}`}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  middle: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { gap: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
