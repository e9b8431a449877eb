import { fieldMessages, starterCategories, type Category } from '@live-topic-voting/contract';
import { batched } from '~/lib/batched';
import type { Context } from '~/lib/context';
import type { Db, Tx } from '~/lib/db/database';
import { categories } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';

/** In their order, with the retired ones last. */
export async function readCategories(db: Db | Tx): Promise<Category[]> {
  const rows = await db.select().from(categories).orderBy(categories.position);
  if (rows.length === 0) return starterCategories;
  return rows.map(({ id, name, retired }) => ({ id, name, ...(retired && { retired }) }));
}

/** Every launch of the app asks, so a crowd shares one query. */
const loadCategories = batched<true, Category[]>(
  ({ db }) =>
    async () =>
      new Map([[true, await readCategories(db)]]),
);

/** Those that a new question can have, unless the retired ones are asked for too. */
export async function listCategories(
  context: Context,
  { retired = false } = {},
): Promise<Category[]> {
  const all = (await loadCategories(context, true)) ?? [];
  return all.filter((category) => retired || !category.retired);
}

const noSuchCategory = (field: string): Refusal =>
  new Refusal('invalid', { fields: { [field]: fieldMessages.category } });

export async function requireOffered(db: Db | Tx, categoryId: string): Promise<void> {
  if (!(await readCategories(db)).some(({ id, retired }) => id === categoryId && !retired))
    throw noSuchCategory('categoryId');
}

/** For a mute or an interest. A retired category will do, since it still has topics. */
export async function requireKnown(db: Db | Tx, field: string, ids: string[]): Promise<void> {
  const known = new Set((await readCategories(db)).map(({ id }) => id));
  if (!ids.every((id) => known.has(id))) throw noSuchCategory(field);
}
