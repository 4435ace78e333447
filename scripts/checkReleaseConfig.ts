/** Checks a release build's permissions and backup setting without generating native projects. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig, type AndroidManifest, type InfoPlist } from 'expo/config-plugins';

interface IntrospectedConfig {
  _internal: {
    modResults: {
      android: { manifest: AndroidManifest };
      ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
    };
  };
}

type PermissionAttributes = Record<string, string | undefined>;

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION (maxSdkVersion 30)',
  'android.permission.BLUETOOTH (maxSdkVersion 30)',
  'android.permission.BLUETOOTH_ADMIN (maxSdkVersion 30)',
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.VIBRATE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSLocalNetworkUsageDescription',
];

function runJsonCommand<Result>(command: string): Result {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(execSync(`npx ${command} --json`, { encoding: 'utf8', env })) as Result;
}

/** Returns the autolinked libraries' manifests. Those of Maven dependencies are not on disk. */
function readLibraryManifests(): Promise<AndroidManifest[]> {
  const { modules } = runJsonCommand<{ modules: { projects: { sourceDir: string }[] }[] }>(
    'expo-modules-autolinking resolve --platform android'
  );
  const { dependencies } = runJsonCommand<{
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
  }>('expo-modules-autolinking react-native-config --platform android');

  const projects = [
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return Promise.all(
    projects
      .map(({ sourceDir }) => join(sourceDir, 'src', 'main', 'AndroidManifest.xml'))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath))
  );
}

function getPermissions({ manifest }: AndroidManifest): PermissionAttributes[] {
  return [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ].map((element) => element.$);
}

function formatPermission(attributes: PermissionAttributes): string {
  const maxSdkVersion = attributes['android:maxSdkVersion'];
  const suffix = maxSdkVersion ? ` (maxSdkVersion ${maxSdkVersion})` : '';
  return `${attributes['android:name']}${suffix}`;
}

function checkAndroidConfig(
  appManifest: AndroidManifest,
  libraryManifests: AndroidManifest[]
): void {
  const blockedNames = getPermissions(appManifest)
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map((attributes) => attributes['android:name']);
  const mergedPermissions = [appManifest, ...libraryManifests]
    .flatMap(getPermissions)
    .filter((attributes) => !blockedNames.includes(attributes['android:name']))
    .map(formatPermission);
  assert.deepEqual([...new Set(mergedPermissions)].sort(), EXPECTED_ANDROID_PERMISSIONS);

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest);
  assert.equal(application.$['android:allowBackup'], 'false', 'android:allowBackup must be false');
  console.log('android: Bluetooth and haptics permissions only; backup is off');
}

function checkIosConfig(infoPlist: InfoPlist, entitlements: Record<string, unknown>): void {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.equal(infoPlist.UIBackgroundModes, undefined, 'UIBackgroundModes must be absent');
  assert.deepEqual(entitlements, {});
  console.log('ios: Bluetooth and local network usage only; no entitlement or background mode');
}

async function checkReleaseConfig(): Promise<void> {
  const config = runJsonCommand<IntrospectedConfig>('expo config --type introspect');
  const { android, ios } = config._internal.modResults;
  checkAndroidConfig(android.manifest, await readLibraryManifests());
  checkIosConfig(ios.infoPlist, ios.entitlements);
}

void checkReleaseConfig();
