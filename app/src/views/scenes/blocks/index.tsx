import type { Block } from '@live-topic-voting/contract';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBlocks } from '~/hooks/blocks';
import { space } from '~/lib/theme';
import { useUser } from '~/store/credentials';
import { Avatar } from '~/views/components/avatar';
import { BlockButton } from '~/views/components/block-button';
import { Column } from '~/views/components/column';
import { EmptyState } from '~/views/components/empty-state';
import { FullRow, FullRowsSkeleton } from '~/views/components/full-row';
import { LoadState } from '~/views/components/load-state';
import { Screen, useBottomInset } from '~/views/components/screen';
import { SignInInvitation } from '~/views/components/sign-in-invitation';
import { Text } from '~/views/components/text';
import { whatBlockingDoes } from '~/views/components/use-block-actions';
import { useRowOrder } from '~/views/components/use-row-order';

/** An unblocked member keeps their row until the screen closes, so that a slip can be put right. */
function useRowsOfThisVisit(blocks: Block[] = []): Block[] {
  const [rows, setRows] = useState(blocks);
  const listed = new Set(rows.map(({ userId }) => userId));
  const added = blocks.filter(({ userId }) => !listed.has(userId));
  if (added.length > 0) setRows([...added, ...rows]);
  return rows;
}

function BlockList(): ReactNode {
  const { t } = useTranslation();
  const query = useBlocks();
  const rows = useRowsOfThisVisit(query.data?.items);
  const rowRef = useRowOrder();
  const paddingBottom = useBottomInset() + space.lg;
  if (!query.data || (query.error && rows.length === 0))
    return <LoadState query={query} skeleton={<FullRowsSkeleton />} />;
  if (rows.length === 0)
    return (
      <EmptyState
        icon="ban-outline"
        title={t('You have not blocked anyone')}
        hint={t('To block someone, open More actions on their topic or comment.')}
      />
    );
  return (
    <FlashList
      data={rows}
      keyExtractor={({ userId }) => userId}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <Column style={styles.intro}>
          <Text size="secondary" color="textMuted">
            {whatBlockingDoes(t)}
          </Text>
        </Column>
      }
      renderItem={({ item: member }) => (
        <Column ref={rowRef}>
          <FullRow style={styles.row}>
            <View style={styles.member}>
              <Avatar handle={member.handle} size={40} />
              <Text bold>{member.handle}</Text>
            </View>
            <BlockButton small member={member} />
          </FullRow>
        </Column>
      )}
    />
  );
}

export function BlocksScene(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      {useUser() ? (
        <BlockList />
      ) : (
        <SignInInvitation icon="ban-outline" title={t('Sign in to continue')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { padding: space.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  member: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.md },
});
