import type { ListedTopic, Page, Topic } from '@live-topic-voting/contract';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import type { ListOptions } from '~/hooks/cache/define';
import { isUnwanted } from '~/hooks/collapsing';
import { perSession, useSession, type Session } from '~/hooks/session';
import { isClosed } from '~/hooks/topics/deadline';
import { serverNow } from '~/lib/clock';
import { useOnline } from '~/lib/connectivity';
import { itemsOf } from '~/lib/http/paging';

export type TopicList = ListOptions<Page<ListedTopic>>;

/** Provided around a list of cards, so that a topic opened from it can offer the list's next question. */
export const TopicListContext = createContext<TopicList | undefined>(undefined);

const lastOpened = perSession((): { topicId?: string; list?: TopicList } => ({}));

/** Call it just before opening a topic. */
export function useOpeningFrom(list: TopicList | undefined): (topicId: string) => void {
  const session = useSession();
  return (topicId) => void Object.assign(lastOpened(session), { topicId, list });
}

export function useOpeningFromList(): (topicId: string) => void {
  return useOpeningFrom(use(TopicListContext));
}

/** For a list that comes into focus: whether it was left by one of its own cards. True only once. */
export function returnsTo(session: Session, list: TopicList): boolean {
  const opened = lastOpened(session);
  const returns = opened.list === list;
  opened.list = undefined;
  return returns;
}

/** The list that this topic was opened from, unless it came by a link. */
export function useListOf(topicId: string): TopicList | undefined {
  const session = useSession();
  const [list] = useState(() => {
    const opened = lastOpened(session);
    return opened.topicId === topicId ? opened.list : undefined;
  });
  return list;
}

const awaitsMyVote = (topic: ListedTopic): topic is Topic =>
  topic.status === 'open' && !topic.myOptionIds && !isClosed(topic, serverNow());

/** A list that has dropped the topic, as "Not voted yet" in Saved does, is read from its start. */
function questionAfter(
  session: Session,
  topics: ListedTopic[],
  topicId: string,
): Topic | undefined {
  const place = topics.findIndex(({ id }) => id === topicId);
  return topics
    .slice(place + 1)
    .filter(awaitsMyVote)
    .find((topic) => !isUnwanted(session, topic));
}

/** The open topics of a long list end well before the list does. */
const pagesSearched = 5;

interface NextQuestion {
  next: Pick<Topic, 'id' | 'title' | 'status'> | undefined;
  searching: boolean;
}

/** The list's next open topic that I have not answered. It loads further pages to find one. */
export function useNextQuestion(list: TopicList, topicId: string): NextQuestion {
  const session = useSession();
  const focused = useIsFocused();
  const online = useOnline();
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = useInfiniteQuery({
    ...list,
    enabled: false,
    select(pages) {
      const next = questionAfter(session, itemsOf(pages), topicId);
      return {
        pageCount: pages.pages.length,
        next: next && { id: next.id, title: next.title, status: next.status },
      };
    },
  });
  const { pageCount = 0, next } = data ?? {};
  const [lastPage] = useState(pageCount + pagesSearched);
  const searching = !next && hasNextPage && online && !isFetchNextPageError && pageCount < lastPage;

  useEffect(() => {
    if (searching && focused && !isFetching) void fetchNextPage();
  }, [searching, focused, isFetching, pageCount, fetchNextPage]);
  return { next, searching };
}
