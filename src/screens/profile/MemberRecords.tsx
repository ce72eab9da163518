import type { ReactNode } from 'react';

import { RecordsPlaceholder } from '../../components/RecordsPlaceholder';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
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
      <RecordsPlaceholder queries={[profileQuery, stageQuery]} />
    </ScrollScreen>
  );
}
