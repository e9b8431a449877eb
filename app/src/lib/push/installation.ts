import { z } from 'zod';
import { persistedStore } from '~/lib/persisted-store';

export const useInstallation = persistedStore(
  'push-installation',
  z.object({
    /** Whether the system's prompt for permission has been shown. */
    asked: z.boolean(),
    token: z.string().nullable(),
    /** The member whose settings hold this device's token. */
    tokenSavedFor: z.string().nullable(),
  }),
  { asked: false, token: null, tokenSavedFor: null },
);
