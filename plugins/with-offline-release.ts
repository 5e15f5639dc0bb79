import { join } from 'node:path';

import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

/** Removes network access from release builds. Debug builds need it to reach Metro. */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const manifestPath = join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, {
        manifest: {
          $: {
            'xmlns:android': 'http://schemas.android.com/apk/res/android',
            'xmlns:tools': 'http://schemas.android.com/tools',
          },
          queries: [],
          'uses-permission': NETWORK_PERMISSIONS.map((permission) => ({
            $: { 'android:name': permission, 'tools:node': 'remove' },
          })),
        },
      });
      return modConfig;
    },
  ]);

export default withOfflineRelease;
