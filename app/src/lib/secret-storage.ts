import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

/** The keychain on iOS, and storage under a keystore key on Android. */
export const secretStorage: StateStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
