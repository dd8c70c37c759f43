import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { useLimitsStatus, useResolveLimitsProblem } from '@/hooks/limits-store';
import { useIsPinSet } from '@/hooks/pin-store';
import { useTranslation } from '@/hooks/preferences-provider';
import type { LimitsProblem } from '@/services/limits/limits-status';

export function LimitsProblemBanner({ problem }: { problem: LimitsProblem }): ReactElement {
  const { t } = useTranslation();
  const resolveProblem = useResolveLimitsProblem();
  return (
    <Banner
      tone="warning"
      icon="alert-triangle"
      title={t(`limits.problems.${problem}.title`)}
      description={t(`limits.problems.${problem}.description`)}
      action={{
        label: problem === 'notRunning' ? t('limits.restart') : t('common.openSettings'),
        onPress: () => resolveProblem.mutate(problem),
      }}
    />
  );
}

export function LimitsStatusBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { data: status, isError } = useLimitsStatus();
  const isPinSet = useIsPinSet();
  if (isError) return <LimitsProblemBanner problem="notRunning" />;
  if (!status) return null;
  if (status === 'noLimits') return <Banner tone="primary" icon="clock" title={t('limits.noLimits')} />;
  if (status !== 'active') return <LimitsProblemBanner problem={status} />;
  const pinMark = (
    <View accessible role="img" aria-label={t('limits.lockedByPin')}>
      <Icon name="lock" size={18} color="onSuccessContainer" />
    </View>
  );
  return <Banner tone="success" icon="shield" title={t('limits.active')} trailing={isPinSet ? pinMark : null} />;
}
