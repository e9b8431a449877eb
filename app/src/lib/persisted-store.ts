import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

type Stored = Record<string, unknown>;

export interface OnDevice {
  name: string;
  version: number;
  /** Replaces the state with what the device holds. */
  read: () => Promise<void>;
  /** Takes a state that was kept elsewhere, at the version that it had then. */
  restore: (state: unknown, version: number) => void;
}

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & { onDevice: OnDevice };

interface Options {
  /** The nth turns version n into version n + 1, so their count is the version that is written. */
  migrations?: ((stored: Stored) => Stored)[];
  storage?: StateStorage;
}

/** A stored field that fails the schema keeps its present value, and costs no other field. */
function withStoredFields<State extends object>(
  schema: z.ZodType<State>,
  present: State,
  stored: unknown,
): State {
  const merged = { ...present, ...(stored as Stored | undefined) };
  const { data, error } = schema.safeParse(merged);
  if (!error) return data;
  const faulty = error.issues.map(({ path }) => path[0]);
  const sound = Object.entries(merged).filter(([field]) => !faulty.includes(field));
  return schema.safeParse({ ...present, ...Object.fromEntries(sound) }).data ?? present;
}

/** A store of plain data that outlives a restart. It holds `initial` until it is read. */
export function persistedStore<State extends object>(
  name: string,
  schema: z.ZodType<State>,
  initial: State,
  { migrations = [], storage = AsyncStorage }: Options = {},
): PersistedStore<State> {
  const version = migrations.length;
  const migrate = (stored: unknown, from: number): unknown =>
    migrations.slice(from).reduce((state, next) => next(state), stored as Stored);
  const store = create<State>()(
    persist<State, [], [], unknown>(() => initial, {
      name,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      version,
      migrate,
      merge: (stored) => withStoredFields(schema, initial, stored),
    }),
  );
  const onDevice: OnDevice = {
    name,
    version,
    read: async () => store.persist.rehydrate(),
    restore: (state, from) =>
      void store.setState(withStoredFields(schema, store.getState(), migrate(state, from))),
  };
  return Object.assign(store, { onDevice });
}
