import type { ReactNode } from 'react';

import { ErrorState } from '../../components/ErrorState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import type { Profile, Stage } from '../../domain/models';
import { useProfileQuery, useStageQuery } from '../../hooks/useProfile';

export interface MemberRecordsProps {
  profile: Profile;
  stage: Stage;
}

interface Props {
  title: string;
  children: (records: MemberRecordsProps) => ReactNode;
}

/** Renders `children` once the profile and stage are read, and a loading or error screen before. */
export function MemberRecords({ title, children }: Props) {
  const profileQuery = useProfileQuery();
  const stageQuery = useStageQuery();
  if (profileQuery.data && stageQuery.data) {
    return children({ profile: profileQuery.data, stage: stageQuery.data });
  }
  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      {profileQuery.isError || stageQuery.isError ? (
        <ErrorState
          message="Please try again."
          onRetry={() => Promise.all([profileQuery.refetch(), stageQuery.refetch()])}
        />
      ) : (
        <SkeletonGroup>
          <Skeleton height={96} />
          <Skeleton height={52} />
          <Skeleton height={52} />
        </SkeletonGroup>
      )}
    </ScrollScreen>
  );
}
