import type { ReactElement } from 'react';

import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useLimitsStatus } from '@/hooks/limits-store';
import { useIsPinSet } from '@/hooks/pin-store';
import { usePrayerSettings } from '@/hooks/prayer-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useProtectionStatus } from '@/hooks/protection-store';
import { getLocationName } from '@/services/prayer/location-service';
import { listSetupSteps } from '@/services/setup/setup-plan';
import type { SetupAnswers } from '@/types/setup';

/** Says what will work, and what a skipped permission still holds back. */
export function SummaryStep({ answers }: { answers: SetupAnswers }): ReactElement {
  const { goals } = answers;
  const wasProtectionOffered = listSetupSteps(answers).includes('protection');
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
      {(wasProtectionOffered || isProtectionOn) && (
        <Row
          icon="shield"
          title={t('setup.protection.content')}
          value={t(isProtectionOn ? 'common.on' : 'common.off')}
        />
      )}
      {(wasProtectionOffered || isPinSet) && (
        <Row icon="lock" title={t('setup.protection.pin')} value={t(isPinSet ? 'common.on' : 'common.off')} />
      )}
    </Group>
  );
}
