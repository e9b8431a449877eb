import type { Topic } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountedTopic } from '~/hooks/topics';
import { questionTypes } from '~/hooks/topics/question-types';
import { Text } from '../text';

type Props = { topic: Topic; center?: boolean; brief?: boolean };

/** Votes and participants, which anyone may see. `brief` gives one number where the two are one. */
export function Totals({ topic, center, brief }: Props): ReactNode {
  const { t } = useTranslation();
  const votes = t('{{count, number}} votes', { count: topic.voteCount });
  const participants = t('{{count, number}} participants', { count: topic.participantCount });
  return (
    <Text size="secondary" color="textMuted" tabular center={center}>
      {brief && !questionTypes[topic.type].takesSeveral ? votes : `${votes} · ${participants}`}
    </Text>
  );
}

/** Follows the tallies by itself, so that the ballot around it need not. */
export function LiveTotals({ topicId }: { topicId: string }): ReactNode {
  const topic = useCountedTopic(topicId);
  return topic && <Totals topic={topic} center brief />;
}
