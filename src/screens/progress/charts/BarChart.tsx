import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Rect } from 'react-native-svg';

import { Touchable } from '../../../components/Touchable';
import { fitValueAxis } from '../../../domain/chartAxes';
import { colors, durations } from '../../../theme';
import { ChartFrame, getChartLayout, useChartWidth, type TimeLabel } from './ChartFrame';

const MIN_AXIS_MAX = 10;
/** Keeps an empty bar visible, so that it can show its selection. */
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.68;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

export interface Bar {
  value: number;
  axisLabel: string;
  /** The bar's text alternative. */
  description: string;
}

interface BarChartProps {
  bars: Bar[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function BarChart({ bars, selectedIndex, onSelect }: BarChartProps) {
  const axis = fitValueAxis(0, Math.max(MIN_AXIS_MAX, ...bars.map(({ value }) => value)));
  const layout = getChartLayout(useChartWidth(), axis);
  const columnWidth = (layout.width - layout.left) / bars.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const getCentreX = (index: number) => layout.left + (index + 0.5) * columnWidth;

  // Every second bar has a label. The last label ends at the edge, which would otherwise clip it.
  const timeLabels = bars.flatMap(({ axisLabel: text }, index): TimeLabel[] => {
    const barsToEnd = bars.length - 1 - index;
    if (barsToEnd === 0) return [{ x: layout.width, text, anchor: 'end' }];
    return barsToEnd % 2 === 0 ? [{ x: getCentreX(index), text, anchor: 'middle' }] : [];
  });

  return (
    <View>
      <ChartFrame layout={layout} timeLabels={timeLabels}>
        {bars.map(({ value }, index) => (
          <AnimatedBar
            key={index}
            x={getCentreX(index) - barWidth / 2}
            bottom={layout.bottom}
            width={barWidth}
            height={Math.max(MIN_BAR_HEIGHT, layout.bottom - layout.getY(value))}
            fill={index === selectedIndex ? colors.accent : colors.accentMuted}
          />
        ))}
      </ChartFrame>
      <View style={[StyleSheet.absoluteFill, styles.columns, { left: layout.left }]}>
        {bars.map(({ description }, index) => (
          <Touchable
            key={index}
            aria-label={description}
            onPress={() => onSelect(index)}
            style={styles.column}
          />
        ))}
      </View>
    </View>
  );
}

interface AnimatedBarProps {
  x: number;
  bottom: number;
  width: number;
  height: number;
  fill: string;
}

function AnimatedBar({ bottom, height, ...rectProps }: AnimatedBarProps) {
  const animatedHeight = useSharedValue(0);
  useEffect(() => {
    animatedHeight.set(withTiming(height, { duration: durations.normal }));
  }, [animatedHeight, height]);
  const animatedProps = useAnimatedProps(() => ({
    y: bottom - animatedHeight.get(),
    height: animatedHeight.get(),
  }));
  return <AnimatedRect {...rectProps} rx={6} animatedProps={animatedProps} />;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
