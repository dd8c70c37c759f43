import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Row, type RowProps } from '@/components/ui/Row';
import { useToday } from '@/hooks/clock-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServices } from '@/hooks/services-provider';
import { countDaysUntilReview } from '@/services/memorization/review-schedule';
import type { Review } from '@/types/memorization';

import { getSessionHref, useGetRangeLabel } from './range-presentation';

/** Opens the range with its text hidden. */
export function ReviewRow({ review, style }: { review: Review; style?: RowProps['style'] }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const getRangeLabel = useGetRangeLabel();
  const dayCount = countDaysUntilReview(review, useToday(), clock.getTimeZone());
  return (
    <Row
      icon={dayCount > 0 ? 'calendar' : 'refresh-cw'}
      title={getRangeLabel(review)}
      hasWideTrailing
      trailing={
        dayCount > 0 ? (
          <Chip tone="neutral" label={t('memorization.reviews.inDays', { count: dayCount })} />
        ) : (
          <Chip label={t('memorization.reviews.due')} />
        )
      }
      onPress={() => router.push(getSessionHref(review, 'hidden'))}
      style={style}
    />
  );
}
