import { useNavigation } from '@react-navigation/native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAccount } from '../context/AuthContext';
import { hasAccess } from '../domain/access';
import { useEntitlementQuery } from '../hooks/useEntitlement';
import { ActionCard } from './ActionCard';
import { Button } from './Button';

/** Leads a visitor to sign-up and a member without access to the Paywall. Otherwise renders nothing. */
export function UnlockCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const navigation = useNavigation();
  const account = useAccount();
  const { data: entitlement } = useEntitlementQuery();
  if (account && (!entitlement || hasAccess(entitlement))) return null;

  const isTrialAvailable = entitlement?.isTrialAvailable ?? true;
  const memberLabel = isTrialAvailable ? 'Try it free' : 'Subscribe';
  return (
    <ActionCard
      title="Unlock every session"
      detail={isTrialAvailable ? 'Your first week is free.' : 'Monthly, with no commitment.'}
      style={style}
      action={
        <Button
          size="small"
          label={account ? memberLabel : 'Sign up'}
          onPress={() => navigation.navigate(account ? 'Paywall' : 'SignUp')}
        />
      }
    />
  );
}
