import { z } from 'zod';
import { persistedStore } from '~/lib/persisted-store';

/** How far the server's clock was last ahead of the device's, for a launch without a connection. */
export const useClockOffset = persistedStore('clock-offset', z.object({ ms: z.number() }), {
  ms: 0,
});
