import type { Comment, CommentSort } from '@live-topic-voting/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useComments } from '~/hooks/comments';
import { useMuteFilter } from '~/hooks/mutes';
import type { TopicOutline } from '~/hooks/topics';
import { threadRows, type ThreadRow } from '~/hooks/comments/threads';
import { itemsOf } from '~/lib/http/paging';
import { EmptyState } from '~/views/components/empty-state';
import { FullRow, FullRowsSkeleton } from '~/views/components/full-row';
import { PagedList } from '~/views/components/paged-list';
import { Segments } from '~/views/components/segments';
import { Text } from '~/views/components/text';
import { CommentRow, MoreRepliesRow, MutedRow } from './rows';

interface Props {
  topic: TopicOutline;
  /** The thread that I last started. A new one sends the list back to its top, where it is. */
  lastThreadId: string | undefined;
  onReply: (comment: Comment) => void;
}

export function Threads({ topic, lastThreadId, onReply }: Props): ReactNode {
  const { t } = useTranslation();
  const [sort, setSort] = useState<CommentSort>('newest');
  const [revealedIds, setRevealedIds] = useState<string[]>([]);
  const query = useComments(topic.id, sort);
  const { hidesText } = useMuteFilter();
  const rows = useMemo(() => threadRows(itemsOf(query.data)), [query.data]);

  // Keyed, because the list reuses a row's components for other rows.
  const renderRow = (row: ThreadRow): ReactNode => {
    if (row.kind === 'more') {
      const { key, threadId, cursor } = row;
      return <MoreRepliesRow key={key} topicId={topic.id} threadId={threadId} cursor={cursor} />;
    }
    const { comment } = row;
    const { id, status, body, stanceOptionId } = comment;
    if (status !== 'deleted' && hidesText(body) && !revealedIds.includes(id))
      return <MutedRow comment={comment} onShow={() => setRevealedIds((ids) => [...ids, id])} />;
    const stance = topic.options.find((option) => option.id === stanceOptionId)?.label;
    return <CommentRow key={id} comment={comment} stance={stance} onReply={onReply} />;
  };

  return (
    <PagedList
      key={lastThreadId}
      flush
      query={query}
      rows={rows}
      keyOf={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderRow={renderRow}
      header={
        <FullRow>
          <Text heading size="title">
            {topic.title}
          </Text>
          <Segments
            label={t('Order of comments')}
            choices={[
              { value: 'newest', label: t('Newest') },
              { value: 'top', label: t('Top') },
            ]}
            value={sort}
            onChange={setSort}
          />
        </FullRow>
      }
      skeleton={<FullRowsSkeleton />}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('No comments yet')}
          hint={t('Be the first to say what you think.')}
        />
      }
    />
  );
}
