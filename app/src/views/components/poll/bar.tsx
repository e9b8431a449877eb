import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { useTheme, type ColorName } from '~/lib/theme';

const easeMs = 450;
const grow = css.keyframes({ from: { transform: [{ translateX: '-100%' }] } });

export function barColor({ mine, leading }: { mine: boolean; leading: boolean }): ColorName {
  if (mine) return 'barMine';
  return leading ? 'barLeading' : 'barOther';
}

interface Props {
  percent: number;
  color: ColorName;
  style?: StyleProp<ViewStyle>;
}

/**
 * Fills a share of a parent that clips it. It slides rather than resizes, so that easing needs
 * neither JavaScript nor layout. Under reduced motion it jumps.
 */
export function Bar({ percent, color, style }: Props): ReactNode {
  const { colors, reduceMotion } = useTheme();
  return (
    <Animated.View
      testID="bar"
      style={[
        {
          height: '100%',
          backgroundColor: colors[color],
          transform: [{ translateX: `${percent - 100}%` }],
        },
        style,
        !reduceMotion && {
          animationName: grow,
          animationDuration: easeMs,
          animationTimingFunction: 'ease-out',
          transitionProperty: 'transform',
          transitionDuration: easeMs,
          transitionTimingFunction: 'ease-out',
        },
      ]}
    />
  );
}
