import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';

/** A browser has no keychain. The content security policy keeps other scripts from this storage. */
export const secretStorage: StateStorage = AsyncStorage;
