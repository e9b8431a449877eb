import Constants from 'expo-constants';
import { Platform } from 'react-native';

function defaultUrl(): string {
  if (!__DEV__) return Platform.OS === 'web' ? window.location.origin : '';
  // While developing, the server is taken to run beside the bundler.
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:3000`;
}

/** The server's address, without a trailing slash. */
export function serverUrl(): string {
  const url = (process.env.EXPO_PUBLIC_SERVER_URL as string | undefined) || defaultUrl();
  if (Platform.OS !== 'web' && !__DEV__ && !url.startsWith('https://')) {
    throw new Error('A release build needs an https address in EXPO_PUBLIC_SERVER_URL');
  }
  return url.replace(/\/+$/, '');
}
