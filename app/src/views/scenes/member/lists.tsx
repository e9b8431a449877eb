import type { Target } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLog } from '~/hooks/moderation';
import { itemsOf } from '~/lib/http/paging';
import { space } from '~/lib/theme';
import { Button } from '~/views/components/button';
import { EmptyState } from '~/views/components/empty-state';
import { FullRow, FullRowsSkeleton } from '~/views/components/full-row';
import { LoadState } from '~/views/components/load-state';
import { DecisionRow } from '~/views/components/moderation/decision-row';
import { TargetButtons } from '~/views/components/moderation/target-buttons';
import { TargetFacts, TargetText } from '~/views/components/moderation/target-text';
import { Text } from '~/views/components/text';

export function Posts({ posts, total }: { posts: Target[]; total: number }): ReactNode {
  const { t } = useTranslation();
  if (posts.length === 0) return <EmptyState icon="chatbubbles-outline" title={t('None yet')} />;
  return (
    <>
      {posts.map((target) => (
        <FullRow key={target.id} role="article">
          <TargetFacts target={target} />
          <TargetText target={target} />
          <TargetButtons target={target} />
        </FullRow>
      ))}
      {total > posts.length && (
        <Text center size="secondary" color="textMuted" style={{ padding: space.lg }}>
          {t('The latest {{shown}} of {{total, number}}', { shown: posts.length, total })}
        </Text>
      )}
    </>
  );
}

export function Decisions({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useLog(userId);
  const decisions = itemsOf(query.data);
  if (!query.data) return <LoadState query={query} skeleton={<FullRowsSkeleton />} />;
  if (decisions.length === 0)
    return <EmptyState icon="document-text-outline" title={t('No decisions yet')} />;
  return (
    <>
      {decisions.map((decision) => (
        <DecisionRow key={decision.id} decision={decision} />
      ))}
      {query.hasNextPage && (
        <Button
          kind="plain"
          label={
            query.isFetchNextPageError ? t('Could not load more. Retry') : t('Earlier decisions')
          }
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
