export const PERMISSION_NAMES = [
  'usageAccess',
  'overlay',
  'accessibility',
  'deviceAdmin',
  'battery',
  'notifications',
  'exactAlarms',
  'location',
  'microphone',
] as const;

/** `battery` is the exemption from battery optimization. */
export type PermissionName = (typeof PERMISSION_NAMES)[number];

export interface Permissions {
  isGranted(name: PermissionName): Promise<boolean>;
  /**
   * Shows Android's dialog for `name` and resolves with the answer. When there is no dialog, or Android no longer shows
   * it, opens the settings page instead and resolves with false; read the state again on return to the foreground.
   */
  request(name: PermissionName): Promise<boolean>;
  /** Opens the Android settings page that controls `name`. */
  openSettings(name: PermissionName): Promise<void>;
}
