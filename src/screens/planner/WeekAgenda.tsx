import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Touchable } from '../../components/Touchable';
import { toCalendarDate, type CalendarDate } from '../../domain/calendarDates';
import { formatWeekday } from '../../domain/dateFormats';
import type { PlanEntry } from '../../domain/plans';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useNow } from '../../hooks/useNow';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { colors, radii, sizes, spacing } from '../../theme';
import { EmptyWeek } from './EmptyWeek';
import { PlanCard } from './PlanCard';
import { ReminderNotice } from './ReminderNotice';
import { usePlanActions } from './usePlanActions';

interface WeekAgendaProps {
  /** The plans of every week. */
  entries: readonly PlanEntry[];
  /** The plans of each day of the visible week. */
  entriesByDate: ReadonlyMap<CalendarDate, PlanEntry[]>;
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
  onAddPlan: () => void;
}

export function WeekAgenda(props: WeekAgendaProps) {
  const { entries, entriesByDate, selectedDate, onSelectDate, onAddPlan } = props;
  const today = toCalendarDate(useNow());
  const refreshAll = useRefreshAll();
  const paddingBottom = useBottomClearance();
  const isMotionReduced = useReducedMotion();
  const { actions, sheets } = usePlanActions(onSelectDate);
  const scrollRef = useRef<ScrollView>(null);
  const scrolledDateRef = useRef<CalendarDate | null>(null);

  const days = Array.from(entriesByDate, ([date, dayEntries]) => ({ date, dayEntries }));
  const isWeekEmpty = days.every(({ dayEntries }) => dayEntries.length === 0);
  const isWeekPast = days.every(({ date }) => date < today);
  const visibleDays = days.filter(
    ({ date, dayEntries }) => dayEntries.length > 0 || (date === selectedDate && !isWeekEmpty),
  );

  /** Scrolls once for each selected day, and not again when rows above it come and go. */
  function scrollToSelectedDay({ nativeEvent }: LayoutChangeEvent) {
    if (scrolledDateRef.current === selectedDate) return;
    scrolledDateRef.current = selectedDate;
    const y = visibleDays[0]?.date === selectedDate ? 0 : nativeEvent.layout.y - spacing.sm;
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        showsVerticalScrollIndicator={false}
        refreshControl={<PullToRefresh onRefresh={refreshAll} />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <ReminderNotice entries={entries} />
        {isWeekEmpty && (
          <EmptyWeek
            entries={entries}
            isPast={isWeekPast}
            onSelectDate={onSelectDate}
            onAddPlan={onAddPlan}
          />
        )}
        {visibleDays.map(({ date, dayEntries }) => (
          <Fragment key={date}>
            <DayHeading
              // A new key mounts the heading again, so that selecting its day reports its layout.
              key={String(date === selectedDate)}
              title={date === today ? 'Today' : formatWeekday(date)}
              isSelected={date === selectedDate}
              onLayout={date === selectedDate ? scrollToSelectedDay : undefined}
            />
            {dayEntries.map((entry) => (
              <PlanCard key={entry.plan.id} entry={entry} actions={actions} />
            ))}
            {dayEntries.length === 0 && <FreeDay isPast={date < today} onAddPlan={onAddPlan} />}
          </Fragment>
        ))}
      </ScrollView>
      {sheets}
    </>
  );
}

interface DayHeadingProps {
  title: string;
  isSelected: boolean;
  onLayout: ((event: LayoutChangeEvent) => void) | undefined;
}

function DayHeading({ title, isSelected, onLayout }: DayHeadingProps) {
  return (
    <View onLayout={onLayout} style={styles.heading}>
      <AppText variant="overline" role="heading" color={isSelected ? 'accent' : 'muted'}>
        {title}
      </AppText>
    </View>
  );
}

function FreeDay({ isPast, onAddPlan }: { isPast: boolean; onAddPlan: () => void }) {
  if (isPast) return <AppText color="muted">Nothing was planned.</AppText>;
  return (
    <Touchable aria-label="Plan a session" onPress={() => onAddPlan()} style={styles.freeDay}>
      <Icon name="add" size={20} color="accent" />
      <AppText variant="bodyStrong" color="accent">
        Plan a session
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
  heading: { paddingTop: spacing.xs },
  freeDay: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.button,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderInput,
  },
});
