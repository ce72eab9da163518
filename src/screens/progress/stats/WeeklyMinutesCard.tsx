import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { addCalendarDays, DAYS_PER_WEEK, getWeekStart } from '../../../domain/calendarDates';
import { formatShortDate } from '../../../domain/dateFormats';
import { getDisplayMinutes } from '../../../domain/durations';
import { listWeeks, type WeekTotals } from '../../../domain/statistics';
import { formatCount } from '../../../domain/text';
import { useLiveRegionAnnouncement } from '../../../hooks/useLiveRegionAnnouncement';
import { useLocale } from '../../../hooks/useLocale';
import { useNow } from '../../../hooks/useNow';
import { sizes, spacing } from '../../../theme';
import { BarChart } from '../charts/BarChart';
import { useChartWidth } from '../charts/ChartFrame';

const MAX_WEEK_COUNT = 8;
const VALUE_AXIS_WIDTH = 30;

export function WeeklyMinutesCard({ activeWeeks }: { activeWeeks: WeekTotals[] }) {
  const now = useNow();
  const currentWeekStart = getWeekStart(now, useLocale().weekStartsOn);
  // Each week is a full touch target.
  const fittingWeekCount = Math.floor((useChartWidth() - VALUE_AXIS_WIDTH) / sizes.touchTarget);
  const weekCount = Math.min(fittingWeekCount, MAX_WEEK_COUNT);
  const [pageOffset, setPageOffset] = useState(0);
  const [selectedWeekStart, setSelectedWeekStart] = useState<string | null>(null);

  const lastWeekStart = addCalendarDays(currentWeekStart, pageOffset * weekCount * DAYS_PER_WEEK);
  const weeks = listWeeks(activeWeeks, lastWeekStart, weekCount);
  const tappedIndex = weeks.findIndex(({ weekStart }) => weekStart === selectedWeekStart);
  const selectedIndex = tappedIndex === -1 ? weeks.length - 1 : tappedIndex;
  const oldestWeekStart = activeWeeks.at(-1)?.weekStart ?? currentWeekStart;
  const hasEarlierWeeks = weeks.every(({ weekStart }) => weekStart > oldestWeekStart);

  const bars = weeks.map(({ weekStart, activeSec, sessionCount }) => {
    const value = getDisplayMinutes(activeSec);
    const name =
      weekStart === currentWeekStart ? 'This week' : `Week of ${formatShortDate(weekStart, now)}`;
    const totals = `${formatCount(value, 'minute')}, ${formatCount(sessionCount, 'session')}`;
    const description = `${name}: ${totals}`;
    return { value, name, totals, description, axisLabel: formatShortDate(weekStart) };
  });
  const selectedBar = bars[selectedIndex];
  useLiveRegionAnnouncement(selectedBar?.description);

  return (
    <Card style={styles.card}>
      <AppText variant="section" role="heading">
        Minutes per week
      </AppText>
      <BarChart
        bars={bars}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelectedWeekStart(weeks[index]?.weekStart ?? null)}
      />
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label="Earlier weeks"
          isDisabled={!hasEarlierWeeks}
          onPress={() => setPageOffset(pageOffset - 1)}
        />
        <View aria-live="polite" style={styles.selection}>
          <AppText variant="bodyStrong" align="center">
            {selectedBar?.name}
          </AppText>
          <AppText variant="label" color="accent" align="center">
            {selectedBar?.totals}
          </AppText>
        </View>
        <IconButton
          icon="chevron-forward"
          label="Later weeks"
          isDisabled={pageOffset === 0}
          onPress={() => setPageOffset(pageOffset + 1)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  pager: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  selection: { flex: 1 },
});
