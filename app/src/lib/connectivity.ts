import { serverTimeHeader } from '@live-topic-voting/contract';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { onForeground } from './app-state';
import { stopAll, type Stop } from './listeners';
import { serverUrl } from './server-url';

/** A captive portal answers too, but without our header. */
function judgeProbe(response: Response): Promise<boolean> {
  const isOurs = response.headers.has(serverTimeHeader);
  onlineManager.setOnline(isOurs);
  return Promise.resolve(isOurs);
}

/** Online means that our own server answers. */
export function watchConnectivity(): Stop {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverUrl()}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: judgeProbe,
    reachabilityShortTimeout: 3_000,
    reachabilityLongTimeout: 60_000,
  });
  return stopAll([
    // Only the probe can say "online". Android reports the internet as reachable by its own test,
    // whatever the setting above, and that says nothing of our server.
    NetInfo.addEventListener(({ isInternetReachable }) => {
      if (isInternetReachable === false) onlineManager.setOnline(false);
    }),
    // A suspended app misses changes of network.
    onForeground(recheckConnectivity),
  ]);
}

export function onReconnect(listener: () => void): Stop {
  return onlineManager.subscribe((online) => online && listener());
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
