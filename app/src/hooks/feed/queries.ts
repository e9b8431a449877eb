import type { Page, RequestOf, Topic } from '@live-topic-voting/contract';
import type { QueryKey } from '@tanstack/react-query';
import { defineList, fromRoute, inItems, type Source } from '~/hooks/cache/define';
import { hasCode } from '~/lib/http/api-error';
import { itemsOf, type Pages } from '~/lib/http/paging';

/** A view, with any search and filters. */
export type FeedInput = RequestOf<'GET /topics'>;

const prefix = ['feed'];
const route = fromRoute('GET /topics');

export const isNarrowed = ({ q, category, unvoted }: FeedInput): boolean =>
  !!(q || category || unvoted);

function keyOf(input: FeedInput): QueryKey {
  const { view, q, category, unvoted } = input;
  return isNarrowed(input) ? [view, { q, category, unvoted }] : [view];
}

/** A ranking's cursor lasts an hour. After that the list goes on with what it has not shown yet. */
const source: Source<FeedInput, Page<Topic>> = {
  schema: route.schema,
  async load(input, call) {
    if (!input.cursor) return route.load(input, call);
    const page = await route.load(input, call).catch((error: unknown) => {
      if (!hasCode(error, 'invalid_cursor')) throw error;
      return route.load({ ...input, cursor: undefined }, call);
    });
    const held = call.session.queryClient.getQueryData<Pages<Topic>>([...prefix, ...keyOf(input)]);
    const shown = new Set(itemsOf(held).map(({ id }) => id));
    return { ...page, items: page.items.filter(({ id }) => !shown.has(id)) };
  },
};

export const feedList = defineList({
  prefix,
  source,
  keyOf,
  topics: inItems,
  dropsHidden: true,
  stored: { maxPages: 2, when: (rest) => rest.length === 1 },
});
