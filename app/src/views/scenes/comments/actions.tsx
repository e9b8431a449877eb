import type { Comment } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDeleteComment, useSetLiked } from '~/hooks/comments';
import { withLike } from '~/hooks/comments/threads';
import { requireConnection } from '~/hooks/session/sign-in-gate';
import { radius, space, themedStyles, touchTarget } from '~/lib/theme';
import { useUser } from '~/store/credentials';
import { confirm } from '~/views/components/confirm';
import { Icon, type IconName } from '~/views/components/icon';
import { InlineMessage } from '~/views/components/inline-message';
import { useReport } from '~/views/components/report/use-report';
import { Text } from '~/views/components/text';

interface ActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** For a screen reader, in place of `label`. */
  spoken?: string;
  active?: boolean;
}

function Action({ icon, label, onPress, spoken, active }: ActionProps): ReactNode {
  const styles = useStyles();
  const color = active ? 'primaryText' : 'textMuted';
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      onPress={onPress}
      style={({ pressed }) => [styles.action, pressed && styles.pressed]}
    >
      <Icon name={icon} size={18} color={color} />
      <Text size="secondary" tabular color={color}>
        {label}
      </Text>
    </Pressable>
  );
}

interface Props {
  comment: Comment;
  onReply: () => void;
}

export function CommentActions({ comment, onReply }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  const like = useSetLiked(comment);
  const deletion = useDeleteComment(comment);
  const report = useReport({ targetType: 'comment', targetId: comment.id });
  const { liked, likeCount: count } =
    like.sending === undefined ? comment : withLike(comment, like.sending);

  const askToDelete = async (): Promise<void> => {
    const question = {
      title: t('Delete this comment?'),
      message: t('Its replies will stay. This cannot be undone.'),
      action: t('Delete'),
    };
    if (await confirm(question)) deletion.run();
  };

  return (
    <View>
      <InlineMessage message={deletion.problem ?? like.problem} />
      <View style={styles.actions}>
        <Action
          icon={liked ? 'heart' : 'heart-outline'}
          label={count.toLocaleString(i18n.language)}
          spoken={`${liked ? t('Unlike') : t('Like')}, ${t('{{count, number}} likes', { count })}`}
          active={liked}
          onPress={() => like.run(!liked)}
        />
        <Action icon="chatbubble-outline" label={t('Reply')} onPress={onReply} />
        {user?.id === comment.authorId ? (
          <Action
            icon="trash-outline"
            label={t('Delete')}
            onPress={() => requireConnection(() => void askToDelete())}
          />
        ) : (
          <Action icon="flag-outline" label={t('Report')} onPress={report} />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, marginLeft: -space.sm },
  action: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    paddingHorizontal: space.sm,
    borderRadius: radius.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  pressed: { backgroundColor: colors.sunken },
}));
