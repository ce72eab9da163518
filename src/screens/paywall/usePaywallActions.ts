import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useToast } from '../../context/ToastContext';
import { hasAccess } from '../../domain/access';
import type { Entitlement } from '../../domain/models';
import { useBillingMutation, type BillingAction } from '../../hooks/useBilling';
import { getErrorMessage } from '../../services/api/apiError';
import { BillingError, type BillingFailureReason } from '../../services/billing/billing';

export interface PaywallNotice {
  message: string;
  isError: boolean;
}

const FAILURE_NOTICES: Record<BillingFailureReason, PaywallNotice> = {
  cancelled: { message: 'Purchase cancelled. Nothing was charged.', isError: false },
  pending: {
    message: 'Your purchase is waiting for approval. The studio opens as soon as it goes through.',
    isError: false,
  },
  unavailable: {
    message: 'The store couldn’t complete the purchase. Nothing was charged.',
    isError: true,
  },
};

const NOTHING_TO_RESTORE = { message: 'We found no subscription to restore.', isError: false };

/** Runs the Paywall's billing calls, and opens Home when the status changes to one with access. */
export function usePaywallActions(entitlement: Entitlement | undefined) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const billing = useBillingMutation();
  const [notice, setNotice] = useState<PaywallNotice | null>(null);
  const previousStatusRef = useRef(entitlement?.status);

  // The change may also arrive as a live event, for example when a pending purchase is approved.
  const handleStatusChange = useEffectEvent(() => {
    const previousStatus = previousStatusRef.current;
    previousStatusRef.current = entitlement?.status;
    if (!previousStatus || previousStatus === entitlement?.status || !hasAccess(entitlement))
      return;
    const isTrial = entitlement?.status === 'trial';
    showToast({ message: isTrial ? 'Your free trial has started.' : 'The whole studio is yours.' });
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  });
  useEffect(() => handleStatusChange(), [entitlement?.status]);

  function runAction(action: BillingAction) {
    setNotice(null);
    billing.mutate(action, {
      onSuccess({ status }) {
        if (action === 'restore' && status === entitlement?.status) setNotice(NOTHING_TO_RESTORE);
      },
      onError: (error) =>
        setNotice(
          error instanceof BillingError
            ? FAILURE_NOTICES[error.reason]
            : { message: getErrorMessage(error), isError: true },
        ),
    });
  }

  return { runAction, notice, pendingAction: billing.isPending ? billing.variables : null };
}
