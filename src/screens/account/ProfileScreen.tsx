import { PullToRefresh } from '../../components/PullToRefresh';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TabTitle } from '../../components/TabTitle';
import { VisitorState } from '../../components/VisitorState';
import { useAccount } from '../../context/AuthContext';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { AboutGroup } from './AboutGroup';
import { MemberSettings } from './MemberSettings';

export function ProfileScreen() {
  const account = useAccount();
  const refreshAll = useRefreshAll();
  return (
    <ScrollScreen
      header={account ? null : <TabTitle title="Profile" />}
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
