// For a list that comes in one reply, such as a member's mutes or blocks.
import type { Page } from '@live-topic-voting/contract';
import { QueryObserver } from '@tanstack/react-query';
import type { Session } from '~/hooks/session';
import type { Stop } from '~/lib/listeners';
import type { defineQuery } from './define';

type WholeList<Item> = ReturnType<typeof defineQuery<Record<string, never>, Page<Item>>>;

/** Applies a write that the server has confirmed, and reloads. Returns the items as they now stand. */
export function changeWholeList<Item>(
  session: Session,
  list: WholeList<Item>,
  change: (items: Item[]) => Item[],
): Item[] {
  const key = list.key({});
  const items = change(session.queryClient.getQueryData(key)?.items ?? []);
  session.queryClient.setQueryData(key, { items, nextCursor: null });
  void list.reload(session);
  return items;
}

/** Loads it now, in the foreground and on reconnecting, so that the rows which read it never do. */
export function keepLoaded<Item>({ queryClient }: Session, list: WholeList<Item>): Stop {
  const options = { ...list.options({}), staleTime: 0 };
  return new QueryObserver(queryClient, options).subscribe(() => undefined);
}
