import type { Comment } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSetLiked } from '~/hooks/comments';
import { withLike } from '~/hooks/comments/threads';
import { radius, space, themedStyles, touchTarget } from '~/lib/theme';
import { Icon, type IconName } from '~/views/components/icon';
import { InlineMessage } from '~/views/components/inline-message';
import { Text } from '~/views/components/text';
import { CommentMenu } from './menu';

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
  const like = useSetLiked(comment);
  const { liked, likeCount: count } =
    like.sending === undefined ? comment : withLike(comment, like.sending);

  return (
    <View>
      <InlineMessage message={like.problem} />
      <View style={styles.actions}>
        <Action
          icon={liked ? 'heart' : 'heart-outline'}
          label={count.toLocaleString(i18n.language)}
          spoken={`${liked ? t('Unlike') : t('Like')}, ${t('{{count, number}} likes', { count })}`}
          active={liked}
          onPress={() => like.run(!liked)}
        />
        <Action icon="chatbubble-outline" label={t('Reply')} onPress={onReply} />
        <View style={styles.menu}>
          <CommentMenu comment={comment} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, marginLeft: -space.sm },
  menu: { marginLeft: 'auto', marginRight: -space.sm },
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
