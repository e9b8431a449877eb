import { sql } from 'drizzle-orm';
import { claimsOf } from '../../identity';
import { inBatches } from '../batches';
import type { Tx } from '../database';

type Account = { id: string; email: string; handle: string };

export async function claimIdentities(tx: Tx): Promise<void> {
  for await (const accounts of inBatches<Account>(tx, sql`select id, email, handle from users`)) {
    const claims = accounts.flatMap((account) =>
      claimsOf(account).map((claim) => ({ claim, user_id: account.id })),
    );
    await tx.execute(sql`
      insert into identity_claims
      select * from jsonb_populate_recordset(null::identity_claims, ${JSON.stringify(claims)})`);
  }
}
