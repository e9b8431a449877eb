// Pinned to 1.5.1, which has no types, because 1.6.0 crashes Node 20 as it loads.
declare module 'fs-native-extensions' {
  export function tryLock(descriptor: number, options?: { shared: boolean }): boolean;
  export function waitForLock(descriptor: number, options?: { shared: boolean }): Promise<void>;
}
