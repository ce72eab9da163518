import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { requireAccount, useAccount, useRequiredAccount } from '../context/AuthContext';
import { hasAccess } from '../domain/access';
import type { Entitlement } from '../domain/models';
import { fetchEntitlement } from '../services/api/billingApi';
import { ENTITLEMENT } from '../services/billing/billing';
import { useCachedResource, type CachedResource } from './useCachedResource';
import { useDocumentQuery } from './useDocuments';
import { useNow } from './useNow';

/** `data` is undefined for a visitor. */
export function useEntitlementQuery(): CachedResource<Entitlement> {
  const account = useAccount();
  return useCachedResource({
    collection: ENTITLEMENT,
    staleTimeMs: 60_000,
    fetchDocument: () => fetchEntitlement(requireAccount(account).client),
  });
}

/** False for a visitor and a lapsed member. Makes no request. */
export function useHasAccess(): boolean {
  const account = useAccount();
  const { data: entitlement, isPending } = useDocumentQuery(ENTITLEMENT);
  // A member sees no locks while her entitlement is being read; the server checks each playback.
  return isPending ? account !== null : hasAccess(entitlement);
}

/** Stores an entitlement from `Billing`. A refresh in progress may be older, so it is cancelled. */
export function useStoreEntitlementMutation() {
  const account = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(entitlement: Entitlement) {
      await queryClient.cancelQueries({ queryKey: ['refresh', ENTITLEMENT.name] });
      await requireAccount(account).documents.put(ENTITLEMENT, entitlement);
    },
  });
}

/** Mounted once: stores live changes, and asks the server again once access is due to end. */
export function useEntitlementUpdates(): void {
  const { billing } = useRequiredAccount();
  const { mutate: storeEntitlement } = useStoreEntitlementMutation();
  const { data: entitlement, refresh } = useEntitlementQuery();
  const now = useNow();
  const accessEndsAt = hasAccess(entitlement) ? entitlement?.accessEndsAt : null;

  useEffect(() => billing.addEntitlementListener(storeEntitlement), [billing, storeEntitlement]);

  useEffect(() => {
    if (accessEndsAt && new Date(accessEndsAt) <= now) void refresh();
  }, [accessEndsAt, now, refresh]);
}
