import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { formatLongDate, formatShortDate } from '../../../domain/dateFormats';
import { formatDecimal } from '../../../domain/decimals';
import {
  formatChange,
  getMeasurementUnit,
  listTrendPoints,
  MEASUREMENT_LABELS,
  type MeasurementField,
  type TrendPoint,
} from '../../../domain/measurements';
import type { Measurement, Units } from '../../../domain/models';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../theme';
import { TrendChart } from '../charts/TrendChart';

interface TrendCardProps {
  /** Latest first. */
  measurements: Measurement[];
  field: MeasurementField;
  units: Units;
}

export function TrendCard({ measurements, field, units }: TrendCardProps) {
  const now = useNow();
  const label = MEASUREMENT_LABELS[field];
  const unit = getMeasurementUnit(field, units);
  const points = useMemo(
    () => listTrendPoints(measurements, field, unit),
    [measurements, field, unit],
  );
  const [first] = points;
  const last = points.at(-1);

  if (!first || !last) {
    return (
      <Card style={styles.emptyCard}>
        <AppText
          variant="section"
          align="center"
        >{`No ${label.toLowerCase()} entries yet`}</AppText>
        <AppText color="muted" align="center">
          Include it in your next entry and its trend will appear here.
        </AppText>
      </Card>
    );
  }

  const describePoint = ({ value, date }: TrendPoint) =>
    `${formatDecimal(value)} ${unit.symbol} on ${formatLongDate(date)}`;
  const firstDate = formatShortDate(first.date, now);
  const hasOnePoint = points.length === 1;
  const summary = hasOnePoint
    ? `First entry, ${firstDate}`
    : `${formatChange(first.value, last.value, unit)} since ${firstDate}`;
  const range = hasOnePoint
    ? describePoint(last)
    : `from ${describePoint(first)} to ${describePoint(last)}`;

  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="overline" color="muted">
          {label}
        </AppText>
        <AppText variant="display">
          {formatDecimal(last.value)}
          <AppText color="muted">{` ${unit.symbol}`}</AppText>
        </AppText>
        <AppText variant="caption">{summary}</AppText>
      </View>
      <TrendChart points={points} now={now} description={`${label} trend: ${range}`} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  emptyCard: { minHeight: 180, justifyContent: 'center', gap: spacing.xs },
});
