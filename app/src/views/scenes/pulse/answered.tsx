import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnsweredPulse } from '~/hooks/pulse';
import { showFirstWaiting } from '~/store/pulse-position';
import { EmptyState } from '~/views/components/empty-state';
import { PagedList } from '~/views/components/paged-list';
import { TopicCardsSkeleton } from '~/views/components/topic/card';
import { AnswerCard } from './answer-card';

export function Answered(): ReactNode {
  const { t } = useTranslation();
  const query = useAnsweredPulse();
  const [unfoldedId, setUnfoldedId] = useState<string>();
  return (
    <PagedList
      query={query}
      keyOf={({ id }) => id}
      extraData={unfoldedId}
      renderRow={(topic) => (
        <AnswerCard
          topic={topic}
          unfolded={topic.id === unfoldedId}
          onPress={() => setUnfoldedId(topic.id === unfoldedId ? undefined : topic.id)}
        />
      )}
      skeleton={<TopicCardsSkeleton />}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title={t('No answers yet')}
          hint={t('The questions you answer are kept here, with their results.')}
          action={{ label: t('See today’s questions'), onPress: showFirstWaiting }}
        />
      }
    />
  );
}
