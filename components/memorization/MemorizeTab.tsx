import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fab } from '@/components/ui/Fab';
import { Group } from '@/components/ui/Group';
import type { IconName } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StarBadge } from '@/components/ui/StarBadge';
import { useToday } from '@/hooks/clock-store';
import { useSurahProgressList } from '@/hooks/memorization-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useGetSurahName, useSurahs } from '@/hooks/quran-store';
import { useServices } from '@/hooks/services-provider';
import { createMemorizationPlan } from '@/services/memorization/memorization-plan';
import type { SurahProgress } from '@/types/memorization';

import { JuzAmmaList } from './JuzAmmaList';
import { NextStepCard } from './NextStepCard';
import { formatScore, formatVerses } from './range-presentation';
import { ReviewRow } from './ReviewRow';

const STEP_ICONS: ['listen' | 'recite' | 'review', IconName][] = [
  ['listen', 'headphones'],
  ['recite', 'mic'],
  ['review', 'calendar'],
];

function MemorizeOverview({ progressList }: { progressList: SurahProgress[] }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const getSurahName = useGetSurahName();
  const { nextStep, reviews, dueCount } = createMemorizationPlan(progressList, useToday(), clock.getTimeZone());
  return (
    <ScrollContent>
      <NextStepCard step={nextStep} />
      <JuzAmmaList />
      {reviews.length > 0 && (
        <Group
          title={t(dueCount > 0 ? 'memorization.reviews.titleWithCount' : 'memorization.reviews.title', { dueCount })}
        >
          {reviews.map((review) => (
            <ReviewRow key={`${review.surah}:${formatVerses(review)}`} review={review} />
          ))}
        </Group>
      )}
      {progressList.length > 0 ? (
        <Group title={t('memorization.progress.title')}>
          {progressList.map(({ best, latest }) => (
            <Row
              key={best.surah}
              leading={<StarBadge number={best.surah} />}
              title={getSurahName(best.surah)}
              description={t('memorization.progress.scores', {
                best: formatScore(best.score),
                latest: formatScore(latest.score),
              })}
              onPress={() => router.push({ pathname: '/memorize/progress', params: { surah: best.surah } })}
            />
          ))}
        </Group>
      ) : (
        <Group title={t('memorization.steps.title')}>
          {STEP_ICONS.map(([step, icon]) => (
            <Row
              key={step}
              icon={icon}
              title={t(`memorization.steps.${step}.title`)}
              description={t(`memorization.steps.${step}.body`)}
            />
          ))}
        </Group>
      )}
    </ScrollContent>
  );
}

export function MemorizeTab(): ReactElement {
  const { t } = useTranslation();
  const surahsQuery = useSurahs();
  return (
    <View style={styles.tab}>
      <QueryView query={useSurahProgressList()}>
        {(progressList) => (
          <QueryView query={surahsQuery}>{() => <MemorizeOverview progressList={progressList} />}</QueryView>
        )}
      </QueryView>
      <Fab icon="plus" label={t('memorization.chooseSurah')} onPress={() => router.push('/memorize/choose')} />
    </View>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1 } });
