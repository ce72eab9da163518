import { memo, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';

import type { Session } from '../domain/models';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { useRefreshAll } from '../hooks/useRefreshAll';
import { spacing } from '../theme';
import { PullToRefresh } from './PullToRefresh';

interface SessionListProps {
  sessions: readonly Session[];
  renderRow: ListRenderItem<Session>;
  header?: ReactElement;
  emptyState: ReactElement;
  listRef?: Ref<FlatList<Session>>;
}

// Rows hold no state, so a new search result updates the mounted rows instead of replacing them.
const getRowKey = (_session: Session, index: number) => String(index);

/** A virtualized, refreshable list that fills a Screen. */
export const SessionList = memo(function SessionList({
  sessions,
  renderRow,
  header,
  emptyState,
  listRef,
}: SessionListProps) {
  const paddingBottom = useBottomClearance();
  const refreshAll = useRefreshAll();
  return (
    <FlatList
      ref={listRef}
      data={sessions}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={<PullToRefresh onRefresh={refreshAll} />}
      initialNumToRender={7}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
