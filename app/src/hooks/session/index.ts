import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { CachedKind } from '~/hooks/cache/cached-kind';
import type { Events } from '~/hooks/events';
import type { TopicCache } from '~/hooks/topics/cache';
import type { Emitter, Stop } from '~/lib/listeners';

/**
 * All that the app holds in memory for one account. It begins with a guest or at launch, and ends
 * when its member leaves, so a late reply can only land in the cache of the account that asked.
 */
export interface Session {
  queryClient: QueryClient;
  events: Emitter<Events>;
  topics: TopicCache;
  ended: boolean;
}

/** What a folder of `hooks` adds to each session. */
export interface Subject {
  /** Its queries that hold topics, or that are stored on the device. */
  cached?: CachedKind[];
  /** Runs for the whole session. */
  effects?: (session: Session) => Stop[];
  /** Runs while a member is signed in. */
  memberEffects?: (session: Session) => Stop[];
}

export const sessionsByClient = new WeakMap<QueryClient, Session>();

export function sessionOf(queryClient: QueryClient): Session {
  const session = sessionsByClient.get(queryClient);
  if (!session) throw new Error('This query client belongs to no session');
  return session;
}

export function useSession(): Session {
  return sessionOf(useQueryClient());
}

/** State that belongs to one session, made on first use. */
export function perSession<State>(create: () => State): (session: Session) => State {
  const states = new WeakMap<Session, State>();
  return (session) => {
    const state = states.get(session) ?? create();
    states.set(session, state);
    return state;
  };
}
