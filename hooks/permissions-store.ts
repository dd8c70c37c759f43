import type { UseMutationResult } from '@tanstack/react-query';

import type { PermissionName } from '@/types/permissions';

import { useTranslation } from './preferences-provider';
import { useServiceMutation } from './service-mutation';
import { useServiceQuery } from './service-query';

/** The prefix of every query whose result depends on a permission. */
export const PERMISSIONS_KEY = ['permissions'];

/** Whether `name` is granted, or undefined until that is known. It is read again on return from Android's settings. */
export function useIsPermissionGranted(name: PermissionName): boolean | undefined {
  return useServiceQuery([...PERMISSIONS_KEY, name], ({ permissions }) => permissions.isGranted(name), { isLive: true })
    .data;
}

export function useRequestPermission(): UseMutationResult<boolean, Error, PermissionName> {
  const { t } = useTranslation();
  return useServiceMutation(({ permissions }, name: PermissionName) => permissions.request(name), {
    invalidates: [PERMISSIONS_KEY],
    getErrorMessage: () => t('common.settingsUnavailable'),
  });
}
