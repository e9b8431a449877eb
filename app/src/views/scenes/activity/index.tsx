import type { Activity } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActivity, useHiddenPosts } from '~/hooks/activity';
import type { PagedQuery } from '~/hooks/cache/use-list';
import { useUser } from '~/store/credentials';
import { EmptyState } from '~/views/components/empty-state';
import { FullRowsSkeleton } from '~/views/components/full-row';
import { PagedList } from '~/views/components/paged-list';
import { Screen, ScrollScreen } from '~/views/components/screen';
import { SignInInvitation } from '~/views/components/sign-in-invitation';
import { AnyActivity } from './kinds';

interface ListProps<Item> {
  query: PagedQuery<Item>;
  newIds?: string[];
  empty: ReactNode;
}

function List<Item extends Activity>({ query, newIds = [], empty }: ListProps<Item>): ReactNode {
  return (
    <Screen>
      <PagedList<Item>
        flush
        query={query}
        keyOf={({ id }) => id}
        getItemType={({ kind }) => kind}
        // Keyed, because the list reuses a row's components for other rows.
        renderRow={(item) => (
          <AnyActivity key={item.id} item={item} isNew={newIds.includes(item.id)} />
        )}
        skeleton={<FullRowsSkeleton />}
        empty={empty}
      />
    </Screen>
  );
}

function MyActivity(): ReactNode {
  const { t } = useTranslation();
  const hint = t('Replies to you, comments on your topics and final results show here.');
  const empty = <EmptyState icon="notifications-outline" title={t('Nothing yet')} hint={hint} />;
  return <List {...useActivity()} empty={empty} />;
}

function MyHiddenPosts(): ReactNode {
  const { t } = useTranslation();
  const empty = <EmptyState icon="eye-outline" title={t('None of your posts is hidden')} />;
  return <List query={useHiddenPosts()} empty={empty} />;
}

function Invitation(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <SignInInvitation icon="notifications-outline" title={t('Sign in to see your activity')} />
    </ScrollScreen>
  );
}

export function ActivityScene(): ReactNode {
  return useUser() ? <MyActivity /> : <Invitation />;
}

export function HiddenPostsScene(): ReactNode {
  return useUser() ? <MyHiddenPosts /> : <Invitation />;
}
