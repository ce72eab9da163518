import { useNavigation } from '@react-navigation/native';

import { SessionCard } from '../../components/SessionCard';
import { StatRow } from '../../components/StatRow';
import { hasCalories } from '../../domain/calories';
import { formatClockTime, formatLongDate } from '../../domain/dateFormats';
import { formatTimer } from '../../domain/durations';
import type { WorkoutLog } from '../../domain/models';
import { formatInteger } from '../../domain/text';
import { useCatalogueQuery } from '../../hooks/useCatalogue';
import { useLocale } from '../../hooks/useLocale';

export function LogSummary({
  log,
  areCaloriesHidden,
}: {
  log: WorkoutLog;
  areCaloriesHidden: boolean;
}) {
  const navigation = useNavigation();
  const session = useCatalogueQuery().data?.sessionsById.get(log.sessionId);
  const { uses24HourClock } = useLocale();

  const showsCalories = !areCaloriesHidden && (session ? hasCalories(session) : log.calories > 0);
  const caloriesStat = {
    value: formatInteger(log.calories),
    label: log.isCaloriesEstimated ? 'kcal (estimate)' : 'kcal',
  };
  return (
    <>
      <SessionCard
        session={session}
        detail={`${formatLongDate(log.startedAt)} · ${formatClockTime(log.startedAt, uses24HourClock)}`}
        onPress={session && (() => navigation.navigate('SessionDetail', { sessionId: session.id }))}
      />
      <StatRow
        stats={[
          { value: formatTimer(log.activeSec), label: 'Active time' },
          ...(showsCalories ? [caloriesStat] : []),
          { value: log.isCompleted ? 'In full' : 'In part', label: 'Done' },
        ]}
      />
    </>
  );
}
