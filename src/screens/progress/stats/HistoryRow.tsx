import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SessionCard } from '../../../components/SessionCard';
import { formatRelativeDay } from '../../../domain/dateFormats';
import { formatMinutes } from '../../../domain/durations';
import type { Session, WorkoutLog } from '../../../domain/models';
import { spacing } from '../../../theme';

interface HistoryRowProps {
  log: WorkoutLog;
  session: Session | undefined;
  hideBodyMetrics: boolean;
  now: Date;
}

export const HistoryRow = memo(function HistoryRow({
  log,
  session,
  hideBodyMetrics,
  now,
}: HistoryRowProps) {
  const navigation = useNavigation();
  const details = [formatRelativeDay(log.startedAt, now), formatMinutes(log.activeSec)];
  if (!hideBodyMetrics && log.calories > 0) {
    details.push(`${log.calories} kcal${log.isCaloriesEstimated ? ' (estimate)' : ''}`);
  }
  return (
    <SessionCard
      session={session}
      detail={details.join(' · ')}
      onPress={() => navigation.navigate('WorkoutLog', { logId: log.id })}
      style={styles.card}
    />
  );
});

const styles = StyleSheet.create({ card: { marginTop: spacing.sm } });
