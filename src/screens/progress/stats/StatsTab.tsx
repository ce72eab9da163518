import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { RecordsPlaceholder } from '../../../components/RecordsPlaceholder';
import { SectionHeader } from '../../../components/SectionHeader';
import type { WorkoutLog } from '../../../domain/models';
import { calculateStatistics, listActivityTotals, sortLogs } from '../../../domain/statistics';
import { useCatalogueQuery } from '../../../hooks/useCatalogue';
import { useLocale } from '../../../hooks/useLocale';
import { useNow } from '../../../hooks/useNow';
import { useProfileQuery } from '../../../hooks/useProfile';
import { useRecordsQuery } from '../../../hooks/useRecords';
import { spacing } from '../../../theme';
import { ProgressList } from '../ProgressList';
import { ActivityCard } from './ActivityCard';
import { HistoryRow } from './HistoryRow';
import { StatCards } from './StatCards';
import { WeeklyMinutesCard } from './WeeklyMinutesCard';

export function StatsTab() {
  const navigation = useNavigation();
  const logsQuery = useRecordsQuery('workoutLogs', sortLogs);
  const profileQuery = useProfileQuery();
  const catalogue = useCatalogueQuery().data;
  const now = useNow();
  const logs = (profileQuery.data && logsQuery.data) ?? [];
  const hideBodyMetrics = profileQuery.data?.hideBodyMetrics ?? false;

  return (
    <ProgressList
      data={logs}
      initialNumToRender={2}
      keyExtractor={(log) => log.id}
      renderItem={({ item: log }) => (
        <HistoryRow
          log={log}
          session={catalogue?.sessionsById.get(log.sessionId)}
          hideBodyMetrics={hideBodyMetrics}
          now={now}
        />
      )}
      ListHeaderComponent={
        logs.length > 0 ? <StatsSummary logs={logs} hideBodyMetrics={hideBodyMetrics} /> : null
      }
      ListEmptyComponent={
        <RecordsPlaceholder queries={[logsQuery, profileQuery]}>
          <EmptyState
            illustration="strength"
            title="Your first session starts here"
            message="Even five minutes count. Your sessions will add up on this page."
            action={{
              label: 'Find a session',
              variant: 'primary',
              onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
            }}
          />
        </RecordsPlaceholder>
      }
    />
  );
}

function StatsSummary({ logs, hideBodyMetrics }: { logs: WorkoutLog[]; hideBodyMetrics: boolean }) {
  const { weekStartsOn } = useLocale();
  const catalogue = useCatalogueQuery().data;
  const statistics = useMemo(() => calculateStatistics(logs, weekStartsOn), [logs, weekStartsOn]);
  const activities = useMemo(
    () => catalogue && listActivityTotals(logs, catalogue.sessionsById),
    [logs, catalogue],
  );
  return (
    <View style={styles.summary}>
      <StatCards statistics={statistics} hideBodyMetrics={hideBodyMetrics} />
      <WeeklyMinutesCard activeWeeks={statistics.activeWeeks} />
      {activities && <ActivityCard activities={activities} />}
      <View style={styles.historyTitle}>
        <SectionHeader title="History" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  historyTitle: { marginTop: spacing.xs },
});
