import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from '../../components/ErrorState';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii } from '../../theme';

interface RecordsPlaceholderProps {
  queries: UseQueryResult<unknown>[];
  /** The empty state, shown once every query has succeeded. */
  children: ReactNode;
}

/** What a screen shows when it has no records: an error, a skeleton or its empty state. */
export function RecordsPlaceholder({ queries, children }: RecordsPlaceholderProps) {
  const failedQuery = queries.find(({ isError }) => isError);
  if (failedQuery) {
    return <ErrorState message="Please try again." onRetry={() => void failedQuery.refetch()} />;
  }
  if (!queries.some(({ isPending }) => isPending)) return children;
  return (
    <SkeletonGroup>
      <Skeleton height={72} radius={radii.md} />
      <Skeleton height={250} radius={radii.md} />
      <Skeleton height={72} radius={radii.md} />
    </SkeletonGroup>
  );
}
