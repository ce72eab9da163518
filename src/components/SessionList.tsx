import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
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
  /** A change of this value scrolls the list to its top. */
  scrollResetKey?: string;
}

/** In screen heights. At the top, where each keystroke changes them, only visible rows are mounted. */
const WINDOW_SIZES = { top: 1, scrolled: 5 };

// Rows hold no state, so a new search result updates the mounted rows instead of replacing them.
const getRowKey = (_session: Session, index: number) => String(index);

/** A virtualized, refreshable list that fills a Screen. */
export function SessionList({
  sessions,
  renderRow,
  header,
  emptyState,
  scrollResetKey,
}: SessionListProps) {
  const paddingBottom = useBottomClearance();
  const refreshAll = useRefreshAll();
  const [isScrolled, setIsScrolled] = useState(false);
  const listRef = useRef<FlatList<Session>>(null);
  useScrollToTop(listRef);

  const resetScroll = useEffectEvent(() => {
    if (isScrolled) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => resetScroll(), [scrollResetKey]);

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
      windowSize={isScrolled ? WINDOW_SIZES.scrolled : WINDOW_SIZES.top}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
