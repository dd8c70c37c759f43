import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withProjectBuildGradle,
} from 'expo/config-plugins';

import { createStarPath } from '../utils/star-path';

const SERVICE_NAME = 'app.notifee.core.ForegroundService';
const SERVICE_PURPOSE =
  'Plays the call to prayer from an exact alarm that the user has set, including one that is due just after a boot.';

const MAVEN_REPOSITORY = `
// notifee's core library ships inside its npm package. Its version is "+", so without exclusiveContent Gradle asks
// every repository for it, and fails when one times out.
allprojects {
  repositories {
    exclusiveContent {
      forRepository {
        maven { url = "$rootDir/../node_modules/@notifee/react-native/android/libs" }
      }
      filter { includeGroup 'app.notifee' }
    }
  }
}
`;

/** The app's mark: an eight-point star with a pause sign cut out of it. */
const ICON_XML = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#FFFFFFFF" android:fillType="evenOdd"
      android:pathData="${createStarPath(12, 12, 11)}M8.6 8h2.4v8h-2.4zM13 8h2.4v8h-2.4z" />
</vector>
`;

/** notifee finds the icon by name at run time, so the resource shrinker sees no reference to it. */
const KEEP_XML =
  '<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />\n';

const withMavenRepository: ConfigPlugin = (config) =>
  withProjectBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(MAVEN_REPOSITORY))
      gradleConfig.modResults.contents += MAVEN_REPOSITORY;
    return gradleConfig;
  });

/**
 * notifee declares its service as `shortService`, which Android stops after 3 minutes and may not play audio.
 * `mediaPlayback` would crash the process: notifee delivers a missed alarm right after a boot, when Android 15 refuses
 * that type, and does not catch the exception.
 */
const withSpecialUseService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const service = {
      $: {
        'android:name': SERVICE_NAME,
        'android:foregroundServiceType': 'specialUse',
        'tools:replace': 'android:foregroundServiceType',
      },
      property: [
        { $: { 'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE', 'android:value': SERVICE_PURPOSE } },
      ],
    };
    const otherServices = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME);
    application.service = [...otherServices, service];
    AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.FOREGROUND_SERVICE_SPECIAL_USE');
    return manifestConfig;
  });

const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (projectConfig) => {
      const resources = { 'drawable/ic_notification.xml': ICON_XML, 'raw/notification_keep.xml': KEEP_XML };
      for (const [relativePath, xml] of Object.entries(resources)) {
        const filePath = path.join(projectConfig.modRequest.platformProjectRoot, 'app/src/main/res', relativePath);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, xml);
      }
      return projectConfig;
    },
  ]);

const withNotifee: ConfigPlugin = (config) =>
  withPlugins(config, [withMavenRepository, withSpecialUseService, withNotificationIcon]);

export default withNotifee;
