import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { watchConnectivity } from '~/lib/connectivity';
import { i18n } from '~/lib/i18n';
import { runLive } from '~/lib/live';
import { queryClient } from '~/lib/query-client';
import { ThemeProvider } from '~/lib/theme';
import { useStoresReady } from '~/store/persisted';
import { ConfirmHost } from '~/views/components/confirm';
import { ToastHost } from '~/views/components/toast-host';
import { Router } from '~/views/router';

export function Root(): ReactNode {
  const ready = useStoresReady();
  useEffect(() => watchConnectivity(), []);
  useEffect(() => runLive(), []);
  if (!ready) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <StatusBar style="light" />
              <ActionSheetProvider>
                <Router />
              </ActionSheetProvider>
              <ConfirmHost />
              <ToastHost />
            </ThemeProvider>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
