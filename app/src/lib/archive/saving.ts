// Saves show at once and are confirmed afterwards. This lives outside React, because Undo and a
// refusal both come after the card that was tapped has left its list.
import type { Topic } from '@live-topic-voting/contract';
import { onlineManager, partialMatchKey, type Query } from '@tanstack/react-query';
import { serverNow } from '~/lib/clock';
import { api } from '~/lib/http/api';
import { errorMessage, isRefusal } from '~/lib/http/api-error';
import { i18n } from '~/lib/i18n';
import { asMember } from '~/lib/nav/sign-in-gate';
import { onQueryLoaded, queryClient } from '~/lib/query-client';
import { showToast } from '~/lib/toast';
import { cachedTopic, reloadListsHolding, updateTopic } from '~/lib/topics/cache';
import { topicKeys } from '~/lib/topics/keys';
import { findTopic } from '~/lib/topics/map-topics';
import { useSession, whenUserChanges } from '~/store/session';
import { archiveKeys } from './keys';
import { dropFromSaved, placeInArchive, restartReads } from './lists';

export type Savable = Pick<Topic, 'id' | 'saved' | 'savedAt'>;

interface Change {
  /** When the topic was saved, or null for not saved: as last tapped, and as the server has it. */
  wanted: string | null;
  confirmed: string | null;
  /** Undo asks for the earlier time back. A new save takes the server's. */
  restores: boolean;
}

const unsettled = new Map<string, Change>();
const savedLists = archiveKeys.segment('saved');

function show(id: string, savedAt: string | null): void {
  updateTopic(id, (topic) => ({ ...topic, saved: savedAt !== null, savedAt }));
  const topic = cachedTopic(id);
  if (topic) placeInArchive('saved', topic);
}

function send(topicId: string, { wanted, restores }: Change): Promise<undefined> {
  if (wanted === null) return api('DELETE /saves/:topicId', { topicId });
  return api('POST /saves', { topicId, savedAt: restores ? wanted : undefined });
}

function mayBring(query: Query, id: string): boolean {
  const isList = [savedLists, topicKeys.feeds].some((key) => partialMatchKey(query.queryKey, key));
  return isList || findTopic(query.state.data, id) !== undefined;
}

/** One request at a time, so that quick taps end as the last one asked. A failure ends them all. */
async function settle(id: string, change: Change): Promise<void> {
  const isCurrent = (): boolean => unsettled.get(id) === change;
  let failure: unknown;
  try {
    while (isCurrent() && (change.wanted === null) !== (change.confirmed === null)) {
      const { wanted } = change;
      await send(id, change);
      change.confirmed = wanted;
    }
  } catch (error) {
    failure = error;
  }
  if (!isCurrent()) return;

  unsettled.delete(id);
  show(id, change.confirmed);
  void restartReads([], (query) => mayBring(query, id));
  if (!failure) return;
  showToast(errorMessage(failure));
  // A write whose reply was lost may have been stored.
  if (!isRefusal(failure)) reloadListsHolding(id);
}

function request({ id, savedAt }: Savable, wanted: string | null, restores = false): void {
  const underWay = unsettled.get(id);
  const change = Object.assign(underWay ?? { confirmed: savedAt }, { wanted, restores });
  unsettled.set(id, change);
  show(id, wanted);
  if (!underWay) void settle(id, change);
}

/** Offline, a tap only says why nothing happens. A guest signs in first. */
function whenAble(write: () => void): void {
  if (onlineManager.isOnline()) asMember(write);
  else showToast(i18n.t('Connect to vote'));
}

function unsave(topic: Savable): void {
  const saver = useSession.getState().user?.id;
  request(topic, null);
  showToast(i18n.t('Removed from Saved'), {
    label: i18n.t('Undo'),
    onPress() {
      // The toast can outlast a sign-out.
      if (useSession.getState().user?.id !== saver) return;
      whenAble(() => request({ ...topic, saved: false, savedAt: null }, topic.savedAt, true));
    },
  });
}

export function toggleSaved(topic: Savable): void {
  whenAble(() =>
    topic.saved ? unsave(topic) : request(topic, new Date(serverNow()).toISOString()),
  );
}

/** A hidden topic cannot be saved again, so there is no Undo. */
export function unsaveHidden(topicId: string): void {
  whenAble(() => {
    dropFromSaved(topicId);
    api('DELETE /saves/:topicId', { topicId }).then(
      () => restartReads(savedLists),
      (error: unknown) => {
        showToast(errorMessage(error));
        return queryClient.invalidateQueries({ queryKey: savedLists });
      },
    );
  });
}

// A read that was answered before the write must not take back what the tap showed.
onQueryLoaded(() => unsettled.forEach(({ wanted }, id) => show(id, wanted)));

whenUserChanges(() => unsettled.clear());
