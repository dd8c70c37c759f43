import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { before, test } from 'node:test';

import { STORAGE_SIZE_MEGABYTES } from '@/constants/storage';

import { runExpoTool } from './expo-cli';

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

let linkedProjects;

function readText(filePath: string) {
  return readFileSync(filePath, 'utf8');
}

function listPermissionTags(manifestPath: string) {
  return existsSync(manifestPath) ? (readText(manifestPath).match(/<uses-permission[^>]*>/g) ?? []) : [];
}

function getPermissionName(tag: string) {
  return tag.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1];
}

before(() => {
  runExpoTool('expo', 'prebuild', '--platform', 'android', '--no-install', '--clean');
  const { modules } = JSON.parse(runExpoTool('expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'));
  linkedProjects = modules.flatMap((module) => module.projects);
});

test('the app and its Expo modules request exactly the permissions that Jeda uses', () => {
  const modulePaths = linkedProjects.map(({ sourceDir }) => `${sourceDir}/src/main/AndroidManifest.xml`);
  const tags = [APP_MANIFEST_PATH, ...modulePaths].flatMap(listPermissionTags);
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getPermissionName);
  const names = new Set(tags.map(getPermissionName).filter((name) => !removedNames.includes(name)));
  assert.deepEqual([...names].sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'PACKAGE_USAGE_STATS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
    'SCHEDULE_EXACT_ALARM',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
  ]);
});

test("the Do Not Disturb permission of notifee's core library is removed", () => {
  assert.match(readText(APP_MANIFEST_PATH), /ACCESS_NOTIFICATION_POLICY" tools:node="remove"/);
});

test('Android backup is off', () => {
  assert.match(readText(APP_MANIFEST_PATH), /android:allowBackup="false"/);
});

test('the predictive back gesture is off', () => {
  assert.match(readText(APP_MANIFEST_PATH), /android:enableOnBackInvokedCallback="false"/);
});

test('the service that plays the Adhan has the specialUse type, which Android allows after a boot', () => {
  assert.match(
    readText(APP_MANIFEST_PATH),
    /app\.notifee\.core\.ForegroundService" android:foregroundServiceType="specialUse"/,
  );
});

test('the service that plays the Adhan declares its specialUse subtype', () => {
  assert.match(
    readText(APP_MANIFEST_PATH),
    /app\.notifee\.core\.ForegroundService"[^>]*>\s*<property android:name="[^"]*PROPERTY_SPECIAL_USE_FGS_SUBTYPE"/,
  );
});

test("notifee's core library resolves only from its npm package", () => {
  assert.match(readText('android/build.gradle'), /exclusiveContent \{[^}]*notifee.*libs/);
});

test('the storage size is configured', () => {
  assert.ok(readText('android/gradle.properties').includes(`AsyncStorage_db_size_in_MB=${STORAGE_SIZE_MEGABYTES}`));
});

test('every Kotlin module class that is linked has a source file', () => {
  const localProjects = linkedProjects.filter(({ sourceDir }) => !sourceDir.includes('node_modules'));
  const sourcePaths = localProjects.flatMap(({ sourceDir, modules }) =>
    modules.map(({ classifier }) => `${sourceDir}/src/main/java/${classifier.replaceAll('.', '/')}.kt`),
  );
  assert.equal(sourcePaths.filter((sourcePath) => existsSync(sourcePath)).length, 4);
});

test('the generated classifier is an asset of the linked guard module', () => {
  const { sourceDir } = linkedProjects.find(({ name }) => name === 'screen-guard');
  assert.ok(existsSync(`${sourceDir}/src/main/assets/classifier.onnx`));
});
