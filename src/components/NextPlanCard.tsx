import { useNavigation } from '@react-navigation/native';

import { formatPlanTime } from '../domain/planMessages';
import { getNextPlanEntry, getPlanTarget } from '../domain/plans';
import { useLocale } from '../hooks/useLocale';
import { useNow } from '../hooks/useNow';
import { usePlanEntriesQuery } from '../hooks/usePlans';
import { SessionCard } from './SessionCard';

/** Renders nothing when no session is planned. */
export function NextPlanCard() {
  const navigation = useNavigation();
  const { data: entries = [] } = usePlanEntriesQuery();
  const { uses24HourClock } = useLocale();
  const now = useNow();

  const entry = getNextPlanEntry(entries, now);
  if (!entry) return null;
  const { plan, session } = entry;
  return (
    <SessionCard
      session={session}
      overline={`Planned · ${formatPlanTime(plan.at, uses24HourClock, now)}`}
      onPress={() => navigation.navigate('SessionDetail', getPlanTarget(plan))}
    />
  );
}
