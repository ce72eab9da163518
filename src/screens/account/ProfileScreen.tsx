import { PullToRefresh } from '../../components/PullToRefresh';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TabTitle } from '../../components/TabTitle';
import { VisitorState } from '../../components/VisitorState';
import { useAccount } from '../../context/AuthContext';
import { useProfileQuery } from '../../hooks/useProfile';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { AboutGroup } from './AboutGroup';
import { MemberSettings } from './MemberSettings';

export function ProfileScreen() {
  const account = useAccount();
  // A member's name takes the title's position.
  const profile = useProfileQuery().data;
  const refreshAll = useRefreshAll();
  return (
    <ScrollScreen
      header={profile ? null : <TabTitle title="Profile" />}
      refreshControl={<PullToRefresh onRefresh={refreshAll} />}
    >
      {account ? (
        <MemberSettings />
      ) : (
        <VisitorState
          title="Make the studio yours"
          message="Create an account for sessions that suit your stage, and a free trial."
        />
      )}
      <AboutGroup />
    </ScrollScreen>
  );
}
