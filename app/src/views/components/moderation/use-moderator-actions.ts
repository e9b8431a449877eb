import type { TargetRef } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsModerator } from '~/hooks/moderation';
import { useDecide } from '~/hooks/moderation/decide';
import type { SheetAction } from '../action-sheet';
import { reasonLabel, useAskReason } from '../report/reasons';

export interface ModeratedPost {
  id: string;
  authorId: string | null;
  authorIsModerator: boolean;
  status?: string;
  /** Its author is a moderator, though it names none. */
  isPulse?: boolean;
}

/** Hides a post that nobody has reported, after asking why for the log. */
export function useHideWithReason(target: TargetRef): () => void {
  const { t } = useTranslation();
  const askReason = useAskReason();
  const { run } = useDecide({ about: target.targetId });
  return () =>
    askReason(
      (reason) => run([{ ...target, action: 'hide', reason: reasonLabel(t, reason) }]),
      t('Why are you hiding this?'),
    );
}

/** What a moderator can do about a topic or comment, for its action sheet. Empty for anyone else. */
export function useModeratorActions(
  targetType: TargetRef['targetType'],
  post: ModeratedPost,
): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = { targetType, targetId: post.id };
  const hide = useHideWithReason(target);
  const { run } = useDecide({ about: post.id });
  if (!useIsModerator() || post.status === 'deleted') return [];

  const hiding =
    post.status === 'hidden'
      ? { label: t('Unhide'), onPress: () => run([{ ...target, action: 'unhide' }]) }
      : { label: t('Hide'), onPress: hide, destructive: true };
  const userId = post.authorId;
  if (!userId || post.authorIsModerator || post.isPulse) return [hiding];
  return [
    hiding,
    {
      label: t('Suspend user'),
      onPress: () => navigation.navigate('Suspend', { userIds: userId }),
      destructive: true,
    },
    { label: t('View member'), onPress: () => navigation.navigate('Member', { userId }) },
  ];
}
