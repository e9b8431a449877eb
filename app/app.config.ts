import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { version } from '../package.json';

/** As on the server, a blank setting counts as unset. */
const setting = (name: string): string | undefined => process.env[name]?.trim() || undefined;

const appId = setting('APP_ID') ?? 'app.livetopicvoting';
const serverUrl = setting('EXPO_PUBLIC_SERVER_URL');
/** The phone's system trusts a domain with links and passkeys over https only. */
const domain = serverUrl?.startsWith('https://') ? new URL(serverUrl).hostname : undefined;

const chrome = { light: '#BC4B08', dark: '#7A3206' };
const image = (name: string): string => `./assets/images/${name}.png`;

const config: ExpoConfig = {
  name: 'Live Topic Voting',
  slug: 'live-topic-voting',
  version,
  scheme: setting('APP_SCHEME')?.toLowerCase() ?? 'livetopicvoting',
  userInterfaceStyle: 'automatic',
  icon: image('icon'),
  ios: {
    bundleIdentifier: appId,
    buildNumber: setting('APP_BUILD') ?? '1',
    appleTeamId: setting('APPLE_TEAM_ID')?.toUpperCase(),
    supportsTablet: true,
    associatedDomains: domain ? [`applinks:${domain}`, `webcredentials:${domain}`] : undefined,
  },
  android: {
    package: appId,
    versionCode: Number(setting('APP_BUILD') ?? 1),
    adaptiveIcon: {
      foregroundImage: image('adaptive-icon'),
      monochromeImage: image('adaptive-icon'),
      backgroundColor: chrome.light,
    },
    // The token and the cache stay on the phone. This does not stop a transfer to a new phone,
    // but expo-secure-store's backup rules leave both out of that.
    allowBackup: false,
    // Expo's template and libraries ask for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    intentFilters: domain
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: domain, pathPrefix: '/t/' }],
          },
        ]
      : undefined,
  },
  web: { output: 'single', bundler: 'metro', favicon: image('favicon') },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'es', 'ja'] }],
    ['expo-notifications', { icon: image('notification-icon'), color: chrome.light }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: image('splash-icon'),
        imageWidth: 160,
        backgroundColor: chrome.light,
        dark: { backgroundColor: chrome.dark },
      },
    ],
    // It uploads source maps during a release build, which fails without a Sentry account.
    ...(setting('EXPO_PUBLIC_SENTRY_DSN') ? ['@sentry/react-native/expo'] : []),
  ],
};

// Notifications are local. expo-notifications asks for remote push regardless, so take it back.
export default withEntitlementsPlist(config, (project) => {
  delete project.modResults['aps-environment'];
  return project;
});
