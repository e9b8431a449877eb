import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTargets, type TargetList } from '~/hooks/moderation';
import { EmptyState } from '~/views/components/empty-state';
import { FullRowsSkeleton } from '~/views/components/full-row';
import { PagedList } from '~/views/components/paged-list';
import { TargetRow } from './target-row';

interface Props {
  list: TargetList;
  header: ReactNode;
}

export function Targets({ list, header }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useTargets(list);
  const words = {
    queue: { title: t('No open reports'), hint: t('Reported topics and comments show here.') },
    hidden: { title: t('Nothing is hidden'), hint: t('What moderators hide shows here.') },
  };
  return (
    <PagedList
      flush
      query={query}
      keyOf={({ targetId }) => targetId}
      renderRow={(item) => <TargetRow key={item.targetId} item={item} />}
      header={header}
      skeleton={<FullRowsSkeleton />}
      empty={<EmptyState icon="shield-checkmark-outline" {...words[list]} />}
    />
  );
}
