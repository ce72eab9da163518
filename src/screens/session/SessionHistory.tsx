import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components/SectionHeader';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { formatLongDate } from '../../domain/dateFormats';
import { formatMinutes } from '../../domain/durations';
import { describeEffort } from '../../domain/logSummary';
import { useProfileQuery } from '../../hooks/useProfile';
import { spacing } from '../../theme';
import { useSessionLogs } from './useSessionLogs';

/** Progress lists the whole history. */
const MAX_ROW_COUNT = 5;

export function SessionHistory({ sessionId }: { sessionId: string }) {
  const navigation = useNavigation();
  const logs = useSessionLogs(sessionId);
  const units = useProfileQuery().data?.units ?? 'metric';
  if (logs.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Your history"
        detail={logs.length === 1 ? 'Done once' : `Done ${logs.length} times`}
      />
      <SettingsGroup>
        {logs.slice(0, MAX_ROW_COUNT).map((log) => (
          <SettingsRow
            key={log.id}
            icon={log.isCompleted ? 'checkmark-circle' : 'time-outline'}
            label={formatLongDate(log.startedAt)}
            description={[formatMinutes(log.activeSec), describeEffort(log, units)]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => navigation.navigate('WorkoutLog', { logId: log.id })}
          />
        ))}
      </SettingsGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
