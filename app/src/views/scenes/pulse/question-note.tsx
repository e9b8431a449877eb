import { useMutationState } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsClosed, type TopicOutline } from '~/hooks/topic';
import { topicKeys } from '~/lib/topics/keys';
import { useUser } from '~/store/session';
import { InlineMessage } from '~/views/components/inline-message';

/** Says why a question cannot be answered. After a vote from here, the poll has its own words. */
export function QuestionNote({ topic }: { topic: TopicOutline }): ReactNode {
  const { t } = useTranslation();
  const closed = useIsClosed(topic);
  const suspended = useUser()?.status === 'suspended';
  const votedHere = useMutationState({ filters: { mutationKey: topicKeys.one(topic.id) } }).length;

  const note = (): string | null => {
    if (topic.myOptionIds) return votedHere ? null : t('You answered this on another device');
    if (closed) return t('This question closed before you answered');
    return suspended ? t('While suspended, you can read questions but not answer them') : null;
  };
  return <InlineMessage tone="note" message={note()} />;
}
