import { View } from 'react-native';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { addCalendarDays } from '../../../domain/calendarDates';
import { fitValueAxis, getFraction, listTickDays } from '../../../domain/chartAxes';
import { formatShortDate } from '../../../domain/dateFormats';
import type { TrendPoint } from '../../../domain/measurements';
import { colors } from '../../../theme';
import { ChartFrame, getChartLayout, useChartWidth, type TimeLabel } from './ChartFrame';

/** With more points than this, only the latest has a marker. */
const MAX_MARKER_COUNT = 20;
const MARKER_INSET = 8;
const MAX_TICK_COUNT = 4;
const MAX_TICK_COUNT_WITH_YEARS = 3;

interface TrendChartProps {
  /** Oldest first. */
  points: TrendPoint[];
  /** The chart's text alternative. */
  description: string;
  now: Date;
}

export function TrendChart({ points, description, now }: TrendChartProps) {
  const width = useChartWidth();
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const values = points.map(({ value }) => value);
  const layout = getChartLayout(width, fitValueAxis(Math.min(...values), Math.max(...values)));
  const spanDays = lastPoint.dayOffset;
  const startX = layout.left + MARKER_INSET;
  const getX = (dayOffset: number) =>
    startX + getFraction(dayOffset, { min: 0, max: spanDays }) * (width - MARKER_INSET - startX);

  const hasYears = formatShortDate(firstPoint.date, now) !== formatShortDate(firstPoint.date);
  const tickDays = listTickDays(spanDays, hasYears ? MAX_TICK_COUNT_WITH_YEARS : MAX_TICK_COUNT);
  const timeLabels = tickDays.map((dayOffset): TimeLabel => {
    const text = formatShortDate(addCalendarDays(firstPoint.date, dayOffset), now);
    if (spanDays > 0 && dayOffset === 0) return { x: layout.left, text, anchor: 'start' };
    if (spanDays > 0 && dayOffset === spanDays) return { x: width, text, anchor: 'end' };
    return { x: getX(dayOffset), text, anchor: 'middle' };
  });

  const positions = points.map(({ dayOffset, value }) => ({
    x: getX(dayOffset),
    y: layout.getY(value),
  }));
  const linePath = `M${positions.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  const markers = positions.length > MAX_MARKER_COUNT ? positions.slice(-1) : positions;

  return (
    <View accessible role="img" aria-label={description}>
      <ChartFrame layout={layout} timeLabels={timeLabels}>
        <Defs>
          <LinearGradient id="trendArea" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.3} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${linePath}V${layout.bottom}H${getX(0)}Z`} fill="url(#trendArea)" />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {markers.map(({ x, y }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={4.5}
            fill={colors.surface}
            stroke={colors.accent}
            strokeWidth={2.5}
          />
        ))}
      </ChartFrame>
    </View>
  );
}
