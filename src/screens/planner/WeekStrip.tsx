import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
} from '../../domain/calendarDates';
import { formatDayAndDate, formatShortWeekday } from '../../domain/dateFormats';
import { formatWeekRange } from '../../domain/planMessages';
import type { PlanEntry, PlanStatus } from '../../domain/plans';
import { formatCount } from '../../domain/text';
import { useLiveRegionAnnouncement } from '../../hooks/useLiveRegionAnnouncement';
import { useNow } from '../../hooks/useNow';
import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../theme';

const DAY_INSET = 3;
const MAX_DOT_COUNT = 3;
/** Seven days share one row, so their text grows less than other text. */
const DAY_FONT_SCALE = 1.2;

const DOT_COLORS: Record<PlanStatus, string> = {
  planned: colors.accent,
  done: colors.accent,
  missed: colors.muted,
};

interface WeekStripProps {
  weekStart: CalendarDate;
  selectedDate: CalendarDate;
  entriesByDate: ReadonlyMap<CalendarDate, PlanEntry[]>;
  onSelectDate: (date: CalendarDate) => void;
}

export function WeekStrip({
  weekStart,
  selectedDate,
  entriesByDate,
  onSelectDate,
}: WeekStripProps) {
  const now = useNow();
  const today = toCalendarDate(now);
  const weekRange = formatWeekRange(weekStart, now);
  useLiveRegionAnnouncement(weekRange);
  // On a narrow phone the days extend into the gutter, so that each stays a full touch target.
  const spareWidth = useWindowDimensions().width - DAYS_PER_WEEK * sizes.touchTarget;
  const paddingHorizontal = Math.min(spacing.gutter - DAY_INSET, spareWidth / 2);

  function shiftWeek(weekCount: number) {
    const start = addCalendarDays(weekStart, weekCount * DAYS_PER_WEEK);
    const containsToday = today >= start && today < addCalendarDays(start, DAYS_PER_WEEK);
    onSelectDate(containsToday ? today : start);
  }

  return (
    <View>
      <View style={styles.navigation}>
        <IconButton
          icon="chevron-back"
          label="Previous week"
          variant="plain"
          color="muted"
          onPress={() => shiftWeek(-1)}
        />
        <View style={styles.title}>
          <AppText
            variant="bodyStrong"
            role="heading"
            aria-live="polite"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.range}
          >
            {weekRange}
          </AppText>
          {!entriesByDate.has(today) && (
            <Button
              variant="text"
              size="small"
              label="Today"
              accessibilityLabel="Back to today"
              onPress={() => onSelectDate(today)}
            />
          )}
        </View>
        <IconButton
          icon="chevron-forward"
          label="Next week"
          variant="plain"
          color="muted"
          onPress={() => shiftWeek(1)}
        />
      </View>
      <View role="tablist" aria-label="Days" style={[styles.days, { paddingHorizontal }]}>
        {Array.from(entriesByDate, ([date, entries]) => (
          <DayCard
            key={date}
            date={date}
            entries={entries}
            isSelected={date === selectedDate}
            now={now}
            onPress={() => onSelectDate(date)}
          />
        ))}
      </View>
    </View>
  );
}

interface DayCardProps {
  date: CalendarDate;
  entries: PlanEntry[];
  isSelected: boolean;
  now: Date;
  onPress: () => void;
}

function DayCard({ date, entries, isSelected, now, onPress }: DayCardProps) {
  const isToday = date === toCalendarDate(now);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={`${formatDayAndDate(date, now)}, ${formatCount(entries.length, 'session')}`}
      onPress={onPress}
      style={styles.dayTarget}
    >
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant="small"
          color={isSelected ? 'onAccent' : 'muted'}
          maxFontSizeMultiplier={DAY_FONT_SCALE}
        >
          {formatShortWeekday(date)}
        </AppText>
        <AppText
          variant="section"
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={DAY_FONT_SCALE}
        >
          {toLocalDate(date).getDate()}
        </AppText>
        <View style={styles.dots}>
          {entries.slice(0, MAX_DOT_COUNT).map(({ plan, status }) => (
            <View
              key={plan.id}
              style={[
                styles.dot,
                { backgroundColor: isSelected ? colors.onAccent : DOT_COLORS[status] },
              ]}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  navigation: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  range: { flexShrink: 1 },
  days: { flexDirection: 'row', paddingBottom: spacing.sm },
  dayTarget: { flex: 1, paddingHorizontal: DAY_INSET },
  day: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  today: { borderColor: colors.accent },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  dots: { flexDirection: 'row', gap: 3, height: 7 },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
});
