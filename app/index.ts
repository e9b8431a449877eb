import '~/lib/runtime';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { startCrashReports } from '~/lib/crash-reports';
import { Root } from '~/root';

startCrashReports();
// Root hides it once the stored settings and cache are read.
void SplashScreen.preventAutoHideAsync();
registerRootComponent(Root);
