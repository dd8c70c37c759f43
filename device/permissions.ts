import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { overlayModule } from '@/modules/screen-guard';
import type { PermissionName, Permissions } from '@/types/permissions';

/** Android 13, the first version with a dialog for notifications. */
const NOTIFICATION_DIALOG_API_LEVEL = 33;

const RUNTIME_PERMISSIONS = {
  location: { getResponse: getForegroundPermissionsAsync, showDialog: requestForegroundPermissionsAsync },
  microphone: { getResponse: getRecordingPermissionsAsync, showDialog: requestRecordingPermissionsAsync },
};

function isRuntimePermission(name: PermissionName): name is keyof typeof RUNTIME_PERMISSIONS {
  return name in RUNTIME_PERMISSIONS;
}

async function isGranted(name: PermissionName): Promise<boolean> {
  if (!isRuntimePermission(name)) return overlayModule.isPermissionGranted(name);
  return (await RUNTIME_PERMISSIONS[name].getResponse()).granted;
}

function openSettings(name: PermissionName): Promise<void> {
  return isRuntimePermission(name) ? Linking.openSettings() : overlayModule.openPermissionSettings(name);
}

/** Resolves with the user's answer, or with null when Android has no dialog to show for `name`. */
async function showDialog(name: PermissionName): Promise<boolean | null> {
  if (isRuntimePermission(name)) {
    const { canAskAgain } = await RUNTIME_PERMISSIONS[name].getResponse();
    return canAskAgain ? (await RUNTIME_PERMISSIONS[name].showDialog()).granted : null;
  }
  if (name !== 'notifications' || Number(Platform.Version) < NOTIFICATION_DIALOG_API_LEVEL) return null;
  const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  return result === 'never_ask_again' ? null : result === 'granted';
}

async function requestPermission(name: PermissionName): Promise<boolean> {
  if (await isGranted(name)) return true;
  const answer = await showDialog(name);
  if (answer === null) await openSettings(name);
  return answer ?? false;
}

export function createPermissions(): Permissions {
  return { isGranted, request: requestPermission, openSettings };
}
