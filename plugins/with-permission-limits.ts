import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** From Android 13 on, USE_EXACT_ALARM replaces it and cannot be revoked. */
const REVOCABLE_EXACT_ALARM = {
  'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
  'android:maxSdkVersion': '32',
};

/** The CAMERA permission implies these features, which would exclude devices without a camera. */
const OPTIONAL_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/** Sets the attributes that `android.permissions` in app.json cannot express. */
const withPermissionLimits: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(
        (permission) => permission.$['android:name'] !== REVOCABLE_EXACT_ALARM['android:name'],
      ),
      { $: REVOCABLE_EXACT_ALARM },
    ];
    manifest['uses-feature'] = OPTIONAL_FEATURES.map((feature) => ({
      $: { 'android:name': feature, 'android:required': 'false' },
    }));
    return manifestConfig;
  });

export default withPermissionLimits;
