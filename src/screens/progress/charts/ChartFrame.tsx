import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { G, Line, Text, type TextProps } from 'react-native-svg';

import { getFraction, listGridValues, type ValueAxis } from '../../../domain/chartAxes';
import { formatInteger } from '../../../domain/text';
import { colors, fonts, spacing, typography } from '../../../theme';

/** Left and right of a chart: the screen's gutter, then its card's border and padding. */
const CHART_MARGIN = spacing.gutter + 1 + spacing.md;
const CHART_HEIGHT = 172;
const LABEL_DIGIT_WIDTH = 8;

export interface ChartLayout {
  axis: ValueAxis;
  width: number;
  /** The plot area's edges. */
  left: number;
  top: number;
  bottom: number;
  getY(value: number): number;
}

export interface TimeLabel {
  x: number;
  text: string;
  anchor: TextProps['textAnchor'];
}

export function useChartWidth(): number {
  return useWindowDimensions().width - 2 * CHART_MARGIN;
}

export function getChartLayout(width: number, axis: ValueAxis): ChartLayout {
  const top = spacing.sm;
  const bottom = CHART_HEIGHT - spacing.xl;
  return {
    axis,
    width,
    left: formatInteger(axis.max).length * LABEL_DIGIT_WIDTH + spacing.xs,
    top,
    bottom,
    getY: (value) => bottom - getFraction(value, axis) * (bottom - top),
  };
}

const LABEL_PROPS = {
  fill: colors.muted,
  fontFamily: fonts.regular,
  fontSize: typography.small.fontSize,
};

interface ChartFrameProps {
  layout: ChartLayout;
  timeLabels: TimeLabel[];
  /** SVG elements, drawn over the gridlines. */
  children: ReactNode;
}

/** Draws both axes. It is hidden from screen readers: each chart supplies a text alternative. */
export function ChartFrame({ layout, timeLabels, children }: ChartFrameProps) {
  const { axis, width, left, getY } = layout;
  return (
    <View aria-hidden>
      <Svg width={width} height={CHART_HEIGHT}>
        {listGridValues(axis).map((value) => (
          <G key={value} transform={`translate(0 ${getY(value)})`}>
            <Line x1={left} x2={width} stroke={colors.border} />
            <Text {...LABEL_PROPS} x={left - spacing.xs} y={4} textAnchor="end">
              {formatInteger(value)}
            </Text>
          </G>
        ))}
        {timeLabels.map(({ x, text, anchor }) => (
          <Text key={x} {...LABEL_PROPS} x={x} y={CHART_HEIGHT - spacing.xs} textAnchor={anchor}>
            {text}
          </Text>
        ))}
        {children}
      </Svg>
    </View>
  );
}
