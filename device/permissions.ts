import type { Permissions } from '@/types/permissions';

export function createPermissions(): Permissions {
  throw new Error('createPermissions is not implemented');
}
