import type { ReactElement } from 'react';

import { useIsPermissionGranted, useRequestPermission } from '@/hooks/permissions-store';
import { useTranslation } from '@/hooks/preferences-provider';
import type { PermissionName } from '@/types/permissions';

import { Banner } from './Banner';

interface PermissionBannerProps {
  permission: PermissionName;
  /** What does not work without the permission. */
  title: string;
}

/** Names `permission` and links to it while it is missing; otherwise renders nothing. */
export function PermissionBanner({ permission, title }: PermissionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isGranted = useIsPermissionGranted(permission);
  const requestPermission = useRequestPermission();
  if (isGranted !== false) return null;
  return (
    <Banner
      tone="warning"
      icon="alert-triangle"
      title={title}
      description={t('common.allowPermission', { permission: t(`common.permissions.${permission}.title`) })}
      action={{ label: t('common.openSettings'), onPress: () => requestPermission.mutate(permission) }}
    />
  );
}
