import { notificationSchema } from '@live-topic-voting/contract';
import { z } from 'zod';
import { persistedStore } from '~/lib/persisted-store';

const ledgerEntrySchema = notificationSchema.pick({ id: true, kind: true }).extend({
  /** When it was or will be shown, in epoch ms on the server's clock. */
  at: z.number(),
  /** Once true it stays so, even if the clock is then corrected backwards. */
  shown: z.boolean(),
  /** Whose it is. Release 1.0.0 did not say, so its entries count for every account. */
  memberId: z.string().optional(),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

/** The notifications that this device has shown or has waiting, without their text. */
export const useLedger = persistedStore(
  'notification-ledger',
  z.object({ entries: z.array(ledgerEntrySchema) }),
  { entries: [] },
);
