import type { ReactElement } from 'react';

import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useLimitsStatus } from '@/hooks/limits-store';
import { useIsPinSet } from '@/hooks/pin-store';
import { usePrayerSettings } from '@/hooks/prayer-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useProtectionStatus } from '@/hooks/protection-store';
import { getLocationName } from '@/services/prayer/location-service';
import type { Goal } from '@/types/setup';

/** Says what will work, and what a skipped permission still holds back. */
export function SummaryStep({ goals }: { goals: Goal[] }): ReactElement {
  const { t } = useTranslation();
  const location = usePrayerSettings().data?.location;
  const limitsStatus = useLimitsStatus().data;
  const protectionState = useProtectionStatus().data?.state;
  const isPinSet = useIsPinSet();
  const isProtectionOn = protectionState === 'on' || protectionState === 'waiting';

  function describeLimits(): string | undefined {
    if (limitsStatus === 'usageAccess' || limitsStatus === 'overlay') return t('setup.summary.needsPermission');
    return limitsStatus && t(limitsStatus === 'noLimits' ? 'common.off' : 'common.on');
  }

  return (
    <Group>
      {goals.includes('worship') && (
        <Row
          icon="sunrise"
          title={t('setup.summary.prayerTimes')}
          value={location ? getLocationName(location) : t('setup.summary.needsLocation')}
        />
      )}
      {goals.includes('screenTime') && <Row icon="clock" title={t('setup.summary.limits')} value={describeLimits()} />}
      {(goals.includes('protection') || isProtectionOn) && (
        <Row
          icon="shield"
          title={t('setup.protection.content')}
          value={t(isProtectionOn ? 'common.on' : 'common.off')}
        />
      )}
      {isPinSet && <Row icon="lock" title={t('setup.protection.pin')} value={t('common.on')} />}
    </Group>
  );
}
