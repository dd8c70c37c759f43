import type { ReactElement } from 'react';

import { Group } from '@/components/ui/Group';
import { goBack, Page } from '@/components/ui/Page';
import { RadioRow } from '@/components/ui/RadioRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useUpdatePrayerSettings } from '@/hooks/prayer-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { getDefaultMethod } from '@/services/prayer/prayer-methods';
import { PRAYER_METHODS, type PrayerMethod } from '@/types/prayer';

import { LocationGate } from './LocationGate';

export function MethodPage(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdatePrayerSettings();
  const selectMethod = (method: PrayerMethod | null): void => updateSettings.mutate({ method }, { onSuccess: goBack });
  return (
    <Page title={t('prayer.method.title')}>
      <LocationGate>
        {({ settings, location }) => (
          <ScrollContent>
            <Text color="onSurfaceVariant">{t('prayer.method.help')}</Text>
            <Group>
              <RadioRow
                title={t('prayer.method.automatic')}
                description={t('prayer.method.automaticDescription', {
                  method: t(`prayer.method.names.${getDefaultMethod(location.countryCode)}`),
                })}
                isSelected={settings.method === null}
                onPress={() => selectMethod(null)}
              />
            </Group>
            <Group>
              {PRAYER_METHODS.map((method) => (
                <RadioRow
                  key={method}
                  title={t(`prayer.method.names.${method}`)}
                  description={t(`prayer.method.regions.${method}`)}
                  isSelected={settings.method === method}
                  onPress={() => selectMethod(method)}
                />
              ))}
            </Group>
          </ScrollContent>
        )}
      </LocationGate>
    </Page>
  );
}
