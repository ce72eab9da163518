import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAccount } from '../context/AuthContext';
import { hasAccess } from '../domain/access';
import { useEntitlementQuery } from '../hooks/useEntitlement';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

/** Leads a visitor to sign-up and a member without access to the Paywall. Otherwise renders nothing. */
export function UnlockCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const navigation = useNavigation();
  const account = useAccount();
  const { data: entitlement } = useEntitlementQuery();
  if (account && (!entitlement || hasAccess(entitlement))) return null;

  const isTrialAvailable = entitlement?.isTrialAvailable ?? true;
  const memberLabel = isTrialAvailable ? 'Try it free' : 'Subscribe';
  return (
    <Card variant="hero" style={[styles.card, style]}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">Unlock every session</AppText>
        <AppText variant="caption" color="body">
          {isTrialAvailable ? 'Your first week is free.' : 'Monthly, with no commitment.'}
        </AppText>
      </View>
      <Button
        size="small"
        label={account ? memberLabel : 'Sign up'}
        onPress={() => navigation.navigate(account ? 'Paywall' : 'SignUp')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
});
