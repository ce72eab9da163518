import { formatLongDate } from './dateFormats';
import type { Entitlement, Offer } from './models';

export interface MembershipSummary {
  title: string;
  detail: string;
  /** `subscribe` opens the Paywall; `manage` opens the store's subscription page. */
  action: { kind: 'subscribe' | 'manage'; label: string };
}

const MANAGE_ACTION = { kind: 'manage', label: 'Manage' } as const;

export function describeMembership(entitlement: Entitlement): MembershipSummary {
  const endDate = entitlement.accessEndsAt ? formatLongDate(entitlement.accessEndsAt) : '';
  switch (entitlement.status) {
    case 'none':
      return {
        title: 'No membership yet',
        detail: 'Your free trial is waiting',
        action: { kind: 'subscribe', label: 'Try it free' },
      };
    case 'trial':
      return {
        title: 'Free trial',
        detail: `Ends ${endDate}`,
        action: { kind: 'subscribe', label: 'Subscribe' },
      };
    case 'active':
      return entitlement.isCancelled
        ? { title: 'Membership cancelled', detail: `Yours until ${endDate}`, action: MANAGE_ACTION }
        : { title: 'Monthly membership', detail: `Active until ${endDate}`, action: MANAGE_ACTION };
    case 'grace':
      return {
        title: 'Payment didn’t go through',
        detail: `Update it by ${endDate} to keep your access`,
        action: { kind: 'manage', label: 'Update' },
      };
    case 'expired':
      return {
        title: entitlement.periodEndsAt ? 'Membership ended' : 'Free trial ended',
        detail: `On ${endDate}. Your history is still here.`,
        action: { kind: 'subscribe', label: 'Subscribe' },
      };
  }
}

/** True while the store holds a subscription, so that there is nothing to buy. */
export function isSubscribed(entitlement: Entitlement | undefined): boolean {
  return entitlement?.status === 'active' || entitlement?.status === 'grace';
}

export function formatPrice({ price, currency }: Offer): string {
  return new Intl.NumberFormat('en-GB', { style: 'currency', currency }).format(price);
}
