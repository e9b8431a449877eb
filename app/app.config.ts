import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Live Topic Voting',
  slug: 'live-topic-voting',
  version: '1.0.0',
  scheme: 'livetopicvoting',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.livetopicvoting', supportsTablet: true },
  android: { package: 'app.livetopicvoting' },
  web: { output: 'single', bundler: 'metro' },
  experiments: { baseUrl: '/app' },
  plugins: ['expo-font', 'expo-localization', 'expo-secure-store'],
};

export default config;
