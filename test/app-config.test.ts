import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import easConfig from '../eas.json';
import packageLock from '../package-lock.json';

/** Returns the native settings that the config plugins produce for variant. */
function resolveNativeConfig(variant) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  return {
    manifest: android.manifest.manifest,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
  };
}

function listNativeModulePermissions() {
  return Object.keys(packageLock.packages)
    .map((directory) => `./${directory}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]+android:name="([^"]+)"/g)])
    .map((match) => match[1]);
}

/** Merges the permissions of manifest with those of the installed native modules, as Gradle does. */
function listMergedPermissions(manifest) {
  const permissions = new Set(listNativeModulePermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(attributes['android:name']);
    } else {
      permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

describe('the production profile', () => {
  let config;

  beforeAll(() => {
    config = resolveNativeConfig(easConfig.build.production.env.APP_VARIANT);
  });

  it('holds only the Android permissions for coarse location and reminders', () => {
    expect(listMergedPermissions(config.manifest)).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
    ]);
  });

  it.each([
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.READ_APP_BADGE',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('prevents a Gradle dependency from adding %s', (permission) => {
    expect(config.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': permission, 'tools:node': 'remove' },
    });
  });

  it('disables Android cloud backup', () => {
    expect(config.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('has no iOS entitlement, push included', () => {
    expect(config.entitlements).toEqual({});
  });

  it('has no iOS background mode', () => {
    expect(config.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('declares no Bonjour service', () => {
    expect(config.infoPlist).not.toHaveProperty('NSBonjourServices');
  });

  it('requests reduced location accuracy on iOS', () => {
    expect(config.infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
  });

  it('has only the iOS usage descriptions that the app or the store upload requires', () => {
    const keys = Object.keys(config.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSCalendarsUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });
});

it('keeps INTERNET in the development profile, which loads from Metro', () => {
  const { manifest } = resolveNativeConfig(easConfig.build.development.env.APP_VARIANT);

  expect(listMergedPermissions(manifest)).toContain('android.permission.INTERNET');
});

it('rejects an unknown APP_VARIANT', () => {
  expect(() => resolveNativeConfig('prod')).toThrow(
    'APP_VARIANT must be development or production, received prod',
  );
});
