import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { useTheme, type ColorName } from '~/lib/theme';

const easeMs = 450;
const grow = css.keyframes({ from: { width: '0%' } });

export function barColor({ mine, leading }: { mine: boolean; leading: boolean }): ColorName {
  if (mine) return 'barMine';
  return leading ? 'barLeading' : 'barOther';
}

interface Props {
  percent: number;
  color: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Fills a share of its parent's width. It eases off the JavaScript thread, or jumps under reduced motion. */
export function Bar({ percent, color, style }: Props): ReactNode {
  const { colors, reduceMotion } = useTheme();
  return (
    <Animated.View
      testID="bar"
      style={[
        { height: '100%', width: `${percent}%`, backgroundColor: colors[color] },
        style,
        !reduceMotion && {
          animationName: grow,
          animationDuration: easeMs,
          animationTimingFunction: 'ease-out',
          transitionProperty: 'width',
          transitionDuration: easeMs,
          transitionTimingFunction: 'ease-out',
        },
      ]}
    />
  );
}
