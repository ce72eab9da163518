import { useNavigation } from '@react-navigation/native';

import { RecordsPlaceholder } from '../../components/RecordsPlaceholder';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useRequiredAccount } from '../../context/AuthContext';
import { LENGTH_UNITS, WEIGHT_UNITS } from '../../domain/units';
import { useExportMutation, useSignOutMutation } from '../../hooks/useAccountActions';
import { useAttemptSave } from '../../hooks/useAttemptSave';
import { useOpenSubscriptionManagement } from '../../hooks/useBilling';
import { useEntitlementQuery } from '../../hooks/useEntitlement';
import { useProfileQuery, useStageQuery } from '../../hooks/useProfile';
import { useUpdateRecordMutation } from '../../hooks/useRecords';
import { MembershipCard } from './MembershipCard';
import { ProfileHeader } from './ProfileHeader';

export function MemberSettings() {
  const navigation = useNavigation();
  const { user } = useRequiredAccount();
  const attemptSave = useAttemptSave();
  const profileQuery = useProfileQuery();
  const stageQuery = useStageQuery();
  const { data: entitlement } = useEntitlementQuery();
  const updateProfile = useUpdateRecordMutation('profiles');
  const openManagement = useOpenSubscriptionManagement();
  const exportData = useExportMutation();
  const signOut = useSignOutMutation();

  const profile = profileQuery.data;
  const stage = stageQuery.data;
  if (!profile || !stage) return <RecordsPlaceholder queries={[profileQuery, stageQuery]} />;

  const editProfile = () => navigation.navigate('EditProfile');

  return (
    <>
      <ProfileHeader profile={profile} stage={stage} onEdit={editProfile} />
      {entitlement && (
        <MembershipCard
          entitlement={entitlement}
          onAction={(kind) =>
            kind === 'manage' ? openManagement() : navigation.navigate('Paywall')
          }
        />
      )}
      <SettingsGroup title="My studio">
        <SettingsRow
          icon="heart"
          label="Favourites"
          onPress={() => navigation.navigate('Favourites')}
        />
        <SettingsRow
          icon="calendar"
          label="Planner"
          onPress={() => navigation.navigate('Planner')}
        />
        <SettingsRow icon="leaf" label="My stage" onPress={() => navigation.navigate('Stage')} />
      </SettingsGroup>
      <SettingsGroup title="Preferences">
        <SettingsRow
          icon="scale"
          label="Units"
          value={`${WEIGHT_UNITS[profile.units].symbol}, ${LENGTH_UNITS[profile.units].symbol}`}
          onPress={editProfile}
        />
        <SwitchRow
          icon="eye-off"
          label="Hide weight and calories"
          value={profile.hideBodyMetrics}
          onChange={(hideBodyMetrics) =>
            attemptSave(() => updateProfile.mutateAsync({ id: profile.id, hideBodyMetrics }))
          }
        />
        <SettingsRow
          icon="person-remove"
          label="Blocked members"
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      </SettingsGroup>
      <SettingsGroup title="Account">
        <SettingsRow icon="card" label="Manage subscription" onPress={openManagement} />
        <SettingsRow
          icon="download"
          label="Export my data"
          isLoading={exportData.isPending}
          onPress={exportData.mutate}
        />
        <SettingsRow
          icon="log-out"
          label="Sign out"
          description={user.email}
          trailing={null}
          isLoading={signOut.isPending}
          onPress={signOut.mutate}
        />
        <SettingsRow
          icon="trash"
          label="Delete account"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
    </>
  );
}
