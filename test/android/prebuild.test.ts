/** Generates the Android project in a temporary directory, which needs no Android SDK. */
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { PROJECT_ROOT, listCaptures, readKotlinFile, readProjectFile } from './project-files';

const MODULE_PACKAGE = 'app.dawnsong.alarmruntime';
const DIRECT_BOOT_ATTRIBUTES = { 'android:directBootAware': 'true', 'android:process': ':alarm' };

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'dawnsong-prebuild-'));
let manifest: AndroidConfig.Manifest.AndroidManifest;
let releaseManifest: AndroidConfig.Manifest.AndroidManifest;
let application: AndroidConfig.Manifest.ManifestApplication;

function runTool(name: string, toolArguments: string[]): string {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', name), toolArguments, {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
}

function resolveAppPath(relativePath: string): string {
  return path.resolve(projectDirectory, 'android/app', relativePath);
}

function readAppFile(relativePath: string): string {
  return readFileSync(resolveAppPath(relativePath), 'utf8');
}

function listPermissions(source: typeof manifest, isRemoved: boolean): string[] {
  return (source.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function findComponent<Component extends { $: { 'android:name': string } }>(
  components: Component[] | undefined,
  name: string,
): Component | undefined {
  return components?.find(({ $ }) => $['android:name'] === name);
}

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'modules', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runTool('expo', ['prebuild', '--platform', 'android', '--no-install']);

  const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  manifest = await readAndroidManifestAsync(resolveAppPath('src/main/AndroidManifest.xml'));
  releaseManifest = await readAndroidManifestAsync(
    resolveAppPath('src/release/AndroidManifest.xml'),
  );
  application = getMainApplicationOrThrow(manifest);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('permissions', () => {
  it('declares only those that the app uses', () => {
    expect(listPermissions(manifest, false)).toEqual([
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('blocks those that libraries add', () => {
    expect(listPermissions(manifest, true)).toEqual([
      'ACCESS_NOTIFICATION_POLICY',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'WRITE_SETTINGS',
    ]);
  });

  it('removes network access from release builds', () => {
    expect(listPermissions(releaseManifest, true)).toEqual(['ACCESS_NETWORK_STATE', 'INTERNET']);
  });

  it('limits the revocable exact-alarm permission to Android 12', () => {
    const name = 'android.permission.SCHEDULE_EXACT_ALARM';

    expect(findComponent(manifest.manifest['uses-permission'], name)?.$).toMatchObject({
      'android:maxSdkVersion': '32',
    });
  });

  it('does not require a camera', () => {
    const feature = findComponent(manifest.manifest['uses-feature'], 'android.hardware.camera');

    expect(feature?.$['android:required']).toBe('false');
  });
});

describe('components', () => {
  it('receives boot, update, clock and permission events before the first unlock', () => {
    const receiver = findComponent(application.receiver, `${MODULE_PACKAGE}.WakeUpReceiver`);

    expect(receiver?.$).toMatchObject({ ...DIRECT_BOOT_ATTRIBUTES, 'android:exported': 'false' });
    expect(receiver?.['intent-filter']?.[0]?.action?.map(({ $ }) => $['android:name'])).toEqual([
      'android.intent.action.LOCKED_BOOT_COMPLETED',
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED',
      'android.intent.action.TIME_SET',
      'android.intent.action.TIMEZONE_CHANGED',
      'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
    ]);
  });

  it.each([
    ['SessionService', {}],
    ['FallbackService', DIRECT_BOOT_ATTRIBUTES],
  ])('declares %s as a private foreground service', (className, expectedAttributes) => {
    const name = `${MODULE_PACKAGE}.${className}`;

    expect(readKotlinFile(className)).toContain(`class ${className} : Service()`);
    expect(findComponent(application.service, name)?.$).toEqual({
      'android:name': name,
      'android:exported': 'false',
      'android:foregroundServiceType': 'systemExempted',
      ...expectedAttributes,
    });
  });

  it('provides a resizable widget with a picker preview', () => {
    const providerXml = readAppFile('src/main/res/xml/widgetprovider_nextalarm.xml');

    expect(findComponent(application.receiver, '.widget.NextAlarm')).toBeDefined();
    expect(providerXml).toContain('android:resizeMode="horizontal|vertical"');
    expect(providerXml).toContain('android:previewImage="@drawable/nextalarm_preview"');
  });

  it('never shows the activity over the lock screen by default', () => {
    expect(readAppFile('src/main/AndroidManifest.xml')).not.toMatch(/showWhenLocked|turnScreenOn/);
  });

  it('disables backup, since restored alarms would be unscheduled', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('keeps React Native out of the :alarm process', () => {
    const source = readAppFile('src/main/java/app/dawnsong/alarm/MainApplication.kt');
    const pattern =
      /super\.(\w+)\(\w*\)\s+if \(Application.getProcessName\(\).endsWith\(":alarm"\)\) return/g;

    expect(listCaptures(source, pattern)).toEqual(['onCreate', 'onConfigurationChanged']);
  });
});

describe('build inputs', () => {
  it('bundles the tone under the name that the fallback service opens', () => {
    const [assetName] = listCaptures(readKotlinFile('FallbackTone'), /openFd\("(.+?)"\)/g);

    expect(readAppFile(`src/main/assets/${assetName}`)).toBe(
      readProjectFile('assets/audio/daybreak.ogg'),
    );
  });

  it.each(['res/drawable-xxxhdpi/notification_icon.png', 'assets/fonts/Outfit_400Regular.ttf'])(
    'bundles %s',
    (relativePath) => {
      expect(existsSync(resolveAppPath(`src/main/${relativePath}`))).toBe(true);
    },
  );

  it('needs Android 9', () => {
    expect(readAppFile('../gradle.properties')).toContain('android.minSdkVersion=28');
  });

  it('points Gradle at the Maven directory of Notifee', () => {
    const [repositoryPath] = listCaptures(
      readAppFile('../build.gradle'),
      /exclusiveContent[^]*?uri\("\$rootDir\/(.+?)"\)/g,
    );

    expect(existsSync(resolveAppPath(`../${repositoryPath}/app/notifee/core`))).toBe(true);
  });
});

describe('autolinking', () => {
  let output: string;

  beforeAll(() => {
    output = runTool('expo-modules-autolinking', ['resolve', '-p', 'android', '--json']);
  });

  it.each(['AlarmRuntimeModule', 'AlarmRuntimePackage'])('links %s', (className) => {
    expect(output).toContain(`${MODULE_PACKAGE}.${className}`);
  });

  it('builds the patched expo-audio from source', () => {
    expect(JSON.parse(output).configuration.buildFromSource).toContain('expo-audio');
  });
});
