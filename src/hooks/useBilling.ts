import { useMutation } from '@tanstack/react-query';

import { requireAccount, useAccount } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import type { Offer } from '../domain/models';
import { fetchOffer } from '../services/api/billingApi';
import type { Collection } from '../services/database/documentStore';
import { useCachedResource, type CachedResource } from './useCachedResource';
import { useStoreEntitlementMutation } from './useEntitlement';

const OFFER: Collection<Offer> = { name: 'offer', scope: 'device' };

export type BillingAction = 'startTrial' | 'purchase' | 'restore' | 'openManagement';

/** The price, and the operator's support and legal addresses. */
export function useOfferQuery(): CachedResource<Offer> {
  const { publicClient } = useServices();
  const account = useAccount();
  return useCachedResource({
    collection: OFFER,
    fetchDocument: () => account?.billing.getOffer() ?? fetchOffer(publicClient),
  });
}

/** Runs one `Billing` call and stores the entitlement that it resolves with. */
export function useBillingMutation() {
  const account = useAccount();
  const { mutateAsync: storeEntitlement } = useStoreEntitlementMutation();
  return useMutation({
    async mutationFn(action: BillingAction) {
      const entitlement = await requireAccount(account).billing[action]();
      await storeEntitlement(entitlement);
      return entitlement;
    },
  });
}

/** Returns a function that opens the store's subscription page, with a toast on failure. */
export function useOpenSubscriptionManagement(): () => void {
  const billing = useBillingMutation();
  const { showError } = useToast();
  return () => billing.mutate('openManagement', { onError: showError });
}
