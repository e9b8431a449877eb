import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLog } from '~/hooks/moderation';
import { EmptyState } from '~/views/components/empty-state';
import { FullRowsSkeleton } from '~/views/components/full-row';
import { DecisionRow } from '~/views/components/moderation/decision-row';
import { PagedList } from '~/views/components/paged-list';

export function Log({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      flush
      query={useLog()}
      keyOf={({ id }) => id}
      renderRow={(decision) => <DecisionRow key={decision.id} decision={decision} namesMember />}
      header={header}
      skeleton={<FullRowsSkeleton />}
      empty={
        <EmptyState
          icon="document-text-outline"
          title={t('No decisions yet')}
          hint={t('Every moderator’s decisions show here, and can be undone.')}
        />
      }
    />
  );
}
