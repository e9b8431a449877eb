import type { MemberRecord } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberRecord } from '~/hooks/moderation';
import type { SceneProps } from '~/lib/nav/routes';
import { FullRow, FullRowsSkeleton } from '~/views/components/full-row';
import { LoadState } from '~/views/components/load-state';
import { ModeratorsOnly } from '~/views/components/moderators-only';
import { ScrollScreen } from '~/views/components/screen';
import { Segments } from '~/views/components/segments';
import { Decisions, Posts } from './lists';
import { Standing } from './standing';

function Record({ record }: { record: MemberRecord }): ReactNode {
  const { t } = useTranslation();
  const { topics, comments, topicCount, commentCount, member } = record;
  const [shown, setShown] = useState<'topics' | 'comments' | 'decisions'>(
    topics.length > 0 && comments.length === 0 ? 'topics' : 'comments',
  );
  return (
    <>
      <Standing record={record} />
      <FullRow>
        <Segments
          wraps
          label={t('Member')}
          choices={[
            { value: 'comments', label: t('Comments') },
            { value: 'topics', label: t('Topics') },
            { value: 'decisions', label: t('Decisions') },
          ]}
          value={shown}
          onChange={setShown}
        />
      </FullRow>
      {shown === 'comments' && <Posts posts={comments} total={commentCount} />}
      {shown === 'topics' && <Posts posts={topics} total={topicCount} />}
      {shown === 'decisions' && <Decisions userId={member.id} />}
    </>
  );
}

function MemberPage({ userId }: { userId: string }): ReactNode {
  const query = useMemberRecord(userId);
  return (
    <ScrollScreen flush>
      {query.data ? (
        <Record record={query.data} />
      ) : (
        <LoadState query={query} skeleton={<FullRowsSkeleton />} />
      )}
    </ScrollScreen>
  );
}

export function MemberScene({ route: { params } }: SceneProps<'Member'>): ReactNode {
  return (
    <ModeratorsOnly>
      <MemberPage key={params.userId} userId={params.userId} />
    </ModeratorsOnly>
  );
}
