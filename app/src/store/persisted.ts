import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

const useUnread = create(() => ({ stores: 0 }));

function countUnread(change: number): void {
  useUnread.setState(({ stores }) => ({ stores: stores + change }));
}

/** A store of plain data that outlives a restart. A stored value that fails `schema` is ignored. */
export function persistedStore<State extends object>(
  name: string,
  schema: z.ZodType<State>,
  initial: State,
  storage: StateStorage = AsyncStorage,
): UseBoundStore<StoreApi<State>> {
  return create<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => storage),
      merge: (stored, current) =>
        schema.safeParse({ ...current, ...(stored as object | undefined) }).data ?? current,
      onRehydrateStorage: () => {
        countUnread(1);
        return () => countUnread(-1);
      },
    }),
  );
}

/** Whether every persisted store has been read from the device. */
export function useStoresReady(): boolean {
  return useUnread(({ stores }) => stores === 0);
}
