import type { Comment } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useMoreReplies } from '~/hooks/comments';
import { isolate } from '~/lib/i18n/isolate';
import { space, themedStyles, touchTarget } from '~/lib/theme';
import { Badge } from '~/views/components/badge';
import { Button } from '~/views/components/button';
import { FullRow } from '~/views/components/full-row';
import { Icon } from '~/views/components/icon';
import { InlineMessage } from '~/views/components/inline-message';
import { Text } from '~/views/components/text';
import { TimeAgo } from '~/views/components/time-ago';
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
  /** In a Debate, the option that its writer chose. */
  stance: string | undefined;
  onReply: (comment: Comment) => void;
}

export function CommentRow({ comment, stance, onReply }: CommentProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, body, parentId, authorHandle, createdAt } = comment;
  const isReply = parentId !== null;

  // A moderator is sent the text of a hidden comment, and anyone else an empty one.
  if (status === 'deleted' || body === '') {
    return (
      <Indented isReply={isReply}>
        <FullRow role="article">
          <Text color="textMuted">
            {status === 'deleted' ? t('[deleted]') : t('This comment is hidden')}
          </Text>
        </FullRow>
      </Indented>
    );
  }

  return (
    <Indented isReply={isReply}>
      <FullRow role="article" style={styles.comment}>
        <View style={styles.line}>
          {isReply && (
            <View accessible role="img" aria-label={t('In reply')}>
              <Icon name="return-down-forward" size={14} color="textMuted" />
            </View>
          )}
          <Text bold size="secondary">
            {authorHandle}
          </Text>
          <TimeAgo at={createdAt} />
          {!!stance && (
            <Badge tone="info" label={t('Chose {{option}}', { option: isolate(stance) })} />
          )}
          {status === 'hidden' && (
            <Badge tone="warning" icon="eye-off-outline" label={t('Hidden')} />
          )}
        </View>
        <Text selectable>{body}</Text>
        <CommentActions comment={comment} onReply={() => onReply(comment)} />
      </FullRow>
    </Indented>
  );
}

export function MutedRow({ comment, onShow }: { comment: Comment; onShow: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Indented isReply={comment.parentId !== null}>
      <Pressable role="button" onPress={onShow}>
        {({ pressed }) => (
          <FullRow style={[styles.line, styles.muted, pressed && styles.pressed]}>
            <Text color="textMuted">{t('Hidden by your filters')}</Text>
            <Text bold size="secondary" color="primaryText">
              {t('Show')}
            </Text>
          </FullRow>
        )}
      </Pressable>
    </Indented>
  );
}

interface MoreProps {
  topicId: string;
  threadId: string;
  cursor: string;
}

export function MoreRepliesRow({ topicId, threadId, cursor }: MoreProps): ReactNode {
  const { t } = useTranslation();
  const { run, busy, problem } = useMoreReplies(topicId, threadId);
  return (
    <Indented isReply>
      <FullRow>
        <Button
          small
          kind="plain"
          label={t('More replies')}
          busy={busy}
          onPress={() => run(cursor)}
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
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  muted: { minHeight: touchTarget, justifyContent: 'space-between' },
  pressed: { backgroundColor: colors.sunken },
}));
