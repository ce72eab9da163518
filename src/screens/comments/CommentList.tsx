import { useCallback, useEffect, useRef, useState } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItem,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PullToRefresh } from '../../components/PullToRefresh';
import { useRequiredAccount } from '../../context/AuthContext';
import type { Comment } from '../../domain/models';
import type { CommentThread } from '../../hooks/useComments';
import { useIsOnline } from '../../hooks/useConnectivity';
import { spacing } from '../../theme';
import { CommentMenu } from './CommentMenu';
import { CommentRow } from './CommentRow';

/** Within this distance of the newest comment, the list follows new ones. */
const FOLLOW_DISTANCE = 80;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

const getCommentKey = (comment: Comment) => comment.id;

interface CommentListProps {
  sessionId: string;
  thread: CommentThread;
}

/** The list is inverted: the newest comment and the refresh control are at offset 0, the bottom. */
export function CommentList({ sessionId, thread }: CommentListProps) {
  const { user } = useRequiredAccount();
  const isOnline = useIsOnline();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<Comment>>(null);
  const [menuComment, setMenuComment] = useState<Comment | null>(null);
  /** The newest comment's time when the user scrolled away from it; null while she follows. */
  const [lastSeenAt, setLastSeenAt] = useState<string | null>(null);
  const newest = thread.comments?.[0];

  const scrollToNewest = useCallback(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced }),
    [isMotionReduced],
  );
  const ownNewestId = newest?.authorId === user.id ? newest.id : null;
  useEffect(() => {
    if (ownNewestId) scrollToNewest();
  }, [ownNewestId, scrollToNewest]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const isFollowing = nativeEvent.contentOffset.y <= FOLLOW_DISTANCE;
    setLastSeenAt(isFollowing ? null : (lastSeenAt ?? newest?.createdAt ?? null));
  }

  const renderRow: ListRenderItem<Comment> = useCallback(
    ({ item }) => <CommentRow comment={item} onOpenMenu={setMenuComment} />,
    [],
  );

  const canLoadOlder = thread.hasOlder && isOnline;
  const hasUnseen = lastSeenAt !== null && newest !== undefined && newest.createdAt > lastSeenAt;
  return (
    <>
      {thread.error && isOnline && (
        <View role="alert" style={styles.failure}>
          <AppText variant="caption" style={styles.failureText}>
            We couldn’t update the comments.
          </AppText>
          <Button
            label="Retry"
            variant="text"
            size="small"
            onPress={thread.refresh}
            isLoading={thread.isFetching}
          />
        </View>
      )}
      <FlatList
        ref={listRef}
        testID="comment-list"
        inverted
        data={thread.comments}
        renderItem={renderRow}
        keyExtractor={getCommentKey}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onScroll={handleScroll}
        onEndReached={canLoadOlder && !thread.error ? thread.loadOlder : undefined}
        onEndReachedThreshold={1}
        ListFooterComponent={
          canLoadOlder ? (
            <Button
              label="Show earlier comments"
              variant="text"
              size="small"
              onPress={thread.loadOlder}
              isLoading={thread.isLoadingOlder}
            />
          ) : null
        }
        refreshControl={<PullToRefresh onRefresh={thread.refresh} />}
        initialNumToRender={12}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {hasUnseen && (
        <Button
          label="New comments"
          icon="arrow-down"
          size="small"
          onPress={scrollToNewest}
          style={styles.unseenButton}
        />
      )}
      <CommentMenu
        sessionId={sessionId}
        comment={menuComment}
        onClose={() => setMenuComment(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // In an inverted list, "flex-end" aligns a short thread with the top of the screen.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: spacing.xs },
  failure: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.gutter },
  failureText: { flex: 1 },
  unseenButton: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});
