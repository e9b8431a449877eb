import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountedTopic } from '~/hooks/topic';
import { Text } from '../text';

/** Votes and participants, which anyone may see. */
export function Totals({ topicId, center }: { topicId: string; center?: boolean }): ReactNode {
  const { t } = useTranslation();
  const topic = useCountedTopic(topicId);
  if (!topic) return null;
  const votes = t('{{count, number}} votes', { count: topic.voteCount });
  const participants = t('{{count, number}} participants', { count: topic.participantCount });
  return (
    <Text size="secondary" color="textMuted" tabular center={center}>
      {`${votes} · ${participants}`}
    </Text>
  );
}
