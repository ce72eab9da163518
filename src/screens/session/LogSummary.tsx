import { useNavigation } from '@react-navigation/native';

import { SessionCard } from '../../components/SessionCard';
import { StatRow } from '../../components/StatRow';
import { describeCalories, hasCalories } from '../../domain/calories';
import { formatClockTime, formatLongDate } from '../../domain/dateFormats';
import { formatTimer } from '../../domain/durations';
import type { WorkoutLog } from '../../domain/models';
import { useCatalogueQuery } from '../../hooks/useCatalogue';
import { useLocale } from '../../hooks/useLocale';

interface LogSummaryProps {
  log: WorkoutLog;
  areCaloriesHidden: boolean;
}

export function LogSummary({ log, areCaloriesHidden }: LogSummaryProps) {
  const navigation = useNavigation();
  const session = useCatalogueQuery().data?.sessionsById.get(log.sessionId);
  const { uses24HourClock } = useLocale();

  const showsCalories = !areCaloriesHidden && (session ? hasCalories(session) : log.calories > 0);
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
          ...(showsCalories ? [describeCalories(log)] : []),
          { value: log.isCompleted ? 'In full' : 'In part', label: 'Done' },
        ]}
      />
    </>
  );
}
