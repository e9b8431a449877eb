import type { Topic } from '@live-topic-voting/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { returnsTo, type TopicList } from '~/hooks/next-question';
import { perSession, type Session } from '~/hooks/session';
import { itemsOf, type Pages } from '~/lib/http/paging';
import { stopAll, type Stop } from '~/lib/listeners';
import { feedList, type FeedInput } from './queries';
import { catchUpInPlace, hasNewTopics, loadPage, startAgainFrom } from './refresh';

const checkEveryMs = 30_000;
/** Live, Trend and Popular may take five seconds to count a ballot. */
const rankingLagMs = 5_500;
const rankedViews: FeedInput['view'][] = ['live', 'trend', 'popular'];

export const lastVote = perSession(() => ({ at: -Infinity }));

interface Watch {
  input: FeedInput;
  list: TopicList;
  isScrolled: () => boolean;
  onChecked: (hasNewer: boolean) => void;
}

/**
 * Keeps a list that is on screen up to date. Someone who has just arrived at its top gets the fresh
 * order. Anyone who is reading it, or is back from one of its topics, only hears that there is more.
 */
export function watchTop(session: Session, { input, list, isScrolled, onChecked }: Watch): Stop {
  const { queryClient } = session;
  const watching = new AbortController();
  const held = (): Pages<Topic> | undefined => queryClient.getQueryData(feedList.key(input));

  async function check(arriving: boolean): Promise<void> {
    if (!held()) return queryClient.prefetchInfiniteQuery(list);
    const top = await loadPage(session, input, watching.signal);
    const shown = itemsOf(held());
    if (shown.length === 0 || (arriving && !isScrolled())) {
      await startAgainFrom(session, input, top);
      return onChecked(false);
    }
    onChecked(hasNewTopics(top.items, shown, held()?.pages.at(-1)?.nextCursor === null));
    await catchUpInPlace(session, input);
  }

  function checkIfAble(arriving: boolean): void {
    // A check that fails leaves the list as it is, and the next one tries again.
    if (onlineManager.isOnline() && focusManager.isFocused())
      check(arriving).catch(() => undefined);
  }

  const arriving = !returnsTo(session, list);
  checkIfAble(arriving);
  const untilRanked = lastVote(session).at + rankingLagMs - performance.now();
  const awaitsRanking = untilRanked > 0 && rankedViews.includes(input.view);
  const afterVote = awaitsRanking ? setTimeout(checkIfAble, untilRanked, arriving) : undefined;
  const regularly = setInterval(checkIfAble, checkEveryMs, false);
  return stopAll([
    onlineManager.subscribe(() => checkIfAble(true)),
    focusManager.subscribe(() => checkIfAble(true)),
    session.events.on('postsRestored', () => checkIfAble(true)),
    () => clearTimeout(afterVote),
    () => clearInterval(regularly),
    () => watching.abort(),
  ]);
}
