import type { Page, Topic } from '@live-topic-voting/contract';
import { inItems } from '~/hooks/cache/define';
import type { Session } from '~/hooks/session';
import { api } from '~/lib/http/api';
import { feedList, type FeedInput } from './queries';

/** The view's first page as it is now. Its numbers reach the cards that are shown, and its order does not. */
export async function loadTop(
  { topics }: Session,
  input: FeedInput,
  signal?: AbortSignal,
): Promise<Page<Topic>> {
  return topics.absorb(await api('GET /topics', input, { signal }), inItems);
}

export async function startAgainFrom(
  { queryClient }: Session,
  input: FeedInput,
  top: Page<Topic>,
): Promise<void> {
  const queryKey = feedList.key(input);
  // A page that is on its way would bring the old list back.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, { pages: [top], pageParams: [undefined] });
}

/** A topic that follows all those shown has only moved up from a page that is not loaded yet. */
export function hasNewTopics(top: Topic[], shown: Topic[], shownInFull: boolean): boolean {
  const shownIds = new Set(shown.map(({ id }) => id));
  const known = top.map(({ id }) => shownIds.has(id));
  const firstNew = known.indexOf(false);
  if (firstNew === -1) return false;
  return shownInFull || firstNew === 0 || known.includes(true, firstNew);
}
