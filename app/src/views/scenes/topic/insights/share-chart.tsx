import { Fragment, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { fontSizes, useTheme, type ColorName } from '~/lib/theme';
import { spreadLabels } from '~/hooks/insights/figures';
import { optionLetter } from '~/hooks/topics/labels';
import { Text } from '~/views/components/text';

interface Props {
  /** In the options' order. Shares are percentages, one for each step. */
  lines: { shares: number[]; color: ColorName }[];
  /** Participants at each point. Spacing by them, not by time, keeps a burst of votes readable. */
  steps: number[];
  /** When the first and the last point were reached. */
  ends: string[];
}

const height = 160;
const margin = { top: 8, right: 34, bottom: 8, left: 38 };
const label = {
  fontSize: fontSizes.meta,
  // An SVG in a browser would fall back to a serif.
  fontFamily: Platform.select({ web: 'system-ui, sans-serif' }),
};

/** Hidden from screen readers, which get the sentences under it. */
export function ShareChart({ lines, steps, ends }: Props): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const ceiling = Math.ceil(Math.max(1, ...lines.flatMap(({ shares }) => shares)) / 20) * 20;
  const [firstStep = 0] = steps;
  const span = (steps.at(-1) ?? 0) - firstStep;
  const right = width - margin.right;
  const bottom = height - margin.bottom;
  const x = (index: number): number =>
    margin.left + (((steps[index] ?? 0) - firstStep) / span) * (right - margin.left);
  const y = (share = 0): number => bottom - (share / ceiling) * (bottom - margin.top);
  const letterYs = spreadLabels(
    lines.map(({ shares }) => y(shares.at(-1))),
    label.fontSize + 1,
    bottom,
  );
  const baseline = label.fontSize / 3;

  return (
    <View aria-hidden testID="share-chart">
      <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {[0, ceiling / 2, ceiling].map((share) => (
              <Fragment key={share}>
                <Line
                  x1={margin.left}
                  x2={right}
                  y1={y(share)}
                  y2={y(share)}
                  stroke={colors.divider}
                />
                <SvgText
                  {...label}
                  x={margin.left - 6}
                  y={y(share) + baseline}
                  textAnchor="end"
                  fill={colors.textMuted}
                >
                  {`${share}%`}
                </SvgText>
              </Fragment>
            ))}
            {lines.map(({ shares, color }, position) => (
              <Fragment key={position}>
                <Polyline
                  points={shares.map((share, index) => `${x(index)},${y(share)}`).join(' ')}
                  fill="none"
                  stroke={colors[color]}
                  strokeWidth={color === 'barOther' ? 1.5 : 2.5}
                  strokeLinejoin="round"
                  strokeLinecap="round"
                />
                {/* Crowded letters move apart, so each is tied to its own line. */}
                <Line
                  x1={right}
                  y1={y(shares.at(-1))}
                  x2={right + 18}
                  y2={letterYs[position]}
                  stroke={colors[color]}
                />
                <Circle cx={right} cy={y(shares.at(-1))} r={3.5} fill={colors[color]} />
                <SvgText
                  {...label}
                  x={right + 21}
                  y={(letterYs[position] ?? 0) + baseline}
                  fontWeight="700"
                  fill={colors.text}
                >
                  {optionLetter(position)}
                </SvgText>
              </Fragment>
            ))}
          </Svg>
        )}
      </View>
      <View style={styles.ends}>
        {ends.map((end, index) => (
          <Text key={index} size="meta" color="textMuted">
            {end}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ends: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: margin.left,
    marginRight: margin.right,
  },
});
