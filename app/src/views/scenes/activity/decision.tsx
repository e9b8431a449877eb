import type { ModerationActivity } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '~/views/components/button';
import { CommentBody, excerptOf } from '~/views/components/comment/body';
import { useAskToDeleteComment } from '~/views/components/comment/use-ask-to-delete';
import { Text } from '~/views/components/text';
import { useAskToDeleteTopic } from '~/views/components/topic/use-ask-to-delete';
import { ActivityRow, KindIcon, OnTopic } from './row';

function headlineOf(t: TFunction, { event, topicId, commentId }: ModerationActivity): string {
  if (!topicId)
    return event === 'restored' ? t('Your posts were restored') : t('Your posts were hidden');
  const [ofComment, ofTopic] = {
    hidden: [t('Your comment was hidden'), t('Your topic was hidden')],
    held: [t('Your comment was held for review'), t('Your topic was held for review')],
    restored: [t('Your comment was restored'), t('Your topic was restored')],
    report_actioned: [
      t('A moderator acted on a comment that you reported'),
      t('A moderator acted on a topic that you reported'),
    ],
  }[event] as [string, string];
  return commentId ? ofComment : ofTopic;
}

function DeleteButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      small
      writes
      kind="secondary"
      icon="trash-outline"
      label={t('Delete')}
      onPress={onPress}
      style={styles.action}
    />
  );
}

function DeleteComment({ id, topicId }: { id: string; topicId: string }): ReactNode {
  return <DeleteButton onPress={useAskToDeleteComment({ id, topicId })} />;
}

function DeleteTopic(topic: { id: string; participantCount?: number }): ReactNode {
  return <DeleteButton onPress={useAskToDeleteTopic(topic)} />;
}

interface Props {
  item: ModerationActivity;
  isNew: boolean;
}

/** A moderator's decision. While my post is hidden, this is where I can read it and delete it. */
export function DecisionRow({ item, isNew }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event, topicId, commentId, content } = item;
  const row = {
    picture: (
      <KindIcon name={event === 'hidden' || event === 'held' ? 'eye-off' : 'shield-checkmark'} />
    ),
    headline: headlineOf(t, item),
    at: item.createdAt,
    isNew,
  };

  if (!topicId && event !== 'restored') {
    return (
      <ActivityRow {...row} onPress={() => navigation.navigate('HiddenPosts')}>
        <Text color="primaryText">{t('Read or delete them')}</Text>
      </ActivityRow>
    );
  }
  if (!topicId || !content) return <ActivityRow {...row} />;

  const { title, text, hidden } = content;
  const open = (): void =>
    commentId
      ? navigation.navigate('Comments', { topicId, commentId })
      : navigation.navigate('Topic', { id: topicId });
  return (
    <ActivityRow {...row} onPress={hidden || title === null ? undefined : open}>
      {!commentId && <Text bold>{title}</Text>}
      {hidden ? <CommentBody text={text} /> : <Text>{excerptOf(text)}</Text>}
      {commentId && title && <OnTopic title={title} />}
      {hidden && commentId && <DeleteComment id={commentId} topicId={topicId} />}
      {hidden && !commentId && (
        <DeleteTopic id={topicId} participantCount={content.participantCount ?? undefined} />
      )}
    </ActivityRow>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start' } });
