import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PrayerPauseRow } from '@/components/prayer/PrayerPauseRow';
import { Chip } from '@/components/ui/Chip';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { PermissionBanner } from '@/components/ui/PermissionBanner';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppAssignments, useInstalledApps, useLimitUsage } from '@/hooks/limits-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { getAppCategory, isAppNew } from '@/services/limits/app-categories';
import { LIMIT_CATEGORIES } from '@/types/limits';

import { LimitCard } from './LimitCard';
import { LimitsStatusBanner } from './LimitsStatusBanner';

export function LimitsScreen(): ReactElement {
  const { t } = useTranslation();
  const limitUsage = useLimitUsage();
  const apps = useInstalledApps().data;
  const assignments = useAppAssignments().data;
  const appCategories = assignments && apps?.map((app) => getAppCategory(app, assignments));
  const newAppCount = (assignments && apps?.filter((app) => isAppNew(app, assignments)).length) ?? 0;
  const newAppsMark = (
    <>
      {newAppCount > 0 && <Chip label={t('limits.apps.newCount', { count: newAppCount })} />}
      <Icon name="chevron-right" size={20} />
    </>
  );
  return (
    <QueryView query={limitUsage}>
      {(limits) => (
        <ScrollContent>
          <LimitsStatusBanner />
          {LIMIT_CATEGORIES.map((category) => (
            <LimitCard
              key={category}
              category={category}
              limit={limits[category]}
              appCount={appCategories?.filter((appCategory) => appCategory === category).length}
            />
          ))}
          <Group>
            <Row
              icon="grid"
              title={t('limits.apps.title')}
              trailing={newAppsMark}
              hasWideTrailing={newAppCount > 0}
              onPress={() => router.push('/limits/apps')}
            />
            <Row
              icon="trending-down"
              title={t('limits.therapy.title')}
              value={Object.values(limits).some((limit) => limit.therapy) ? t('common.on') : t('common.off')}
              onPress={() => router.push('/limits/therapy')}
            />
            <PrayerPauseRow />
          </Group>
          <PermissionBanner permission="notifications" title={t('limits.noWarning')} />
        </ScrollContent>
      )}
    </QueryView>
  );
}
