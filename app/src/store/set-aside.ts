import { z } from 'zod';
import { persistedStore } from '~/lib/persisted-store';

/** The drafts of a member whose sign-in ended, out of sight while a guest uses the device. */
export const useSetAside = persistedStore(
  'set-aside',
  z.object({
    ownerId: z.string().nullable(),
    /** In epoch ms. */
    since: z.number(),
    /** By store name, each with the version that it had. */
    stores: z.record(z.string(), z.object({ state: z.unknown(), version: z.number() })),
  }),
  { ownerId: null, since: 0, stores: {} },
);
