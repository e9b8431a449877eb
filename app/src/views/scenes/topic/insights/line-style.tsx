import type { Topic } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';
import { accentAt, useTheme, type ColorName } from '~/lib/theme';
import { sideColor } from '~/views/components/poll/battle-sides';

export interface LineStyle {
  color: ColorName;
  dashes?: number[];
}

/** Each line has a pattern of its own as well as a hue, so that colour is not the only cue. */
const patterns = [
  undefined,
  [8, 4],
  [2, 3],
  [10, 3, 2, 3],
  [14, 3],
  [4, 4],
  [2, 6],
  [8, 2, 2, 2, 2, 2],
];

export function lineStyle(format: Topic['format'], position: number): LineStyle {
  return format === 'battle'
    ? { color: sideColor(position) }
    : { color: accentAt(position), dashes: patterns[position] };
}

export const lineWidth = 2.5;

const sampleWidth = 32;

/** A stretch of a line, for the key. */
export function LineSample({ color, dashes }: LineStyle): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={sampleWidth} height={4} style={{ flexShrink: 0 }}>
      <Line
        x2={sampleWidth}
        y1={2}
        y2={2}
        stroke={colors[color]}
        strokeWidth={lineWidth}
        strokeDasharray={dashes}
      />
    </Svg>
  );
}
