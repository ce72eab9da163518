import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../../components/ErrorState';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { getErrorMessage } from '../../../services/api/apiError';
import { spacing } from '../../../theme';

/** Stands in for the photos until the server's list has been fetched once. */
export function PhotosPlaceholder({ refreshQuery }: { refreshQuery: UseQueryResult<unknown> }) {
  if (refreshQuery.isError) {
    return (
      <ErrorState
        title="We couldn’t load your photos"
        message={getErrorMessage(refreshQuery.error)}
        isRetrying={refreshQuery.isFetching}
        onRetry={() => void refreshQuery.refetch()}
      />
    );
  }
  const row = (
    <>
      <Skeleton width="40%" height={18} />
      <View style={styles.tiles}>
        <Skeleton height={150} style={styles.tile} />
        <Skeleton height={150} style={styles.tile} />
        <Skeleton height={150} style={styles.tile} />
      </View>
    </>
  );
  return (
    <SkeletonGroup>
      {row}
      {row}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.xs },
  tile: { flex: 1 },
});
