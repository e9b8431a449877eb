import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSuspended } from '~/hooks/moderation';
import { EmptyState } from '~/views/components/empty-state';
import { FullRow, FullRowsSkeleton } from '~/views/components/full-row';
import { PagedList } from '~/views/components/paged-list';
import { Text } from '~/views/components/text';
import { SuspendButton } from './suspend-button';

export function SuspendedMembers({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const query = useSuspended();
  return (
    <PagedList
      flush
      query={query}
      keyOf={({ id }) => id}
      renderRow={(user) => (
        <FullRow key={user.id} role="article" style={styles.row}>
          <Text bold>{user.handle}</Text>
          <SuspendButton user={user} suspended />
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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
