import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radius, space, themedStyles } from '~/lib/theme';
import { Icon } from '~/views/components/icon';
import { Text } from '~/views/components/text';

interface Props {
  topicId: string;
  onUnsave: () => void;
  /** True from the start of a swipe until the card is back in place. */
  onSwiping: (swiping: boolean) => void;
  children: ReactNode;
}

/** A shortcut for the card's own Unsave button, and so hidden from screen readers. */
export function SwipeToUnsave({ topicId, onUnsave, onSwiping, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  // The list hands a swiped row on to another topic.
  useLayoutEffect(() => {
    swipeable.current?.reset();
    onSwiping(false);
  }, [topicId, onSwiping]);

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableClose={() => onSwiping(false)}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        onUnsave();
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="bookmark-outline" size={22} color="onDanger" />
          <Text bold center size="secondary" color="onDanger">
            {t('Unsave')}
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  container: { borderRadius: radius.card },
  action: {
    width: 144,
    padding: space.sm,
    gap: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));
