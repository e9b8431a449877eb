import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSuspended } from '~/hooks/moderation';
import { EmptyState } from '~/views/components/empty-state';
import { FullRow, FullRowsSkeleton } from '~/views/components/full-row';
import { MemberLink } from '~/views/components/moderation/member-link';
import { LiftButton, SuspensionTerms } from '~/views/components/moderation/suspension';
import { WrappingRow } from '~/views/components/moderation/wrapping-row';
import { PagedList } from '~/views/components/paged-list';

export function SuspendedMembers({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      flush
      query={useSuspended()}
      keyOf={({ id }) => id}
      renderRow={(member) => (
        <FullRow key={member.id} role="article">
          <MemberLink member={member} />
          <SuspensionTerms suspension={member.suspension} />
          <WrappingRow>
            <LiftButton userId={member.id} restorableCount={member.restorableCount} inForce />
          </WrappingRow>
        </FullRow>
      )}
      header={header}
      skeleton={<FullRowsSkeleton />}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('Nobody is suspended')}
          hint={t('Members that moderators suspend show here.')}
        />
      }
    />
  );
}
