import type { ListedTopic, Topic } from '@live-topic-voting/contract';
import { useIsMutating } from '@tanstack/react-query';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { perSession, useSession, type Session } from '~/hooks/session';
import { loadTopic, setTopic } from '~/hooks/topics/queries';
import { voteKey } from '~/hooks/topics/tallies';
import { useWrite } from '~/hooks/write';
import { api } from '~/lib/http/api';
import { hasCode, isRefusal } from '~/lib/http/api-error';
import { useUser } from '~/store/credentials';

export interface Voting {
  cast: (optionIds: string[]) => void;
  /** `checking` follows a lost reply. `unsent` and `unknown` are how that can end short of results. */
  stage: 'idle' | 'sending' | 'checking' | 'counted' | 'refused' | 'unsent' | 'unknown';
  /** Why the vote was not counted, or may not have been. Translated. */
  problem: string | undefined;
}

/** `gone`: the topic turned out to be hidden, which its screen now says. */
type Outcome = 'counted' | 'unsent' | 'unknown' | 'gone';

const topicsVotedOnHere = perSession(() => new Set<string>());

/** A read of its own, since one that is already on its way may predate the vote. */
async function reload(session: Session, id: string): Promise<ListedTopic | undefined> {
  try {
    const topic = await loadTopic(session, id);
    setTopic(session, topic);
    return topic;
  } catch {
    return undefined;
  }
}

/** Sends a ballot once. If the reply is lost, it asks what happened, and never sends again. */
async function castBallot(
  session: Session,
  ballot: { id: string; optionIds: string[] },
  onLostReply: () => void,
): Promise<Outcome> {
  topicsVotedOnHere(session).add(ballot.id);
  try {
    const topic = await api('POST /topics/:id/votes', ballot);
    session.events.emit('voted', session.topics.absorbOne(topic));
    return 'counted';
  } catch (error) {
    const isOutdated = hasCode(error, 'already_voted', 'topic_closed', 'topic_hidden', 'not_found');
    if (isOutdated && (await reload(session, ballot.id))?.status === 'hidden') return 'gone';
    if (isRefusal(error)) throw error;
  }
  onLostReply();
  const topic = await reload(session, ballot.id);
  if (!topic) return 'unknown';
  if (topic.status === 'hidden') return 'gone';
  return topic.myOptionIds ? 'counted' : 'unsent';
}

export function useVote({ id, myOptionIds }: Pick<Topic, 'id' | 'myOptionIds'>): Voting {
  const { t } = useTranslation();
  const [checking, setChecking] = useState(false);
  const { run, busy, reply, problem } = useWrite({
    key: voteKey(id),
    // A guest's button reads "Sign in and vote". A member's did not warn of Sign-in.
    resumes: useUser() === null,
    async send(optionIds: string[], session) {
      setChecking(false);
      const outcome = await castBallot(session, { id, optionIds }, () => setChecking(true));
      // Not every device can vibrate.
      if (outcome === 'counted')
        notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
      return outcome;
    },
  });
  const { topics } = useSession();

  const cast = (optionIds: string[]): void => {
    // The cache knows of a counted vote before the screen has replaced the button.
    if (!topics.find(id)?.myOptionIds) run(optionIds);
  };
  const at = (stage: Voting['stage'], why?: string): Voting => ({ cast, stage, problem: why });
  if (busy) return at(checking ? 'checking' : 'sending');
  if (problem) return at('refused', problem);
  if (!reply || reply === 'gone') return at('idle');
  if (reply === 'counted' || myOptionIds) return at('counted');
  return at(
    reply,
    reply === 'unsent'
      ? t('Your vote did not go through. Try again')
      : t('Your vote could not be confirmed. It will show here if it was counted'),
  );
}

export function useIsVoting(topicId: string | undefined): boolean {
  return useIsMutating({ mutationKey: voteKey(topicId ?? '') }) > 0;
}

/** Whether this device has sent a ballot for the topic since launch. */
export function useVotedHere(topicId: string): boolean {
  return topicsVotedOnHere(useSession()).has(topicId);
}
