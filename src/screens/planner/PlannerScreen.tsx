import { useMemo } from 'react';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { VisitorState } from '../../components/VisitorState';
import { useAccount } from '../../context/AuthContext';
import {
  countDaysBetween,
  getWeekStart,
  isCalendarDate,
  listWeekDays,
  toCalendarDate,
  type CalendarDate,
} from '../../domain/calendarDates';
import { groupEntriesByDate } from '../../domain/plans';
import { useHasAccess } from '../../hooks/useEntitlement';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { usePlanEntriesQuery } from '../../hooks/usePlans';
import type { StackScreenProps } from '../../navigation/types';
import { PendingState } from './PendingState';
import { WeekAgenda } from './WeekAgenda';
import { WeekStrip } from './WeekStrip';

export function PlannerScreen(props: StackScreenProps<'Planner'>) {
  if (useAccount()) return <MemberPlanner {...props} />;
  return (
    <ScrollScreen header={<ScreenHeader title="Planner" />}>
      <VisitorState
        title="Make time for you"
        message="With an account you can plan your week, get a gentle reminder and add sessions to your calendar."
      />
    </ScrollScreen>
  );
}

const MAX_DISTANCE_DAYS = 10 * 365;

/** The parameter can come from a deep link, so it may be any value, or a date such as 9999-12-31. */
function parseDateParameter(date: unknown, today: CalendarDate): CalendarDate | undefined {
  if (typeof date !== 'string' || !isCalendarDate(date)) return undefined;
  return Math.abs(countDaysBetween(today, date)) <= MAX_DISTANCE_DAYS ? date : undefined;
}

function MemberPlanner({ navigation, route }: StackScreenProps<'Planner'>) {
  const entriesQuery = usePlanEntriesQuery();
  const hasAccess = useHasAccess();
  const today = toCalendarDate(useNow());
  const chosenDate = parseDateParameter(route.params?.date, today);
  const selectedDate = chosenDate ?? today;
  const weekStart = getWeekStart(selectedDate, useLocale().weekStartsOn);
  const entriesByDate = useMemo(
    () => groupEntriesByDate(entriesQuery.data ?? [], listWeekDays(weekStart)),
    [entriesQuery.data, weekStart],
  );

  const selectDate = (date: CalendarDate) => navigation.setParams({ date });

  function chooseSession() {
    if (!hasAccess) return navigation.navigate('Paywall');
    navigation.navigate('ChooseSession', { date: chosenDate });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Planner"
          right={
            <IconButton icon="add" label="Add a plan" color="accent" onPress={chooseSession} />
          }
        />
      }
    >
      <WeekStrip
        weekStart={weekStart}
        selectedDate={selectedDate}
        entriesByDate={entriesByDate}
        onSelectDate={selectDate}
      />
      {entriesQuery.data ? (
        <WeekAgenda
          entries={entriesQuery.data}
          entriesByDate={entriesByDate}
          selectedDate={selectedDate}
          onSelectDate={selectDate}
          onAddPlan={chooseSession}
        />
      ) : (
        <PendingState error={entriesQuery.error} onRetry={entriesQuery.refetch} />
      )}
    </Screen>
  );
}
