import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTargets } from '~/hooks/moderation';
import { EmptyState } from '~/views/components/empty-state';
import { FullRowsSkeleton } from '~/views/components/full-row';
import { PagedList } from '~/views/components/paged-list';
import { TargetRow } from './target-row';

export function HiddenPosts({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      flush
      query={useTargets('hidden')}
      keyOf={({ targetId }) => targetId}
      renderRow={(item) => <TargetRow key={item.targetId} item={item} />}
      header={header}
      skeleton={<FullRowsSkeleton />}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('Nothing is hidden')}
          hint={t('What moderators hide shows here.')}
        />
      }
    />
  );
}
