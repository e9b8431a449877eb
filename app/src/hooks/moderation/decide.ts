import type { NewDecision } from '@live-topic-voting/contract';
import type { Session } from '~/hooks/session';
import { useWrite, type FormOptions, type Write } from '~/hooks/write';
import { checkedCall } from '~/hooks/write/checked-call';
import { api } from '~/lib/http/api';
import { i18n } from '~/lib/i18n';
import { showToast } from '~/lib/toast';
import { reloadModeration } from './queries';

/** Decisions that are made together, all of one action. */
type Decisions = NewDecision[];

/** The server answers once every post is hidden or restored, and a member may have thousands. */
const patiently = { timeoutMs: 5 * 60_000 };

function outcomeOf([first]: Decisions, count: number): string {
  switch (first?.action) {
    case 'hide':
      return i18n.t('{{count, number}} posts hidden', { count });
    case 'unhide':
      return i18n.t('{{count, number}} posts restored', { count });
    case 'dismiss':
      return i18n.t('{{count, number}} dismissed', { count });
    case 'suspend':
      return i18n.t('{{count, number}} members suspended', { count });
    default:
      return i18n.t(first?.restoreContent ? 'Their posts are restored' : 'Suspension lifted');
  }
}

function emitChanges({ events }: Session, decisions: Decisions): void {
  for (const decision of decisions) {
    if ('targetId' in decision) events.emit('targetModerated', decision);
    else if (decision.action === 'unsuspend' && decision.restoreContent)
      events.emit('postsRestored');
    else if (decision.action === 'suspend' && decision.hideContent)
      events.emit('authorHidden', decision.userId);
  }
}

/**
 * Keeps a write busy until the moderators' lists show its outcome. They are reloaded after a failure
 * too, since part of a list may have been done, or only the reply lost.
 */
async function thenReload<Reply>(session: Session, call: Promise<Reply>): Promise<Reply> {
  const reloaded = call.catch(() => undefined).then(() => reloadModeration(session));
  const reply = await call;
  await reloaded;
  return reply;
}

/** `about` is the decision's id, in a row that may be recycled. */
export function useUndo(about?: string): Write<string[], void> {
  return useWrite({
    key: about ? ['undo', about] : undefined,
    async send(decisionIds: string[], session) {
      await thenReload(session, api('POST /moderation/undo', { decisionIds }, patiently));
      session.events.emit('postsRestored');
      if (!session.ended) showToast(i18n.t('Undone'));
    },
  });
}

interface Options extends FormOptions<Decisions, void> {
  /** The id of the post or member, in a row that may be recycled. */
  about?: string;
  once?: boolean;
}

/** Says what came of it in a toast, with Undo. */
export function useDecide({ about, ...options }: Options = {}): Write<Decisions, void> {
  const undo = useUndo();
  return useWrite({
    ...options,
    key: about ? ['decide', about] : undefined,
    async send(decisions: Decisions, session) {
      const call = checkedCall('POST /moderation/decisions', { decisions }, patiently);
      const { decisionIds } = await thenReload(session, call);
      emitChanges(session, decisions);
      if (session.ended) return;
      if (decisionIds.length === 0) return showToast(i18n.t('This had already been decided'));
      showToast(outcomeOf(decisions, decisionIds.length), {
        label: i18n.t('Undo'),
        onPress: () => undo.run(decisionIds),
      });
    },
  });
}
