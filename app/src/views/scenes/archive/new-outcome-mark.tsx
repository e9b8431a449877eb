import type { Topic } from '@live-topic-voting/contract';
import { useFocusEffect, useNavigationState } from '@react-navigation/native';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { onBackground } from '~/lib/app-state';
import { markOutcomesSeen, useOutcomeIsNew } from '~/store/seen-outcomes';
import { Badge } from '~/views/components/badge';

/** The marks drawn during this visit. One that was never scrolled to is still news next time. */
const drawn = new Map<string, Topic>();

function clearDrawnMarks(): void {
  markOutcomesSeen([...drawn.values()]);
  drawn.clear();
}

/** A visit ends on leaving the tab or the app. Opening a topic from the list is part of it. */
export function useMarksClearOnLeaving(): void {
  const onTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Archive');
  useEffect(() => {
    if (!onTab) return;
    const stop = onBackground(clearDrawnMarks);
    return () => {
      stop();
      clearDrawnMarks();
    };
  }, [onTab]);
}

/** For a topic whose final results are on its card. */
export function NewOutcomeMark({ topic }: { topic: Topic }): ReactNode {
  const { t } = useTranslation();
  const isNew = useOutcomeIsNew(topic);
  useFocusEffect(
    useCallback(() => {
      if (isNew) drawn.set(topic.id, topic);
    }, [isNew, topic]),
  );
  if (!isNew) return null;
  return (
    <View style={styles.mark}>
      <Badge tone="warning" icon="flag" label={t('Closed since you last looked')} />
    </View>
  );
}

const styles = StyleSheet.create({ mark: { flexDirection: 'row' } });
