import { useMemo } from 'react';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { VisitorState } from '../../components/VisitorState';
import { useAccount } from '../../context/AuthContext';
import {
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

function MemberPlanner({ navigation, route }: StackScreenProps<'Planner'>) {
  const entriesQuery = usePlanEntriesQuery();
  const hasAccess = useHasAccess();
  const today = toCalendarDate(useNow());
  // The parameter can come from a deep link, so it may be any text.
  const dateParameter = route.params?.date;
  const chosenDate = dateParameter && isCalendarDate(dateParameter) ? dateParameter : undefined;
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
