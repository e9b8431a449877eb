import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TopicOutline } from '~/hooks/topics';
import { isClosed } from '~/hooks/topics/deadline';
import { useVotedHere } from '~/hooks/voting';
import { useClock } from '~/lib/clock';
import { InlineMessage } from '~/views/components/inline-message';

/** Says why a question cannot be answered. After a vote from here, the poll has its own words. */
export function QuestionNote({ topic }: { topic: TopicOutline }): ReactNode {
  const { t } = useTranslation();
  const closed = useClock((now) => isClosed(topic, now));
  const votedHere = useVotedHere(topic.id);

  const note = (): string | null => {
    if (topic.myOptionIds) return votedHere ? null : t('You answered this on another device');
    return closed ? t('This question closed before you answered') : null;
  };
  return <InlineMessage tone="note" message={note()} />;
}
