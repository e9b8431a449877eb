import type { ListedTopic, Topic } from '@live-topic-voting/contract';
import { useMutation } from '@tanstack/react-query';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '~/lib/http/api';
import { errorMessage, hasCode, isRefusal } from '~/lib/http/api-error';
import { setTopic } from '~/lib/topics/cache';
import { ballotCounted } from '~/lib/topics/events';
import { topicKeys } from '~/lib/topics/keys';
import { setSelection } from '~/store/selections';
import { loadTopic } from './topic';

export interface Voting {
  cast: (optionIds: string[]) => void;
  /** `checking` follows a lost reply. `unsent` and `unknown` are how that can end short of results. */
  stage: 'idle' | 'sending' | 'checking' | 'counted' | 'refused' | 'unsent' | 'unknown';
  /** Why the vote was not counted, or may not have been. Translated. */
  problem: string | undefined;
}

type Outcome = 'counted' | 'unsent' | 'unknown';

ballotCounted.add(({ id }) => setSelection(id, []));

/** A read of its own, since one that is already on its way may predate the vote. */
async function reload(id: string): Promise<ListedTopic | undefined> {
  try {
    const topic = await loadTopic(id);
    setTopic(topic);
    return topic;
  } catch {
    return undefined;
  }
}

/** Sends a ballot once. If the reply is lost, it asks what happened, and never sends again. */
async function castBallot(
  id: string,
  optionIds: string[],
  onLostReply: () => void,
): Promise<Outcome> {
  try {
    ballotCounted.emit(await api('POST /topics/:id/votes', { id, optionIds }));
    return 'counted';
  } catch (error) {
    if (hasCode(error, 'already_voted', 'topic_closed', 'topic_hidden', 'not_found'))
      await reload(id);
    if (isRefusal(error)) throw error;
  }
  onLostReply();
  const topic = await reload(id);
  if (!topic) return 'unknown';
  return topic.status !== 'hidden' && topic.myOptionIds ? 'counted' : 'unsent';
}

export function useVote({ id, myOptionIds }: Pick<Topic, 'id' | 'myOptionIds'>): Voting {
  const { t } = useTranslation();
  const [checking, setChecking] = useState(false);
  const {
    mutate,
    isPending,
    data: outcome,
    error,
  } = useMutation({
    mutationKey: topicKeys.one(id),
    mutationFn: (optionIds: string[]) => castBallot(id, optionIds, () => setChecking(true)),
    onSuccess: (result) => {
      // Not every device can vibrate.
      if (result === 'counted')
        notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
    },
    onSettled: () => setChecking(false),
  });

  const at = (stage: Voting['stage'], problem?: string): Voting => ({
    cast: mutate,
    stage,
    problem,
  });
  if (isPending) return at(checking ? 'checking' : 'sending');
  // Sign-in has opened, and the ballot waits behind it.
  if (hasCode(error, 'sign_in_required')) return at('idle');
  if (error) return at('refused', errorMessage(error));
  if (!outcome) return at('idle');
  if (outcome === 'counted' || myOptionIds) return at('counted');
  return at(
    outcome,
    outcome === 'unsent'
      ? t('Your vote did not go through. Try again')
      : t('Your vote could not be confirmed. It will show here if it was counted'),
  );
}
