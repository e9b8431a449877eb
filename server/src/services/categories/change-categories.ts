import {
  foldOption,
  limits,
  refusals,
  type Category,
  type InputOf,
} from '@live-topic-voting/contract';
import { randomBytes } from 'node:crypto';
import type { Context } from '~/lib/context';
import { categories } from '~/lib/db/schema';
import { found, Refusal } from '~/lib/refusal';
import { announceCommunity, withCommunityLock } from '../community/settings';
import { readCategories } from './list-categories';

const retiredLast = (one: Category, other: Category): number =>
  Number(!!one.retired) - Number(!!other.retired);

/** Writes the whole list, which also gives the starter categories their rows the first time. */
async function changeList(
  context: Context,
  change: (all: Category[]) => Category[],
): Promise<Category[]> {
  const list = await withCommunityLock(context, async (tx) => {
    const changed = change(await readCategories(tx)).sort(retiredLast);
    if (changed.length > limits.categories) throw new Refusal('too_many_categories');
    if (changed.every(({ retired }) => retired)) throw new Refusal('last_category');
    if (new Set(changed.map(({ name }) => foldOption(name))).size < changed.length)
      throw new Refusal('category_taken', { fields: { name: refusals.category_taken.message } });
    await tx.delete(categories);
    await tx
      .insert(categories)
      .values(changed.map((one, position) => ({ ...one, position, retired: !!one.retired })));
    return changed;
  });
  announceCommunity(context);
  return list;
}

export async function addCategory(context: Context, name: string): Promise<Category> {
  // Short, so that Home's filter has room for the ids of every category.
  const added = { id: randomBytes(4).toString('hex'), name };
  await changeList(context, (all) => [...all, added]);
  return added;
}

export function changeCategory(
  context: Context,
  { categoryId, ...asked }: InputOf<'PUT /moderation/categories/:categoryId'>,
): Promise<Category[]> {
  return changeList(context, (all) => {
    const before = found(all.find(({ id }) => id === categoryId));
    const { name = before.name, retired = before.retired, position = all.indexOf(before) } = asked;
    const list = all.filter((category) => category !== before);
    list.splice(position, 0, { id: categoryId, name, ...(retired && { retired }) });
    return list;
  });
}
