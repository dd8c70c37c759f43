import { useEffect, type ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { useMatsuratItems, useMatsuratSettings, useReadingDate } from '@/hooks/matsurat-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServices } from '@/hooks/services-provider';
import { useWorshipDay } from '@/hooks/worship-store';
import type { MatsuratEdition, MatsuratPeriod } from '@/types/matsurat';

import { MatsuratReader } from './MatsuratReader';

function EditionLoader({ period, edition }: { period: MatsuratPeriod; edition: MatsuratEdition }): ReactElement {
  const date = useReadingDate();
  const dayQuery = useWorshipDay(date);
  return (
    <QueryView query={useMatsuratItems(period, edition)}>
      {(items) => (
        <QueryView query={dayQuery}>
          {(day) => (
            <MatsuratReader date={date} period={period} edition={edition} items={items} progress={day[period]} />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}

export function MatsuratPage({ period }: { period: MatsuratPeriod }): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  useEffect(() => system.keepScreenAwake(), [system]);
  return (
    <Page title={t(`matsurat.periods.${period}.title`)}>
      <QueryView query={useMatsuratSettings()}>
        {({ edition }) => <EditionLoader period={period} edition={edition} />}
      </QueryView>
    </Page>
  );
}
