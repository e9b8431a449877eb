import type { Comment } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCollapse } from '~/hooks/collapsing';
import { useMoreReplies } from '~/hooks/comments/reading';
import type { MoreReplies } from '~/hooks/comments/threads';
import type { TopicOutline } from '~/hooks/topics';
import { space, themedStyles } from '~/lib/theme';
import { Button } from '~/views/components/button';
import { CollapsedRow } from '~/views/components/collapsed';
import { CommentBody } from '~/views/components/comment/body';
import { CommentByline } from '~/views/components/comment/byline';
import { FullRow } from '~/views/components/full-row';
import { InlineMessage } from '~/views/components/inline-message';
import { Text } from '~/views/components/text';
import { CommentActions } from './actions';

/** A reply is set in from the edge, behind a line that runs down its thread. */
function Indented({ isReply, children }: { isReply: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  if (!isReply) return children;
  return (
    <View style={styles.indent}>
      <View style={styles.threadLine}>{children}</View>
    </View>
  );
}

interface CommentProps {
  comment: Comment;
  topic: TopicOutline;
  /** It is the one that a link led to, or one that has just been added. */
  marked: boolean;
  /** It holds a keyword that I have muted. */
  muted: boolean;
  onReply: (comment: Comment) => void;
}

export function CommentRow({ comment, topic, marked, muted, onReply }: CommentProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, body, parentId } = comment;
  const isReply = parentId !== null;
  const mark = marked && styles.marked;
  const collapse = useCollapse(comment, muted);

  // A moderator is sent the text of a hidden comment, and anyone else an empty one.
  if (status === 'deleted' || body === '') {
    return (
      <Indented isReply={isReply}>
        <FullRow role="article" style={mark}>
          <Text color="textMuted">
            {status === 'deleted' ? t('[deleted]') : t('This comment is hidden')}
          </Text>
        </FullRow>
      </Indented>
    );
  }

  if (collapse) {
    return (
      <Indented isReply={isReply}>
        <CollapsedRow {...collapse} />
      </Indented>
    );
  }

  return (
    <Indented isReply={isReply}>
      <FullRow role="article" style={[styles.comment, mark]}>
        {/* Names the thread's line, for those who cannot see the indent. */}
        {isReply && <View accessible role="img" aria-label={t('In reply')} style={styles.onLine} />}
        <CommentByline comment={comment} options={topic.options} />
        <CommentBody text={body} />
        <CommentActions comment={comment} onReply={() => onReply(comment)} />
      </FullRow>
    </Indented>
  );
}

export function MoreRepliesRow({
  topicId,
  more,
}: {
  topicId: string;
  more: MoreReplies;
}): ReactNode {
  const { t } = useTranslation();
  const { run, busy, problem } = useMoreReplies(topicId);
  return (
    <Indented isReply>
      <FullRow>
        <Button
          small
          kind="plain"
          label={more.direction === 'later' ? t('More replies') : t('Earlier replies')}
          busy={busy}
          onPress={() => run(more)}
        />
        <InlineMessage message={problem} />
      </FullRow>
    </Indented>
  );
}

const useStyles = themedStyles((colors) => ({
  indent: { paddingLeft: space.lg, backgroundColor: colors.surface },
  threadLine: { borderLeftWidth: 2, borderLeftColor: colors.divider },
  comment: { gap: space.xs, paddingBottom: 0 },
  marked: { backgroundColor: colors.tint },
  onLine: { position: 'absolute', top: 0, bottom: 0, left: -2, width: 2 },
}));
