import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { fetchEntitlement, fetchOffer, requestTrial } from '../api/billingApi';
import { BillingError, type Billing, type BillingDependencies } from './billing';

const MANAGEMENT_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

/** Billing without a store vendor: everything but `purchase` goes through the API. */
export function createApiBilling({ client, live }: BillingDependencies): Billing {
  return {
    isPurchaseAvailable: false,
    getOffer: () => fetchOffer(client),
    startTrial: () => requestTrial(client),
    purchase: () => Promise.reject(new BillingError('unavailable')),
    restore: () => fetchEntitlement(client),
    async openManagement() {
      await openURL(MANAGEMENT_URL);
      return fetchEntitlement(client);
    },
    addEntitlementListener: (listener) =>
      live.subscribe((event) => {
        if (event.type !== 'entitlementChanged' && event.type !== 'ready') return;
        // After a failure the entitlement is fetched again on foreground and on reconnection.
        fetchEntitlement(client).then(listener, () => undefined);
      }),
  };
}
