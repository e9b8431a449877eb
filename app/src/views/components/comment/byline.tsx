import type { Comment, TopicOption } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../badge';
import { Byline } from '../byline';
import { TimeAgo } from '../time-ago';

interface Props {
  comment: Comment;
  /** Those of its topic, to name the side that a Debate's comment is tagged with. */
  options: Pick<TopicOption, 'id' | 'label'>[];
}

export function CommentByline({ comment, options }: Props): ReactNode {
  const { t } = useTranslation();
  const side = options.find(({ id }) => id === comment.stanceOptionId);
  return (
    <Byline handle={comment.authorHandle} isModerator={comment.authorIsModerator}>
      <TimeAgo at={comment.createdAt} />
      {side && <Badge tone="info" label={t('Chose {{option}}', { option: side.label })} />}
      {comment.status === 'hidden' && (
        <Badge tone="warning" icon="eye-off-outline" label={t('Hidden')} />
      )}
    </Byline>
  );
}
