import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { timeoutManager } from '@tanstack/react-query';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { setClockOffset } from '~/lib/clock';
import { deviceStores, memberStores } from '~/store/all-stores';

// A timer to collect an unused query must not keep Jest from ending.
const unheld = (timer) => (timer.unref?.(), timer);
timeoutManager.setTimeoutProvider({
  setTimeout: (run, ms) => unheld(setTimeout(run, ms)),
  setInterval: (run, ms) => unheld(setInterval(run, ms)),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

const stores = [...deviceStores, ...memberStores];

function emptyStores(): void {
  for (const store of stores) store.setState(store.getInitialState(), true);
  setClockOffset(0);
}

/** As a phone that the app was never on. */
export async function resetDevice(): Promise<void> {
  emptyStores();
  await AsyncStorage.clear();
}

/** As when the app is ended: its storage stays, and its memory goes. */
export async function emptyMemory(): Promise<void> {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const names = stores.flatMap(({ onDevice }) => onDevice?.name ?? []);
  const secrets = await Promise.all(names.map(async (name) => [name, await getItemAsync(name)]));
  await resetDevice();
  await AsyncStorage.multiSet(stored);
  for (const [name, value] of secrets) if (value) await setItemAsync(name, value);
}

/** As when the phone probes the server, and gets this reply. */
export async function probeFinds({ headers }): Promise<void> {
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;
  await reachabilityTest({ headers: new Headers(headers) });
}
