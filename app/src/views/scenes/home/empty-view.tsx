import type { FeedView } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/views/components/empty-state';

interface Props {
  view: FeedView;
  onCreate: () => void;
}

export function EmptyView({ view, onCreate }: Props): ReactNode {
  const { t } = useTranslation();
  const words = {
    new: { title: t('No topics yet'), hint: t('Ask the first question.') },
    live: {
      title: t('Nothing is live'),
      hint: t('Open topics show here for 15 minutes after a vote.'),
    },
    trend: {
      title: t('Nothing is trending'),
      hint: t('Topics with votes in the last 24 hours show here.'),
    },
    popular: {
      title: t('Nothing is popular yet'),
      hint: t('Topics with votes in the last 30 days show here.'),
    },
    debate: { title: t('No debates yet'), hint: t('Start one, and see who argues for what.') },
    battle: { title: t('No battles yet'), hint: t('Put two options head to head.') },
  };
  return (
    <EmptyState
      icon="stats-chart-outline"
      {...words[view]}
      action={{ label: t('Create'), onPress: onCreate }}
    />
  );
}
