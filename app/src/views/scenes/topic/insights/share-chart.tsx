import { Fragment, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { fontSizes, space, useTheme } from '~/lib/theme';
import { spreadLabels } from '~/hooks/insights/figures';
import { optionLetter } from '~/hooks/topics/labels';
import { Text } from '~/views/components/text';
import { lineWidth, type LineStyle } from './line-style';

interface Props {
  /** In the options' order. Shares are percentages, one for each step. */
  lines: { label: string; shares: number[]; style: LineStyle }[];
  /** Participants at each point. Spacing by them, not by time, keeps a burst of votes readable. */
  steps: number[];
  /** When the first and the last point were reached. */
  ends: string[];
  /** For a Battle's sides, which have no letters: each line ends in its name. */
  named: boolean;
}

const height = 200;
const margin = { top: 14, bottom: 14, left: 38 };
const labelLine = 14;
/** Between a line's last point and its label. */
const tieWidth = 21;
const axisText = {
  fontSize: fontSizes.meta,
  // An SVG in a browser would fall back to a serif.
  fontFamily: Platform.select({ web: 'system-ui, sans-serif' }),
};

/** Hidden from screen readers, which get the sentences under it. */
export function ShareChart({ lines, steps, ends, named }: Props): ReactNode {
  const { colors, stacked } = useTheme();
  const [width, setWidth] = useState(0);

  const ceiling = Math.ceil(Math.max(1, ...lines.flatMap(({ shares }) => shares)) / 10) * 10;
  const [firstStep = 0] = steps;
  const span = (steps.at(-1) ?? 0) - firstStep;
  const labelSize = named
    ? { width: width / 5, height: 2 * labelLine }
    : { width: 13, height: labelLine };
  const right = width - labelSize.width - tieWidth;
  const bottom = height - margin.bottom;
  const x = (index: number): number =>
    margin.left + (((steps[index] ?? 0) - firstStep) / span) * (right - margin.left);
  const y = (share = 0): number => bottom - (share / ceiling) * (bottom - margin.top);
  const labelYs = spreadLabels(
    lines.map(({ shares }) => y(shares.at(-1))),
    labelSize.height,
    bottom,
  );
  const baseline = axisText.fontSize / 3;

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
                  {...axisText}
                  x={margin.left - 6}
                  y={y(share) + baseline}
                  textAnchor="end"
                  fill={colors.textMuted}
                >
                  {`${share}%`}
                </SvgText>
              </Fragment>
            ))}
            {lines.map(({ shares, style: { color, dashes } }, position) => (
              <Fragment key={position}>
                <Polyline
                  points={shares.map((share, index) => `${x(index)},${y(share)}`).join(' ')}
                  fill="none"
                  stroke={colors[color]}
                  strokeWidth={lineWidth}
                  strokeDasharray={dashes}
                  strokeLinejoin="round"
                />
                {/* Crowded labels move apart, so each is tied to its own line. */}
                <Line
                  x1={right}
                  y1={y(shares.at(-1))}
                  x2={right + tieWidth - 3}
                  y2={labelYs[position]}
                  stroke={colors[color]}
                />
                <Circle cx={right} cy={y(shares.at(-1))} r={3.5} fill={colors[color]} />
              </Fragment>
            ))}
          </Svg>
        )}
        {lines.map((line, position) => (
          <View
            key={position}
            style={[
              styles.label,
              labelSize,
              { top: (labelYs[position] ?? 0) - labelSize.height / 2 },
            ]}
          >
            {/* The key below has each name in full. */}
            <Text bold numberOfLines={2} allowFontScaling={false} style={styles.labelText}>
              {named ? line.label : optionLetter(position)}
            </Text>
          </View>
        ))}
      </View>
      <View
        style={[styles.ends, !stacked && { marginLeft: margin.left, marginRight: width - right }]}
      >
        {ends.map((end, index) => (
          <Text key={index} size="meta" color="textMuted" style={index > 0 && styles.lastEnd}>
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
    gap: space.sm,
  },
  lastEnd: { textAlign: 'right' },
  label: { position: 'absolute', right: 0, justifyContent: 'center' },
  labelText: { fontSize: fontSizes.meta, lineHeight: labelLine },
});
