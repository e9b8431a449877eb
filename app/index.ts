import '~/lib/runtime';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { startCrashReports } from '~/lib/crash-reports';
import { Root } from '~/root';

startCrashReports();
// Root hides it once the stored theme and language are known.
void SplashScreen.preventAutoHideAsync();
registerRootComponent(Root);
