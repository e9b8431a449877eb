import { serverTimeHeader } from '@live-topic-voting/contract';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { serverUrl } from './server-url';

/** Online means that our own server answers. Returns the call that stops watching. */
export function watchConnectivity(): () => void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverUrl()}/health`,
    reachabilityMethod: 'GET',
    // A captive portal answers too, but without our header.
    reachabilityTest: (response) => Promise.resolve(response.headers.has(serverTimeHeader)),
    reachabilityShortTimeout: 3_000,
    reachabilityLongTimeout: 60_000,
  });
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable !== null) onlineManager.setOnline(isInternetReachable);
  });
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
