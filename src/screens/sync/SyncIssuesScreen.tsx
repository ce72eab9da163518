import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { useSyncStatus } from '../../hooks/useSync';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { RejectionCard } from './RejectionCard';

export function SyncIssuesScreen({ navigation }: StackScreenProps<'SyncIssues'>) {
  const { rejections } = useSyncStatus();
  const paddingBottom = useBottomClearance();
  const refreshAll = useRefreshAll();
  return (
    <Screen header={<ScreenHeader title="Changes to review" />}>
      <FlatList
        data={rejections}
        keyExtractor={({ type, record }) => `${type}/${record.id}`}
        renderItem={({ item }) => <RejectionCard rejection={item} />}
        ListHeaderComponent={
          rejections.length > 0 ? (
            <AppText color="muted">
              These are safe on this phone, but need a small fix before we can save them to your
              account.
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            illustration="meditation"
            title="All in order"
            message="Nothing needs your attention."
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
        }
        refreshControl={<PullToRefresh onRefresh={refreshAll} />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
