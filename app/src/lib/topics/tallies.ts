import type { ListedTopic, Tally } from '@live-topic-voting/contract';
import { queryClient } from '~/lib/query-client';
import { setTopic, updateTopic } from './cache';
import { topicKeys } from './keys';
import { mergeTally } from './merge';

/** Whether the tally points to something that only a full read can tell. */
function outgrows(tally: Tally, held: ListedTopic): boolean {
  if (held.status === 'hidden') return true;
  if (held.status === 'closed') return false;
  const votedElsewhere = tally.options.length > 0 && held.myOptionIds === null;
  return tally.status === 'closed' || votedElsewhere;
}

export function applyTally(tally: Tally): void {
  const id = tally.topicId;
  const queryKey = topicKeys.one(id);
  const held = queryClient.getQueryData<ListedTopic>(queryKey);

  if (tally.status === 'hidden') {
    void queryClient.cancelQueries({ queryKey });
    return setTopic({ id, status: 'hidden' });
  }

  updateTopic(id, (topic) => mergeTally(topic, tally));
  // The reply to a vote that is on its way will bring the ballot.
  const isVoting = queryClient.isMutating({ mutationKey: queryKey }) > 0;
  if (held && !isVoting && outgrows(tally, held))
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}
