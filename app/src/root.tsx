import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { startApp, useCurrentSession } from '~/hooks/app/start-app';
import type { Session } from '~/hooks/session';
import { i18n } from '~/lib/i18n';
import { SecondTapGuard } from '~/lib/second-tap';
import { ThemeProvider } from '~/lib/theme';
import { useSettings } from '~/store/settings';
import { ActionSheetHost } from '~/views/components/action-sheet/host';
import { ConfirmHost } from '~/views/components/confirm';
import { CrashBoundary } from '~/views/components/crash-boundary';
import { ToastHost } from '~/views/components/toast-host';
import { Router } from '~/views/router';

function Themed({ children }: { children: ReactNode }): ReactNode {
  const look = useSettings(
    useShallow(({ theme, largeText, reduceMotion }) => ({ theme, largeText, reduceMotion })),
  );
  // Alerts, pickers and share sheets are the system's, and must be told the chosen theme.
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(look.theme === 'system' ? 'unspecified' : look.theme);
  }, [look.theme]);
  return <ThemeProvider settings={look}>{children}</ThemeProvider>;
}

function Screens({ session: { queryClient } }: { session: Session }): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <QueryClientProvider client={queryClient}>
      <ActionSheetHost>
        {/* The cause of a crash may be something cached, which would only crash the app again. */}
        <CrashBoundary onRecover={() => queryClient.clear()}>
          {(recovered) => <Router atHome={recovered} />}
        </CrashBoundary>
      </ActionSheetHost>
      <ConfirmHost />
    </QueryClientProvider>
  );
}

export function Root(): ReactNode {
  const { session, generation } = useCurrentSession();
  useEffect(startApp, []);
  if (!session) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <Themed>
            <SecondTapGuard>
              <StatusBar style="light" />
              {/* Keyed, so that no screen keeps what one member typed or saw for the next. */}
              <Screens key={generation} session={session} />
              <ToastHost />
            </SecondTapGuard>
          </Themed>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
