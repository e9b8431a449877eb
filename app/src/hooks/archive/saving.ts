// Saves show at once and are confirmed afterwards.
import type { Topic } from '@live-topic-voting/contract';
import { restartReads } from '~/hooks/cache/query-client';
import { perSession, type Session } from '~/hooks/session';
import { useWrite, type Write } from '~/hooks/write';
import { serverNow } from '~/lib/clock';
import { api } from '~/lib/http/api';
import { isRefusal } from '~/lib/http/api-error';
import { i18n } from '~/lib/i18n';
import { showToast } from '~/lib/toast';
import { dropFromSaved, placeInArchive } from './lists';
import { segmentKey } from './queries';

export type Savable = Pick<Topic, 'id' | 'saved' | 'savedAt'>;

interface Request {
  id: string;
  /** When the topic was saved, or null for not saved: as the tap asks, and as the tap found it. */
  wanted: string | null;
  confirmed: string | null;
  /** Undo asks for the earlier time back. A new save takes the server's. */
  restores?: boolean;
}

const unsettledIn = perSession(() => new Map<string, Request>());

function show(session: Session, id: string, savedAt: string | null): void {
  session.topics.update(id, (topic) => ({ ...topic, saved: savedAt !== null, savedAt }));
  const topic = session.topics.find(id);
  if (topic) placeInArchive(session, 'saved', topic);
}

/** A read that was answered before the write must not take back what the tap showed. */
export function showUnsettledSaves(session: Session): void {
  for (const { id, wanted } of unsettledIn(session).values()) show(session, id, wanted);
}

function send({ id: topicId, wanted, restores }: Request): Promise<undefined> {
  if (wanted === null) return api('DELETE /saves/:topicId', { topicId });
  return api('POST /saves', { topicId, savedAt: restores ? wanted : undefined });
}

/** One call at a time, so that quick taps end as the last one asked. A failure ends them all. */
async function settle(session: Session, change: Request): Promise<void> {
  const { queryClient, topics, events } = session;
  const { id } = change;
  try {
    while (!session.ended && (change.wanted === null) !== (change.confirmed === null)) {
      const { wanted } = change;
      await send(change);
      change.confirmed = wanted;
    }
    events.emit('saveChanged', id);
  } catch (error) {
    // A write whose reply was lost may have been stored.
    if (!isRefusal(error)) topics.reloadHolders(id);
    throw error;
  } finally {
    unsettledIn(session).delete(id);
    show(session, id, change.confirmed);
    void restartReads(queryClient, { predicate: (query) => topics.mayContainTopic(query, id) });
  }
}

async function requestSave(request: Request, session: Session): Promise<void> {
  const { id, wanted, restores } = request;
  const underWay = unsettledIn(session).get(id);
  const change = Object.assign(underWay ?? { ...request }, { wanted, restores });
  unsettledIn(session).set(id, change);
  show(session, id, wanted);
  if (!underWay) await settle(session, change);
}

/** Saves or unsaves. Undo still works after the card that was tapped has left its list. */
export function useToggleSaved(): (topic: Savable) => void {
  const { run } = useWrite({
    overlaps: true,
    resumes: true,
    send(request: Request, session) {
      const { id, wanted, confirmed } = request;
      if (wanted === null)
        showToast(i18n.t('Removed from Saved'), {
          label: i18n.t('Undo'),
          onPress: () => run({ id, wanted: confirmed, confirmed: null, restores: true }),
        });
      return requestSave(request, session);
    },
  });
  return ({ id, saved, savedAt }) =>
    run({ id, wanted: saved ? null : new Date(serverNow()).toISOString(), confirmed: savedAt });
}

/** A hidden topic cannot be saved again, so there is no Undo. */
export function useUnsaveHidden(topicId: string): Write {
  return useWrite({
    key: ['unsave', topicId],
    resumes: true,
    async send(_, session) {
      const savedLists = { queryKey: segmentKey('saved') };
      dropFromSaved(session, topicId);
      try {
        await api('DELETE /saves/:topicId', { topicId });
        void restartReads(session.queryClient, savedLists);
      } catch (error) {
        void session.queryClient.invalidateQueries(savedLists);
        throw error;
      }
    },
  });
}
