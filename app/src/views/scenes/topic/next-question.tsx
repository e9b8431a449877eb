import type { Topic } from '@live-topic-voting/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useListOf, useNextQuestion, useOpeningFrom, type TopicList } from '~/hooks/next-question';
import type { TopicOutline } from '~/hooks/topics';
import { useLiveCard } from '~/hooks/topics/live';
import { radius, space, themedStyles } from '~/lib/theme';
import { Button } from '~/views/components/button';
import { Icon } from '~/views/components/icon';
import { Skeleton } from '~/views/components/skeleton';
import { Text } from '~/views/components/text';

interface OfferProps {
  list: TopicList;
  next: Pick<Topic, 'id' | 'title' | 'status'>;
}

function Offer({ list, next }: OfferProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const noteOpening = useOpeningFrom(list);
  // So that one which has closed, or was answered on another device, gives way to the next.
  useLiveCard(next);
  const open = (): void => {
    noteOpening(next.id);
    // In place of this topic, so that Back leads to the list.
    navigation.dispatch(StackActions.replace('Topic', { id: next.id }));
  };
  return (
    <Pressable
      role="button"
      onPress={open}
      style={({ pressed }) => [styles.offer, pressed && styles.pressed]}
    >
      <View style={styles.words}>
        <Text size="secondary" color="onPrimary">
          {t('Next question')}
        </Text>
        <Text bold color="onPrimary">
          {next.title}
        </Text>
      </View>
      <Icon name="arrow-forward" size={24} color="onPrimary" />
    </Pressable>
  );
}

function FromList({ list, topic }: { list: TopicList; topic: TopicOutline }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Asked while the ballot is still shown, so that the answer is there when the results are.
  const { next, searching } = useNextQuestion(list, topic.id);
  if (!topic.hasResults) return null;
  if (next) return <Offer list={list} next={next} />;
  if (searching) return <Skeleton width="100%" height={offerHeight} />;
  return (
    <Button
      kind="secondary"
      icon="list"
      label={t('Back to the list')}
      onPress={() => navigation.goBack()}
    />
  );
}

export function NextQuestion({ topic }: { topic: TopicOutline }): ReactNode {
  const list = useListOf(topic.id);
  return list && <FromList list={list} topic={topic} />;
}

const offerHeight = 64;

const useStyles = themedStyles((colors) => ({
  offer: {
    minHeight: offerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  pressed: { backgroundColor: colors.primaryPressed },
  words: { flex: 1 },
}));
