import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { useTheme } from '~/lib/theme';

const fade = css.keyframes({ '50%': { opacity: 0.35 } });

/** A shape that fades out and in for ever, and is still under reduced motion. */
export function Fading({
  cycleMs,
  style,
}: {
  cycleMs: number;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const { reduceMotion } = useTheme();
  return (
    <Animated.View
      style={[
        style,
        !reduceMotion && {
          animationName: fade,
          animationDuration: cycleMs,
          animationIterationCount: 'infinite',
        },
      ]}
    />
  );
}
