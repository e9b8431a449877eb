import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { useSession } from '~/hooks/session';
import type { TopicOutline } from '~/hooks/topics';
import { TopicMenu } from '~/views/components/topic/menu';

/** Puts the topic's sheet in the header, and leaves the screen once I have deleted the topic. */
export function useHeaderMenu(id: string, topic: TopicOutline | undefined): void {
  const navigation = useNavigation();
  const { events } = useSession();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => topic && <TopicMenu topic={topic} color="onChrome" />,
    });
  }, [navigation, topic]);
  useEffect(
    () =>
      events.on('topicDeleted', (deletedId) => {
        if (deletedId === id && navigation.isFocused()) navigation.goBack();
      }),
    [events, navigation, id],
  );
}
