import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';

import { AppText } from '../../components/AppText';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useOperatorLinks } from '../../hooks/useOperatorLinks';

export function AboutGroup() {
  const navigation = useNavigation();
  const links = useOperatorLinks();
  return (
    <>
      <SettingsGroup title="Help">
        <SettingsRow
          icon="medkit"
          label="Health information"
          onPress={() => navigation.navigate('HealthInformation')}
        />
        <SettingsRow
          icon="mail"
          label="Contact support"
          description={links.supportEmail}
          onPress={links.openSupport}
        />
        <SettingsRow icon="document-text" label="Terms" onPress={links.openTerms} />
        <SettingsRow icon="shield-checkmark" label="Privacy" onPress={links.openPrivacy} />
      </SettingsGroup>
      <AppText variant="caption" align="center">
        Fernwell {Constants.expoConfig?.version}
      </AppText>
    </>
  );
}
