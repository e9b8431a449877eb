import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { pollEveryMs, useLastPolledAt } from '~/hooks/topics/live';
import { useOnline } from '~/lib/connectivity';
import { useTopicLiveStatus } from '~/lib/live';
import { themedStyles, useTheme } from '~/lib/theme';

const fill = css.keyframes({ from: { width: '0%' }, to: { width: '100%' } });

function Strip({ topicId }: { topicId: string }): ReactNode {
  const styles = useStyles();
  const polledAt = useLastPolledAt(topicId);
  if (polledAt === undefined) return null;
  return (
    <View testID="countdown-strip" style={styles.track}>
      <Animated.View
        key={polledAt}
        style={[
          styles.fill,
          {
            animationName: fill,
            animationDuration: pollEveryMs,
            animationTimingFunction: 'linear',
          },
        ]}
      />
    </View>
  );
}

/** Fills up until the next poll, while the socket is down and the server still answers. */
export function CountdownStrip({ topicId }: { topicId: string }): ReactNode {
  const { reduceMotion } = useTheme();
  const online = useOnline();
  const paused = useTopicLiveStatus(topicId) === 'paused';
  return paused && online && !reduceMotion && <Strip topicId={topicId} />;
}

const useStyles = themedStyles((colors) => ({
  track: { height: 3, backgroundColor: colors.track },
  fill: { width: '100%', height: 3, backgroundColor: colors.primaryPressed },
}));
