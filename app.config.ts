import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

const variant = process.env.APP_VARIANT ?? 'development';
if (variant !== 'development' && variant !== 'production') {
  throw new Error(`APP_VARIANT must be development or production, received ${variant}`);
}
const isProduction = variant === 'production';

/** The variants have different ids, so a development build never touches the store app's data. */
const APPLICATION_ID = isProduction ? 'com.vedictiming.app' : 'com.vedictiming.app.dev';

/** Permissions that Expo's template, a native module or one of its Gradle dependencies adds. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_CALENDAR',
  'android.permission.WRITE_CALENDAR',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.VIBRATE',
  // firebase-messaging, through expo-notifications
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // installreferrer, through expo-application
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, through expo-notifications
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Permissions with which a development build reaches Metro and draws its overlays. */
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const baseConfig: ExpoConfig = {
  name: 'Vedic Timing',
  slug: 'vedic-timing',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // Exact alarms: the first permission applies to Android 12, the second to 13 and later.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(isProduction ? DEVELOPMENT_PERMISSIONS : [])],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#221D3D',
        dark: { backgroundColor: '#0D0E20' },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#9A4A0F' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your approximate location gives the sunrise and sunset where you are. It stays on this phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown. expo-location links Core Motion, so App Store Connect requires the key.
        motionUsagePermission: 'Vedic Timing does not read your motion or fitness activity.',
      },
    ],
    [
      'expo-calendar',
      {
        // Only iOS 16 asks. The two writeOnly options together omit both keys of iOS 17 and later.
        calendarPermission:
          'This lets you add a planned event to your calendar. Vedic Timing never reads your calendar.',
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: !isProduction }],
  ],
};

/** expo-notifications always adds the push entitlement, which local notifications do not need. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** Removes the keys with which a development build finds Metro and connects to it. */
function removeLocalNetworkKeys(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSAppTransportSecurity;
    delete modConfig.modResults.NSBonjourServices;
    delete modConfig.modResults.NSLocalNetworkUsageDescription;
    return modConfig;
  });
}

export default removePushEntitlement(
  isProduction ? removeLocalNetworkKeys(baseConfig) : baseConfig,
);
