import type { ReactElement } from 'react';

import { openLocationPage } from '@/components/prayer/LocationGate';
import { Group } from '@/components/ui/Group';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useResolveLimitsProblem } from '@/hooks/limits-store';
import { useIsPermissionGranted, useRequestPermission } from '@/hooks/permissions-store';
import { usePrayerSettings } from '@/hooks/prayer-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServiceQuery } from '@/hooks/service-query';
import { getLocationName } from '@/services/prayer/location-service';
import { listSetupPermissions, listVendorSettings } from '@/services/setup/setup-plan';
import type { VendorSetting } from '@/types/guard';
import type { PermissionName } from '@/types/permissions';
import type { Goal } from '@/types/setup';

import { TaskRow } from './TaskRow';

const PERMISSION_ICONS: Partial<Record<PermissionName, IconName>> = {
  location: 'map-pin',
  usageAccess: 'bar-chart-2',
  overlay: 'layers',
  notifications: 'bell',
  exactAlarms: 'clock',
  battery: 'battery-charging',
};

function PermissionRow({ name }: { name: PermissionName }): ReactElement {
  const { t } = useTranslation();
  const { mutate: requestPermission } = useRequestPermission();
  return (
    <TaskRow
      icon={PERMISSION_ICONS[name]}
      title={t(`common.permissions.${name}.title`)}
      description={t(`common.permissions.${name}.reason`)}
      isDone={useIsPermissionGranted(name)}
      actionLabel={t('common.allow')}
      onPress={() => requestPermission(name)}
    />
  );
}

function CityRow(): ReactElement {
  const { t } = useTranslation();
  const location = usePrayerSettings().data?.location;
  return (
    <Row
      icon="map"
      title={location ? t('setup.permissions.city') : t('setup.permissions.chooseCity')}
      value={location ? getLocationName(location) : undefined}
      onPress={openLocationPage}
    />
  );
}

/** Android cannot report a vendor's setting, so the row never shows a tick. */
function VendorRow({ setting }: { setting: VendorSetting }): ReactElement {
  const { t } = useTranslation();
  const { mutate: openSetting } = useResolveLimitsProblem();
  return (
    <TaskRow
      icon={setting === 'autostart' ? 'power' : 'maximize'}
      title={t(`setup.permissions.${setting}.title`)}
      description={t(`setup.permissions.${setting}.reason`)}
      isDone={false}
      actionLabel={t('setup.permissions.open')}
      onPress={() => openSetting(setting)}
    />
  );
}

export function PermissionsStep({ goals }: { goals: Goal[] }): ReactElement {
  const { data: guardStatus } = useServiceQuery(['guard-vendor'], ({ screenGuard }) => screenGuard.getStatus());
  return (
    <Group>
      {listSetupPermissions(goals).map((name) => [
        <PermissionRow key={name} name={name} />,
        name === 'location' && <CityRow key="city" />,
      ])}
      {guardStatus &&
        listVendorSettings(goals, guardStatus).map((setting) => <VendorRow key={setting} setting={setting} />)}
    </Group>
  );
}
