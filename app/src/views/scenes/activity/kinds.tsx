import type { Activity, CommentActivity, ResultActivity } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollapse } from '~/hooks/collapsing';
import { Avatar } from '~/views/components/avatar';
import { ModeratorBadge } from '~/views/components/byline';
import { CollapsedRow } from '~/views/components/collapsed';
import { excerptOf } from '~/views/components/comment/body';
import { Text } from '~/views/components/text';
import { Outcome } from '~/views/components/topic/outcome';
import { DecisionRow } from './decision';
import { ActivityRow, KindIcon, OnTopic, pictureSize } from './row';

interface Props<Item> {
  item: Item;
  isNew: boolean;
}

function CommentRow({ item, isNew }: Props<CommentActivity>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { topicId, commentId } = item;
  const handle = item.authorHandle;
  // The server leaves out whoever I have blocked, so only a report can collapse it.
  const collapse = useCollapse({ id: commentId, authorId: null, authorHandle: handle });
  if (collapse) return <CollapsedRow {...collapse} />;
  return (
    <ActivityRow
      picture={<Avatar handle={item.authorHandle} size={pictureSize} />}
      headline={
        item.kind === 'reply'
          ? t('{{handle}} replied to you', { handle })
          : t('{{handle}} commented on your topic', { handle })
      }
      badge={item.authorIsModerator && <ModeratorBadge />}
      at={item.createdAt}
      isNew={isNew}
      onPress={() => navigation.navigate('Comments', { topicId, commentId })}
    >
      <Text>{excerptOf(item.body)}</Text>
      <OnTopic title={item.title} />
    </ActivityRow>
  );
}

function ResultRow({ item: { topic, createdAt }, isNew }: Props<ResultActivity>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const collapse = useCollapse(topic);
  if (collapse) return <CollapsedRow {...collapse} />;
  return (
    <ActivityRow
      picture={<KindIcon name="flag" />}
      headline={t('Final results')}
      at={createdAt}
      isNew={isNew}
      onPress={() => navigation.navigate('Topic', { id: topic.id })}
    >
      <Text>{topic.title}</Text>
      <Outcome topic={topic} />
    </ActivityRow>
  );
}

export function AnyActivity({ item, isNew }: Props<Activity>): ReactNode {
  if (item.kind === 'result') return <ResultRow item={item} isNew={isNew} />;
  if (item.kind === 'moderation') return <DecisionRow item={item} isNew={isNew} />;
  return <CommentRow item={item} isNew={isNew} />;
}
