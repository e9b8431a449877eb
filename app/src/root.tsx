import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { runAccountSync } from '~/lib/account/sync';
import { watchConnectivity } from '~/lib/connectivity';
import { i18n } from '~/lib/i18n';
import { runLive } from '~/lib/live';
import { queryClient } from '~/lib/query-client';
import { ThemeProvider } from '~/lib/theme';
import { useOnboarding } from '~/store/onboarding';
import { useStoresReady } from '~/store/persisted';
import { ConfirmHost } from '~/views/components/confirm';
import { CrashBoundary } from '~/views/components/crash-boundary';
import { ToastHost } from '~/views/components/toast-host';
import { Router } from '~/views/router';

function BackgroundWork(): ReactNode {
  useEffect(() => runAccountSync(), []);
  return null;
}

export function Root(): ReactNode {
  const ready = useStoresReady();
  const onboarded = useOnboarding(({ done }) => done);
  useEffect(() => watchConnectivity(), []);
  useEffect(() => runLive(), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <StatusBar style="light" />
              <CrashBoundary>
                {(recovered) => (
                  <ActionSheetProvider>
                    <>
                      <Router atHome={recovered} />
                      {onboarded && <BackgroundWork />}
                    </>
                  </ActionSheetProvider>
                )}
              </CrashBoundary>
              <ConfirmHost />
              <ToastHost />
            </ThemeProvider>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
