import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useToast } from '../../context/ToastContext';
import { formatShortDate } from '../../domain/dateFormats';
import type { UserBlock } from '../../domain/models';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useNow } from '../../hooks/useNow';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { useUnblockMutation, useUserBlocksQuery } from '../../hooks/useUserBlocks';
import { getErrorMessage } from '../../services/api/apiError';
import { spacing } from '../../theme';
import { MemberListSkeleton } from './MemberListSkeleton';

export function BlockedMembersScreen() {
  const { data: blocks, error, isRefreshing, refresh } = useUserBlocksQuery();
  const paddingBottom = useBottomClearance();
  const refreshAll = useRefreshAll();

  // A stored empty list may predate a block, so only a successful refresh confirms it.
  function renderPlaceholder() {
    if (error) {
      return (
        <ErrorState message={getErrorMessage(error)} onRetry={refresh} isRetrying={isRefreshing} />
      );
    }
    if (!blocks || isRefreshing) return <MemberListSkeleton />;
    return (
      <EmptyState
        illustration="meditation"
        title="No one is blocked"
        message="To stop seeing someone’s comments, tap the three dots beside one and choose Block."
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Blocked members" />}>
      <FlatList
        data={blocks}
        renderItem={({ item }) => <BlockedMemberRow block={item} />}
        keyExtractor={(block) => block.userId}
        ListHeaderComponent={
          blocks?.length ? (
            <AppText variant="caption" style={styles.introduction}>
              You don’t see these members’ comments. They aren’t told.
            </AppText>
          ) : null
        }
        ListEmptyComponent={renderPlaceholder()}
        refreshControl={<PullToRefresh onRefresh={refreshAll} />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </Screen>
  );
}

function BlockedMemberRow({ block }: { block: UserBlock }) {
  const unblock = useUnblockMutation();
  const { showToast, showError } = useToast();
  const isOnline = useIsOnline();
  const now = useNow();
  const hasLargeText = useHasLargeText();

  async function unblockMember() {
    try {
      await unblock.mutateAsync(block.userId);
      showToast({ message: `${block.displayName} is unblocked` });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Card style={[styles.card, !hasLargeText && styles.row]}>
      {!hasLargeText && <Avatar name={block.displayName} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {block.displayName}
        </AppText>
        <AppText variant="caption">Since {formatShortDate(block.createdAt, now)}</AppText>
      </View>
      <Button
        label="Unblock"
        accessibilityLabel={`Unblock ${block.displayName}`}
        variant="tinted"
        size="small"
        onPress={unblockMember}
        isLoading={unblock.isPending}
        isDisabled={!isOnline}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
  introduction: { paddingVertical: spacing.xs },
  card: { gap: 12, padding: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1 },
});
