import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton, SkeletonGroup } from './Skeleton';
import { radii } from '../theme';

interface RecordsPlaceholderProps {
  queries: UseQueryResult<unknown>[];
  /** The empty state, shown once every query has succeeded. */
  children?: ReactNode;
}

/** What a screen shows when it has no records: an error, a skeleton or its empty state. */
export function RecordsPlaceholder({ queries, children }: RecordsPlaceholderProps) {
  const failedQueries = queries.filter(({ isError }) => isError);
  if (failedQueries.length > 0) {
    const refetchFailed = () => failedQueries.forEach((query) => void query.refetch());
    return <ErrorState message="Please try again." onRetry={refetchFailed} />;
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
