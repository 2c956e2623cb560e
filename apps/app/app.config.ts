import type { ExpoConfig } from 'expo/config';

const BRAND = '#2745D6';
const APP_ID = process.env.APP_ID ?? 'org.example.timesheet';
const server = new URL(process.env.EXPO_PUBLIC_SERVER_URL ?? 'https://time.example.com');
const certificate = process.env.APP_UPDATES_CERTIFICATE;

// An update is fetched in the background and used from the next start, so it never cuts a punch short.
const signedUpdates: ExpoConfig['updates'] = {
  url: `${server.origin}/updates/manifest`,
  checkAutomatically: 'ON_LOAD',
  fallbackToCacheTimeout: 0,
  codeSigningCertificate: certificate,
  codeSigningMetadata: { keyid: 'main', alg: 'rsa-v1_5-sha256' },
};

const config: ExpoConfig = {
  name: 'Timesheet Planning',
  slug: 'timesheet-planning',
  scheme: 'timesheet',
  version: '0.1.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  runtimeVersion: { policy: 'appVersion' },
  updates: certificate ? signedUpdates : { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: [`applinks:${server.hostname}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: { scheme: 'https', host: server.hostname, pathPrefix: '/app' },
      },
    ],
    adaptiveIcon: { foregroundImage: './public/icons/maskable-512.png', backgroundColor: BRAND },
    // Without it Android may hold a reminder back by several minutes.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { color: BRAND }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position is read when you clock in or out, to show your distance from the site.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo to attach to a message.',
        cameraPermission: 'Take a photo to attach to a message.',
        microphonePermission: false,
      },
    ],
    '@maplibre/maplibre-react-native',
  ],
};

export default config;
