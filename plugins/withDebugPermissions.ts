import { join } from 'node:path';

import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];
const DEBUG_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'];

async function declareDebugPermissions(manifestPath: string): Promise<void> {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherPermissions = (document.manifest['uses-permission'] ?? []).filter(
    (permission) => !DEBUG_PERMISSIONS.includes(permission.$['android:name'])
  );
  // A build type's manifest outranks the main one, so "replace" discards the "remove" marker there.
  const debugPermissions = DEBUG_PERMISSIONS.map((name) => ({
    $: { 'android:name': name, 'tools:node': 'replace' },
  }));
  document.manifest['uses-permission'] = [...otherPermissions, ...debugPermissions];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

/**
 * `android.blockedPermissions` applies to every build type. This restores, for debug builds only,
 * the permissions that the Metro connection and React Native's developer overlays require.
 */
const withDebugPermissions: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = join(modConfig.modRequest.platformProjectRoot, 'app', 'src');
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        await declareDebugPermissions(join(sourceDirectory, sourceSet, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);

// Expo loads a plugin that app.json names from the file's default export.
export default withDebugPermissions;
