import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useNotifications } from '~/hooks/notifications';
import { runAccountSync } from '~/lib/account/sync';
import { watchConnectivity } from '~/lib/connectivity';
import { i18n } from '~/lib/i18n';
import { runLive } from '~/lib/live';
import { ThemeProvider } from '~/lib/theme';
import { useOnboarding } from '~/store/onboarding';
import { useStoresReady } from '~/store/persisted';
import { useSettings } from '~/store/settings';
import { ConfirmHost } from '~/views/components/confirm';
import { CrashBoundary } from '~/views/components/crash-boundary';
import { StoredCacheProvider } from '~/views/components/stored-cache-provider';
import { ToastHost } from '~/views/components/toast-host';
import { Router } from '~/views/router';

/** Waits for Onboarding, since a refused token opens Sign-in and a notification opens a topic. */
function MemberServices(): ReactNode {
  useEffect(() => runAccountSync(), []);
  useNotifications();
  return null;
}

/** Alerts, pickers and share sheets are the system's, and must be told the chosen theme. */
function useThemedSystemUi(): void {
  const theme = useSettings((settings) => settings.theme);
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);
}

function App(): ReactNode {
  const onboarded = useOnboarding(({ done }) => done);
  useThemedSystemUi();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <>
      <StatusBar style="light" />
      <ActionSheetProvider>
        <CrashBoundary>{(recovered) => <Router atHome={recovered} />}</CrashBoundary>
      </ActionSheetProvider>
      {onboarded && <MemberServices />}
      <ConfirmHost />
      <ToastHost />
    </>
  );
}

export function Root(): ReactNode {
  const ready = useStoresReady();
  useEffect(() => watchConnectivity(), []);
  useEffect(() => runLive(), []);
  if (!ready) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <StoredCacheProvider>
            <ThemeProvider>
              <App />
            </ThemeProvider>
          </StoredCacheProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
