import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PinnedActions } from '../../components/PinnedActions';
import { useAccount } from '../../context/AuthContext';
import { isSubscribed } from '../../domain/membership';
import type { Entitlement } from '../../domain/models';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { BillingAction } from '../../hooks/useBilling';
import { useOperatorLinks } from '../../hooks/useOperatorLinks';
import { usePaywallActions } from './usePaywallActions';

interface PaywallActionsProps {
  entitlement: Entitlement | undefined;
  isTrialOffered: boolean;
  hasDivider: boolean;
}

export function PaywallActions({ entitlement, isTrialOffered, hasDivider }: PaywallActionsProps) {
  const navigation = useNavigation();
  const account = useAccount();
  const { supportEmail = 'our support team', openSupport } = useOperatorLinks();
  const { runAction, pendingAction, notice } = usePaywallActions(entitlement);
  useAnnouncement(notice?.message);

  if (!account) {
    return (
      <PinnedActions hasDivider={hasDivider}>
        <Button label="Create my account" onPress={() => navigation.navigate('SignUp')} />
        <Button label="Sign in" variant="text" onPress={() => navigation.navigate('SignIn')} />
      </PinnedActions>
    );
  }

  const getActionProps = (action: BillingAction) => ({
    isLoading: pendingAction === action,
    isDisabled: pendingAction !== null,
    onPress: () => runAction(action),
  });

  function renderMainAction(isPurchaseAvailable: boolean) {
    if (isSubscribed(entitlement))
      return <Button label="Manage subscription" {...getActionProps('openManagement')} />;
    if (isTrialOffered)
      return <Button label="Start my free trial" {...getActionProps('startTrial')} />;
    if (isPurchaseAvailable) return <Button label="Subscribe" {...getActionProps('purchase')} />;
    return (
      <>
        <AppText variant="caption" color="body" align="center">
          {`Subscribing in the app isn’t available yet. Write to ${supportEmail} and we’ll help you.`}
        </AppText>
        <Button label="Contact support" icon="mail" onPress={openSupport} />
      </>
    );
  }

  return (
    <PinnedActions hasDivider={hasDivider}>
      {notice && (
        <AppText
          role="alert"
          variant="label"
          color={notice.isError ? 'error' : 'information'}
          align="center"
        >
          {notice.message}
        </AppText>
      )}
      {renderMainAction(account.billing.isPurchaseAvailable)}
      {!isSubscribed(entitlement) && (
        <Button label="Restore purchases" variant="text" {...getActionProps('restore')} />
      )}
    </PinnedActions>
  );
}
