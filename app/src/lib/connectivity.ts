import { serverTimeHeader } from '@live-topic-voting/contract';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { serverUrl } from './server-url';

/** A captive portal answers too, but without our header. */
function judgeProbe(response: Response): Promise<boolean> {
  const isOurs = response.headers.has(serverTimeHeader);
  onlineManager.setOnline(isOurs);
  return Promise.resolve(isOurs);
}

/** Online means that our own server answers. Returns the call that stops watching. */
export function watchConnectivity(): () => void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverUrl()}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: judgeProbe,
    reachabilityShortTimeout: 3_000,
    reachabilityLongTimeout: 60_000,
  });
  const stops = [
    // Only the probe can say "online". Android reports the internet as reachable by its own test,
    // whatever the setting above, and that says nothing of our server.
    NetInfo.addEventListener(({ isInternetReachable }) => {
      if (isInternetReachable === false) onlineManager.setOnline(false);
    }),
    // A suspended app misses changes of network.
    focusManager.subscribe((focused) => {
      if (focused) recheckConnectivity();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Probes the server now. One failed call is only a hint, so the probe decides. */
export function recheckConnectivity(): void {
  void NetInfo.refresh();
}

export function useOnline(): boolean {
  return useSyncExternalStore(
    (onChange) => onlineManager.subscribe(onChange),
    () => onlineManager.isOnline(),
  );
}
