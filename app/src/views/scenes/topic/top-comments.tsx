import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isUnwanted } from '~/hooks/collapsing';
import { useTopComments } from '~/hooks/comments/reading';
import { useSession } from '~/hooks/session';
import type { TopicOutline } from '~/hooks/topics';
import { space } from '~/lib/theme';
import { Card } from '~/views/components/card';
import { excerptOf } from '~/views/components/comment/body';
import { CommentByline } from '~/views/components/comment/byline';
import { PressableRow } from '~/views/components/full-row';
import { Text } from '~/views/components/text';

/** For a topic whose results are shown. A tap opens the comment in its thread. */
export function TopComments({ topic }: { topic: TopicOutline }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const comments = useTopComments(topic).filter((comment) => !isUnwanted(session, comment));
  if (comments.length === 0) return null;
  return (
    <Card flush>
      <Text heading bold style={styles.heading}>
        {t('Top comments')}
      </Text>
      {comments.map((comment) => (
        <PressableRow
          key={comment.id}
          onPress={() =>
            navigation.navigate('Comments', { topicId: topic.id, commentId: comment.id })
          }
        >
          <CommentByline comment={comment} options={topic.options} />
          <Text>{excerptOf(comment.body)}</Text>
          {comment.likeCount > 0 && (
            <Text size="meta" color="textMuted">
              {t('{{count, number}} likes', { count: comment.likeCount })}
            </Text>
          )}
        </PressableRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
