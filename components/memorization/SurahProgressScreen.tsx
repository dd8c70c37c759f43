import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { Group } from '@/components/ui/Group';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { usePlayWord } from '@/hooks/audio-store';
import { useMissedWords, useRemoveReview, useSurahProgressList } from '@/hooks/memorization-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useGetSurahName } from '@/hooks/quran-store';
import { useServices } from '@/hooks/services-provider';
import { formatDate } from '@/services/localization/formatting';
import type { MissedWord } from '@/services/memorization/memorization-progress';
import type { Review, ScoredRange, SurahProgress } from '@/types/memorization';
import { toLocalDate } from '@/utils/local-date';

import { formatScore, formatVerses, getSessionHref, useGetRangeLabel } from './range-presentation';
import { ReviewRow } from './ReviewRow';

function ScoreCard({ title, result }: { title: string; result: ScoredRange }): ReactElement {
  const { t, language } = useTranslation();
  const date = toLocalDate(result.atMs, useServices().clock.getTimeZone());
  return (
    <Card style={styles.score}>
      <ProgressRing size={88} strokeWidth={6} value={result.score} total={100} color="success">
        <Text variant="pageTitle" maxFontSizeMultiplier={1.1}>
          {formatScore(result.score)}
        </Text>
      </ProgressRing>
      <Text variant="cardTitle" style={styles.scoreTitle}>
        {title}
      </Text>
      <Text variant="secondary" align="center">
        {`${t('memorization.progress.verses', { verses: formatVerses(result) })} · ${formatDate(date, language, 'short')}`}
      </Text>
    </Card>
  );
}

function MissedWordGroup({ words }: { words: MissedWord[] }): ReactElement {
  const { t } = useTranslation();
  const playWord = usePlayWord();
  return (
    <Group title={t('memorization.progress.missedWords')}>
      {words.length === 0 && <Row icon="check-circle" title={t('memorization.progress.noMissedWords')} />}
      {words.map(({ surah, ayah, word_index: wordIndex, translit, text_ar: text, mistakeCount }) => (
        <Row
          key={`${ayah}:${wordIndex}`}
          icon="volume-2"
          title={translit}
          description={t('memorization.progress.missedWord', { ayah, count: mistakeCount })}
          trailing={<ArabicText aria-hidden>{text}</ArabicText>}
          onPress={() => playWord({ surah, ayah, wordIndex })}
          style={styles.wordRow}
        />
      ))}
    </Group>
  );
}

function ReviewGroup({ reviews }: { reviews: Review[] }): ReactElement {
  const { t } = useTranslation();
  const getRangeLabel = useGetRangeLabel();
  const removeReview = useRemoveReview();
  const [selectedReview, setSelectedReview] = useState<Review | null>(null);
  const closeDialog = (): void => setSelectedReview(null);
  return (
    <>
      <Group title={t('memorization.reviews.title')}>
        {reviews.map((review) => (
          <View key={formatVerses(review)} style={styles.review}>
            <ReviewRow review={review} style={styles.reviewRow} />
            <IconButton
              icon="x"
              label={t('memorization.reviews.remove', { range: getRangeLabel(review) })}
              onPress={() => setSelectedReview(review)}
            />
          </View>
        ))}
      </Group>
      {selectedReview && (
        <Dialog
          title={t('memorization.reviews.removeTitle')}
          description={t('memorization.reviews.removeBody', { range: getRangeLabel(selectedReview) })}
          action={{
            label: t('memorization.reviews.removeAction'),
            onPress: () => removeReview.mutate(selectedReview, { onSettled: closeDialog }),
          }}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}

function SurahProgressView({ progress: { best, latest, reviews } }: { progress: SurahProgress }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>
        <View style={styles.scores}>
          <ScoreCard title={t('memorization.progress.best')} result={best} />
          <ScoreCard title={t('memorization.progress.latest')} result={latest} />
        </View>
        <QueryView query={useMissedWords(latest.surah)}>{(words) => <MissedWordGroup words={words} />}</QueryView>
        {reviews.length > 0 && <ReviewGroup reviews={reviews} />}
      </ScrollContent>
      <Fab
        icon="mic"
        label={t('memorization.session.reciteAgain')}
        onPress={() => router.push(getSessionHref(latest))}
      />
    </>
  );
}

export function SurahProgressScreen({ surah }: { surah: number }): ReactElement {
  const { t } = useTranslation();
  const getSurahName = useGetSurahName();

  function renderProgress(progressList: SurahProgress[]): ReactElement {
    const progress = progressList.find(({ latest }) => latest.surah === surah);
    if (progress) return <SurahProgressView progress={progress} />;
    const action = { label: t('memorization.chooseSurah'), onPress: () => router.replace('/memorize/choose') };
    return <EmptyState icon="mic" title={t('memorization.progress.empty')} action={action} />;
  }

  return (
    <Page title={getSurahName(surah) || t('memorization.title')}>
      <QueryView query={useSurahProgressList()}>{renderProgress}</QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  scores: { flexDirection: 'row', gap: SPACING.md },
  score: { flex: 1, alignItems: 'center', paddingHorizontal: SPACING.sm },
  scoreTitle: { marginTop: SPACING.sm },
  wordRow: { paddingVertical: SPACING.xs },
  review: { flexDirection: 'row', alignItems: 'center' },
  reviewRow: { flex: 1, paddingEnd: 0 },
});
