import type { Topic } from '@live-topic-voting/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useToggleSaved } from '~/hooks/archive/saving';
import { useIsModerator } from '~/hooks/moderation';
import { useCollapse } from '~/hooks/collapsing';
import { useOpeningFromList } from '~/hooks/next-question';
import { useLiveCard, usePhase } from '~/hooks/topics/live';
import { hasResults } from '~/hooks/topics/merge';
import { space, themedStyles, touchTarget } from '~/lib/theme';
import { Badge } from '../badge';
import { Byline } from '../byline';
import { Card } from '../card';
import { CollapsedCard } from '../collapsed';
import { ModerateButton } from '../moderation/moderate-button';
import { Skeleton } from '../skeleton';
import { Text } from '../text';
import { useCramped } from '../use-cramped';
import { TopicBadges } from './badges';
import { Fact, Facts } from './fact';
import { OptionsLine } from './options-line';
import { Outcome } from './outcome';
import { Bookmark } from './save-button';
import { TimeLeft } from './time-left';

interface Props {
  topic: Topic;
  /** Stands above the outcome once that is final. */
  finalMark?: ReactNode;
  /** In place of the bookmark. */
  corner?: ReactNode;
  /** Makes the category a button. */
  onCategory?: (id: string) => void;
  /** Hears that the topic is about to open, and stops it by returning false. */
  onOpen?: () => unknown;
}

interface FootProps {
  handle: string | null;
  isModerator: boolean;
  voted: boolean;
}

const Foot = memo(function Foot({ voted, ...author }: FootProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!author.handle && !voted) return null;
  return (
    <View style={styles.foot}>
      <Byline {...author} />
      {voted && <Badge tone="accent" icon="checkmark" label={t('Voted')} />}
    </View>
  );
});

export const TopicCard = memo(function TopicCard({
  topic,
  finalMark,
  corner,
  onCategory,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const toggleSaved = useToggleSaved();
  const noteOpening = useOpeningFromList();
  const cramped = useCramped();
  // Under large text there is room for one button, and the topic's own menu has the same actions.
  const moderates = useIsModerator() && !cramped && !corner;
  const [pressed, setPressed] = useState(false);
  useLiveCard(topic);
  usePhase(topic);
  const collapse = useCollapse(topic);
  if (collapse) return <CollapsedCard {...collapse} />;

  const opens = {
    onPressIn: () => setPressed(true),
    onPressOut: () => setPressed(false),
    onPress() {
      if (onOpen?.() === false) return;
      noteOpening(topic.id);
      navigation.navigate('Topic', { id: topic.id });
    },
  };

  return (
    <Card flush style={pressed && styles.pressed}>
      {/* Apart from the card's button, which may hold no other. A tap beside the category opens too. */}
      <Pressable
        {...opens}
        accessible={false}
        tabIndex={-1}
        style={[styles.top, moderates && styles.besideTwo]}
      >
        <TopicBadges topic={topic} onCategory={onCategory} />
      </Pressable>
      <Pressable {...opens} role="button" style={styles.body}>
        <Text size="title">{topic.title}</Text>
        {hasResults(topic) ? (
          <Outcome topic={topic} finalMark={finalMark} />
        ) : (
          <OptionsLine topic={topic} />
        )}
        <Facts>
          <Fact icon="stats-chart-outline">
            {t('{{count, number}} votes', { count: topic.voteCount })}
          </Fact>
          {topic.commentCount > 0 && (
            <Fact icon="chatbubble-outline">
              {t('{{count, number}} comments', { count: topic.commentCount })}
            </Fact>
          )}
          <TimeLeft topic={topic} />
        </Facts>
        <Foot
          handle={topic.authorHandle}
          isModerator={topic.authorIsModerator}
          voted={!!topic.myOptionIds}
        />
      </Pressable>
      <View style={styles.save}>
        {moderates && <ModerateButton topic={topic} iconOnly />}
        {corner ?? <Bookmark saved={topic.saved} onPress={() => toggleSaved(topic)} />}
      </View>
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
  pressed: { backgroundColor: colors.sunken },
  top: {
    paddingTop: space.md,
    paddingBottom: 10,
    paddingStart: space.lg,
    paddingEnd: touchTarget + space.xs,
  },
  besideTwo: { paddingEnd: 2 * touchTarget + space.xs },
  body: { paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.sm },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  save: { position: 'absolute', top: 2, end: space.xs, flexDirection: 'row' },
}));
