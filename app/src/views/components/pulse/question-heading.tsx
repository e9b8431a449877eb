import type { Topic } from '@live-topic-voting/contract';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { moveFocusTo } from '~/lib/accessibility';
import { space } from '~/lib/theme';
import { Text } from '../text';
import { TopicBadges } from '../topic/badges';

interface Props {
  question: Pick<Topic, 'title' | 'categoryId' | 'type' | 'format'> & {
    description?: string | null;
  };
  /** Stands across from the badges. */
  aside?: ReactNode;
  /** The question has replaced the button that was pressed, so a screen reader should move to it. */
  takesFocus?: boolean;
}

/** The top of a Pulse card, for members and for the composer's preview. */
export function QuestionHeading({ question, aside, takesFocus }: Props): ReactNode {
  const title = useRef<View>(null);
  useEffect(() => {
    if (takesFocus && title.current) moveFocusTo(title.current);
  }, [takesFocus]);

  return (
    <View style={styles.heading}>
      <View style={styles.facts}>
        <TopicBadges topic={question} />
        {aside}
      </View>
      <View ref={title} accessible role="heading" {...{ 'aria-level': 2 }}>
        <Text size="display">{question.title}</Text>
      </View>
      {!!question.description && <Text color="textMuted">{question.description}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});
