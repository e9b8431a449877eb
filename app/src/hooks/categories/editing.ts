import type { Category, RequestOf } from '@live-topic-voting/contract';
import { categoriesChanged } from '~/hooks/community';
import { useWrite, type FormOptions, type Write } from '~/hooks/write';
import { checkedCall } from '~/hooks/write/checked-call';

export type CategoryChange = RequestOf<'PUT /moderation/categories/:categoryId'>;

export function useAddCategory(form: FormOptions<string, Category>): Write<string, Category> {
  return useWrite({
    ...form,
    async send(name: string, session) {
      const added = await checkedCall('POST /moderation/categories', { name });
      categoriesChanged(session, (all) => [...all.filter(({ id }) => id !== added.id), added]);
      return added;
    },
  });
}

export function useChangeCategory(
  form: FormOptions<CategoryChange, void> = {},
): Write<CategoryChange, void> {
  return useWrite({
    ...form,
    async send(change: CategoryChange, session) {
      const { items } = await checkedCall('PUT /moderation/categories/:categoryId', change);
      categoriesChanged(session, () => items);
    },
  });
}
