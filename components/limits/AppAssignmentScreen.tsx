import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { useAppAssignments, useInstalledApps } from '@/hooks/limits-store';
import { useTranslation } from '@/hooks/preferences-provider';

import { AppList } from './AppList';

export function AppAssignmentScreen(): ReactElement {
  const { t } = useTranslation();
  const appsQuery = useInstalledApps();
  const assignmentsQuery = useAppAssignments();
  return (
    <Page title={t('limits.apps.title')}>
      <QueryView query={appsQuery}>
        {(apps) => (
          <QueryView query={assignmentsQuery}>
            {(assignments) => <AppList apps={apps} assignments={assignments} />}
          </QueryView>
        )}
      </QueryView>
    </Page>
  );
}
