import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { PullToRefresh } from '../../components/PullToRefresh';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { spacing } from '../../theme';

/** The virtualised, refreshable list that fills each Progress tab. */
export function ProgressList<Item>(listProps: FlatListProps<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  const refreshAll = useRefreshAll();
  const paddingBottom = useBottomClearance();
  return (
    <FlatList
      ref={listRef}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      refreshControl={<PullToRefresh onRefresh={refreshAll} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
