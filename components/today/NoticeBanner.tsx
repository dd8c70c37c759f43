import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LimitsProblemBanner } from '@/components/limits/LimitsStatusBanner';
import { AdhanPermissionBanner } from '@/components/prayer/AdhanBanners';
import { Banner } from '@/components/ui/Banner';
import { useTranslation } from '@/hooks/preferences-provider';
import { useTodayNotice } from '@/hooks/today-store';

export function NoticeBanner(): ReactElement | null {
  const { t } = useTranslation();
  const notice = useTodayNotice();
  switch (notice?.type) {
    case 'limits':
      return <LimitsProblemBanner problem={notice.problem} />;
    case 'adhan':
      return <AdhanPermissionBanner />;
    case 'protectionPaused':
      return (
        <Banner
          tone="warning"
          icon="alert-triangle"
          title={t('protection.permissionNeeded')}
          action={{ label: t('protection.reviewPermissions'), onPress: () => router.push('/protection/setup') }}
        />
      );
    case 'unfinishedSetup':
      return (
        <Banner
          tone="primary"
          icon="refresh-cw"
          title={t('today.unfinishedSetup')}
          action={{ label: t('setup.next'), onPress: () => router.push('/setup') }}
        />
      );
    default:
      return null;
  }
}
