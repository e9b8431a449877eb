import type { Page } from '@live-topic-voting/contract';
import type { InfiniteData } from '@tanstack/react-query';

/** The loaded pages of any list of the API. */
export type Pages<Item> = InfiniteData<Page<Item>, unknown>;

export function itemsOf<Item>(list: Pages<Item> | undefined): Item[] {
  return list?.pages.flatMap(({ items }) => items) ?? [];
}

/** A copy of the list with each page's items changed, and its cursors as they were. */
export function mapPages<Item>(
  list: Pages<Item>,
  change: (items: Item[], pageIndex: number) => Item[],
): Pages<Item> {
  const pages = list.pages.map((page, index) => ({ ...page, items: change(page.items, index) }));
  return { ...list, pages };
}
