import type { ListedTopic, Tally } from '@live-topic-voting/contract';
import type { Session } from '~/hooks/session';
import { mergeTally } from './merge';
import { reloadTopic, setTopic, topicQuery } from './queries';

/** Names a vote's write, so that a tally can tell that one is on its way. */
export const voteKey = (topicId: string): string[] => ['vote', topicId];

/** Whether the tally points to something that only a full read can tell. */
function needsRefetch(tally: Tally, held: ListedTopic): boolean {
  if (held.status === 'hidden') return true;
  if (held.status === 'closed') return false;
  const votedElsewhere = tally.options.length > 0 && held.myOptionIds === null;
  return tally.status === 'closed' || votedElsewhere;
}

export function applyTally(session: Session, tally: Tally): void {
  const { queryClient, topics } = session;
  const id = tally.topicId;
  const queryKey = topicQuery.key({ id });

  if (tally.status === 'hidden') {
    void queryClient.cancelQueries({ queryKey });
    return setTopic(session, { id, status: 'hidden' });
  }

  const held = queryClient.getQueryData(queryKey) ?? topics.find(id);
  topics.update(id, (topic) => mergeTally(topic, tally));
  // The reply to a vote that is on its way will bring the ballot.
  const isVoting = queryClient.isMutating({ mutationKey: voteKey(id) }) > 0;
  if (held && !isVoting && needsRefetch(tally, held)) reloadTopic(session, id);
}
