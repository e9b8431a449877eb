import { createStore, useStore } from 'zustand';
import { hasBlockedAuthor, namedAuthorOf, useIsBlocked, type Authored } from '~/hooks/blocks';
import { hasReported, useIsReported } from '~/hooks/reports';
import { perSession, useSession, type Session } from '~/hooks/session';

export type CollapseReason = 'reported' | 'blocked' | 'muted';

export interface Post extends Authored {
  id: string;
}

export interface Collapse {
  reason: CollapseReason;
  show: () => void;
}

/** By reason and id, so that reporting what one chose to show collapses it again. */
const shownAnyway = perSession(() => createStore<Record<string, true>>(() => ({})));

/** Why a topic or comment is collapsed for this member. Once shown, it is shown on every screen. */
export function useCollapse(post: Post | undefined, muted = false): Collapse | undefined {
  const store = shownAnyway(useSession());
  const applies: Record<CollapseReason, boolean> = {
    reported: useIsReported(post?.id),
    blocked: useIsBlocked(post && namedAuthorOf(post)),
    muted,
  };
  const reason = (['reported', 'blocked', 'muted'] as const).find((one) => applies[one]);
  const key = `${reason} ${post?.id}`;
  const isShown = useStore(store, (shown) => key in shown);
  if (!reason || isShown) return undefined;
  return { reason, show: () => store.setState({ [key]: true }) };
}

/** For what the app suggests by itself, which leaves out anything that would be collapsed. */
export function isUnwanted(session: Session, post: Post): boolean {
  return hasReported(session, post.id) || hasBlockedAuthor(session, post);
}
