import type { Topic } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useToggleSaved } from '~/hooks/archive/saving';
import { useLiveCard, usePhase } from '~/hooks/topics/live';
import { space, themedStyles, touchTarget } from '~/lib/theme';
import { Badge } from '../badge';
import { Card } from '../card';
import { Skeleton } from '../skeleton';
import { Text } from '../text';
import { TopicBadges } from './badges';
import { Fact, Facts } from './fact';
import { Bookmark } from './save-button';
import { TimeLeft } from './time-left';

interface Props {
  topic: Topic;
  /** More lines under the facts, inside the tappable area. */
  footer?: ReactNode;
  /** A control for the top corner, in place of Save. */
  action?: ReactNode;
  /** In place of opening the topic. */
  onPress?: () => void;
}

export const TopicCard = memo(function TopicCard({
  topic,
  footer,
  action,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const toggleSaved = useToggleSaved();
  useLiveCard(topic);
  usePhase(topic);
  const corner =
    action ??
    (!topic.isPulse && <Bookmark saved={topic.saved} onPress={() => toggleSaved(topic)} />);
  return (
    <Card flush>
      <Pressable
        role="button"
        onPress={onPress ?? (() => navigation.navigate('Topic', { id: topic.id }))}
        style={({ pressed }) => [styles.body, pressed && styles.pressed]}
      >
        <View style={!!corner && styles.besideAction}>
          <TopicBadges topic={topic} />
        </View>
        <Text size="title">{topic.title}</Text>
        <Facts>
          <Fact icon="stats-chart-outline">
            {t('{{count, number}} votes', { count: topic.voteCount })}
          </Fact>
          <TimeLeft topic={topic} />
          {topic.myOptionIds && <Badge tone="accent" icon="checkmark" label={t('Voted')} />}
        </Facts>
        {footer}
      </Pressable>
      {!!corner && <View style={styles.action}>{corner}</View>}
    </Card>
  );
});

/** A screenful of cards that are still loading. */
export function TopicCardsSkeleton(): ReactNode {
  return (['90%', '70%', '85%', '60%', '80%'] as const).map((width) => (
    <Card key={width}>
      <Skeleton width="45%" />
      <Skeleton width={width} height={22} />
      <Skeleton width="55%" />
    </Card>
  ));
}

const useStyles = themedStyles((colors) => ({
  body: { padding: space.lg, gap: space.sm },
  pressed: { backgroundColor: colors.sunken },
  besideAction: { paddingEnd: touchTarget - space.md },
  action: { position: 'absolute', top: space.xs, end: space.xs },
}));
