import type { Page, Topic } from '@live-topic-voting/contract';
import { inItems } from '~/hooks/cache/define';
import { loadMuteFilter } from '~/hooks/mutes';
import type { Session } from '~/hooks/session';
import { api } from '~/lib/http/api';
import { mapPages, type Pages } from '~/lib/http/paging';
import { isSignedIn } from '~/store/credentials';
import { feedList, type FeedInput } from './queries';

/** A page as it is now. Its numbers reach the cards that are shown, and its order does not. */
export async function loadPage(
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

/** The cards go at once, even if the connection then drops. Only a fresh list brings any back. */
export function dropCards({ queryClient }: Session, drops: (topic: Topic) => boolean): void {
  queryClient.setQueriesData<Pages<Topic>>(
    { queryKey: feedList.prefix },
    (feed) => feed && mapPages(feed, (topics) => topics.filter((topic) => !drops(topic))),
  );
}

/** After a sign-in, brings the member's votes, saves and mutes to the cards of a list that keeps its order. */
export async function catchUpInPlace(session: Session, input: FeedInput): Promise<void> {
  const { queryClient } = session;
  const { data, isInvalidated } = queryClient.getQueryState(feedList.key(input)) ?? {};
  if (!data || !isInvalidated) return;
  // Marks the list as valid again.
  queryClient.setQueryData(feedList.key(input), data);
  if (isSignedIn()) dropCards(session, (await loadMuteFilter(session)).hidesTopic);
  for (const { nextCursor } of data.pages.slice(0, -1))
    await loadPage(session, { ...input, cursor: nextCursor ?? undefined });
}

/** A topic that follows all those shown has only moved up from a page that is not loaded yet. */
export function hasNewTopics(top: Topic[], shown: Topic[], shownInFull: boolean): boolean {
  const shownIds = new Set(shown.map(({ id }) => id));
  const known = top.map(({ id }) => shownIds.has(id));
  const firstNew = known.indexOf(false);
  if (firstNew === -1) return false;
  return shownInFull || firstNew === 0 || known.includes(true, firstNew);
}
