import type { PermissionName, Permissions } from '@/types/permissions';
import type { Unsubscribe } from '@/utils/emitter';

import { createPersistedState, type FakeStorage } from './key-value-store';

export interface FakePermissions extends Permissions {
  hasPermission(name: PermissionName): boolean;
  setGranted(name: PermissionName, isGranted: boolean): void;
  /** Whether the user refuses each request. At first every request is granted. */
  isRefusingRequests(): boolean;
  setRefusingRequests(isRefusing: boolean): void;
  /** The permissions whose settings page was opened, in order. */
  openedSettings: PermissionName[];
  subscribe(listener: () => void): Unsubscribe;
}

export function createFakePermissions(storage: FakeStorage, grantedNames: readonly PermissionName[]): FakePermissions {
  const state = createPersistedState(storage, 'permissions', { grantedNames, isRefusing: false });
  const permissions: FakePermissions = {
    openedSettings: [],
    hasPermission: (name) => state.getValue().grantedNames.includes(name),
    setGranted: (name, isGranted) => {
      const otherNames = state.getValue().grantedNames.filter((grantedName) => grantedName !== name);
      state.setValue({ ...state.getValue(), grantedNames: isGranted ? [...otherNames, name] : otherNames });
    },
    isRefusingRequests: () => state.getValue().isRefusing,
    setRefusingRequests: (isRefusing) => state.setValue({ ...state.getValue(), isRefusing }),
    subscribe: (listener) => state.subscribe(() => listener()),
    isGranted: async (name) => permissions.hasPermission(name),
    request: async (name) => {
      if (!permissions.isRefusingRequests()) permissions.setGranted(name, true);
      return permissions.hasPermission(name);
    },
    openSettings: async (name) => void permissions.openedSettings.push(name),
  };
  return permissions;
}
