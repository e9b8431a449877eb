import type { Comment } from '@live-topic-voting/contract';
import type { FlashListRef } from '@shopify/flash-list';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '~/hooks/cache/use-list';
import type { ThreadRow } from '~/hooks/comments/threads';
import { useMuteFilter } from '~/hooks/mutes';
import type { TopicOutline } from '~/hooks/topics';
import { EmptyState } from '~/views/components/empty-state';
import { FullRowsSkeleton } from '~/views/components/full-row';
import { PagedList } from '~/views/components/paged-list';
import { CommentRow, MoreRepliesRow } from './rows';

interface Props {
  ref: RefObject<FlashListRef<ThreadRow> | null>;
  topic: TopicOutline;
  query: PagedQuery<Comment>;
  rows: ThreadRow[];
  markedIds: string[];
  /** Whether only one side's threads are listed. */
  filtered: boolean;
  header: ReactNode;
  onReply: (comment: Comment) => void;
}

export function Threads({ topic, markedIds, filtered, onReply, ...list }: Props): ReactNode {
  const { t } = useTranslation();
  const { hidesText } = useMuteFilter();

  // Keyed, because the list reuses a row's components for other rows.
  const renderRow = (row: ThreadRow): ReactNode => {
    if (row.kind === 'more') return <MoreRepliesRow key={row.key} topicId={topic.id} more={row} />;
    const { comment } = row;
    return (
      <CommentRow
        key={row.key}
        topic={topic}
        comment={comment}
        marked={markedIds.includes(comment.id)}
        muted={hidesText(comment.body)}
        onReply={onReply}
      />
    );
  };

  return (
    <PagedList
      {...list}
      flush
      keyOf={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderRow={renderRow}
      skeleton={<FullRowsSkeleton />}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={filtered ? t('No comments from this side yet') : t('No comments yet')}
          hint={filtered ? t('Try another side.') : t('Be the first to say what you think.')}
        />
      }
    />
  );
}
