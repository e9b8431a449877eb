import { searchableText } from '@live-topic-voting/contract';
import { sql } from 'drizzle-orm';
import { inBatches } from '../batches';
import type { Tx } from '../database';

type StoredTopic = {
  id: string;
  title: string;
  description: string | null;
  options: { label: string }[];
};

/** Folds the text anew, because a search is folded by today's rule. */
export async function foldSearchText(tx: Tx): Promise<void> {
  const stored = sql`
    select id, title, description, options from topics
    where not is_pulse and deleted_at is null order by created_at`;
  for await (const rows of inBatches<StoredTopic>(tx, stored)) {
    const texts = rows.map(({ id, title, description, options }) => {
      const labels = options.map(({ label }) => label);
      return { id, folded: searchableText(title, description, labels) };
    });
    await tx.execute(sql`
      insert into topic_search (topic_id, created_at, category_id, format, folded)
      select id, created_at, category_id, format, folded
      from json_to_recordset(${JSON.stringify(texts)}) as text(id uuid, folded text)
      join topics using (id)`);
  }
}
