import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { toCalendarDate, type CalendarDate } from '../../domain/calendarDates';
import { formatPlanTime } from '../../domain/planMessages';
import { getNextPlanEntry, type PlanEntry } from '../../domain/plans';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';

interface EmptyWeekProps {
  /** The plans of every week. */
  entries: readonly PlanEntry[];
  isPast: boolean;
  onSelectDate: (date: CalendarDate) => void;
  onAddPlan: () => void;
}

/** A week without plans. It links to the next plan when another week has one. */
export function EmptyWeek({ entries, isPast, onSelectDate, onAddPlan }: EmptyWeekProps) {
  const now = useNow();
  const { uses24HourClock } = useLocale();
  const nextPlan = getNextPlanEntry(entries, now)?.plan;
  const upcomingTitle = nextPlan ? 'Nothing planned this week' : 'Nothing planned yet';
  return (
    <EmptyState
      title={isPast ? 'Nothing was planned' : upcomingTitle}
      message="Even ten minutes count. Pick a session and a time that suits you."
      action={{ label: 'Plan a session', variant: 'primary', onPress: onAddPlan }}
    >
      {nextPlan && (
        <Button
          variant="text"
          label={`Next plan: ${formatPlanTime(nextPlan.at, uses24HourClock, now)}`}
          onPress={() => onSelectDate(toCalendarDate(nextPlan.at))}
        />
      )}
    </EmptyState>
  );
}
