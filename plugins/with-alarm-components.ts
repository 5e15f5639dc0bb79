import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const MODULE_PACKAGE = 'app.dawnsong.alarmruntime';

/** A component with these attributes runs before the first unlock, and survives a React crash. */
const DIRECT_BOOT_ATTRIBUTES = {
  'android:directBootAware': 'true',
  'android:process': ':alarm',
} as const;

/** Android refuses `mediaPlayback` at boot, and ends `shortService` after 3 minutes. */
const SERVICE_ATTRIBUTES = {
  'android:exported': 'false',
  'android:foregroundServiceType': 'systemExempted',
} as const;

const RECEIVER_ACTIONS = [
  'android.intent.action.LOCKED_BOOT_COMPLETED',
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
  'android.intent.action.TIME_SET',
  'android.intent.action.TIMEZONE_CHANGED',
  'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
];

function isForeignComponent(component: { $: { 'android:name': string } }): boolean {
  return !component.$['android:name'].startsWith(MODULE_PACKAGE);
}

/** Declares the receiver and the services of modules/alarm-runtime. */
const withAlarmComponents: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.service = [
      ...(application.service ?? []).filter(isForeignComponent),
      { $: { 'android:name': `${MODULE_PACKAGE}.SessionService`, ...SERVICE_ATTRIBUTES } },
      {
        $: {
          'android:name': `${MODULE_PACKAGE}.FallbackService`,
          ...SERVICE_ATTRIBUTES,
          ...DIRECT_BOOT_ATTRIBUTES,
        },
      },
    ];
    application.receiver = [
      ...(application.receiver ?? []).filter(isForeignComponent),
      {
        $: {
          'android:name': `${MODULE_PACKAGE}.WakeUpReceiver`,
          'android:exported': 'false',
          ...DIRECT_BOOT_ATTRIBUTES,
        },
        'intent-filter': [
          { action: RECEIVER_ACTIONS.map((action) => ({ $: { 'android:name': action } })) },
        ],
      },
    ];
    return manifestConfig;
  });

export default withAlarmComponents;
