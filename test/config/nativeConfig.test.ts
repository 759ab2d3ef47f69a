import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';

const PROJECT_ROOT = path.join(__dirname, '../..');

function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output)._internal.modResults;
}

/** Gradle merges these into the app manifest, so introspection does not list them. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) =>
      path.join(PROJECT_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, permission]) => permission);
}

const { android, ios } = introspectConfig();
const { manifest } = android.manifest;

describe('Android', () => {
  test('raises the database limit to 256 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });

  test('disables backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('disables right-to-left layout', () => {
    expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
  });

  test('uses a light theme in dark mode', () => {
    const theme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');

    expect(theme.$.parent).toBe('Theme.AppCompat.Light.NoActionBar');
    expect(theme.item).toContainEqual({ $: { name: 'android:forceDarkAllowed' }, _: 'false' });
  });

  test('keeps only the network and notification permissions', () => {
    const permissions = new Set(listLibraryPermissions());
    for (const { $: attributes } of manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ]);
  });
});

describe('iOS', () => {
  test('allows mixed localizations', () => {
    expect(ios.infoPlist.CFBundleAllowMixedLocalizations).toBe(true);
  });

  test('has no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('declares no protected resource or background mode', () => {
    const keys = Object.keys(ios.infoPlist);

    expect(keys.filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key))).toEqual([]);
  });
});
