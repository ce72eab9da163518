import type { AxiosInstance } from 'axios';

import type { Entitlement, Offer } from '../../domain/models';
import type { Collection } from '../database/documentStore';
import type { Unsubscribe } from '../emitter';
import type { LiveConnection } from '../live/liveConnection';

export type BillingFailureReason = 'cancelled' | 'unavailable' | 'pending';

export class BillingError extends Error {
  constructor(readonly reason: BillingFailureReason) {
    super(`Billing call failed with reason "${reason}"`);
    this.name = 'BillingError';
  }
}

export interface Billing {
  /** False when `purchase` would fail with `unavailable`. */
  isPurchaseAvailable: boolean;
  getOffer(): Promise<Offer>;
  startTrial(): Promise<Entitlement>;
  purchase(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  openManagement(): Promise<Entitlement>;
  addEntitlementListener(listener: (entitlement: Entitlement) => void): Unsubscribe;
}

export interface BillingDependencies {
  client: AxiosInstance;
  live: LiveConnection;
}

export const ENTITLEMENT: Collection<Entitlement> = { name: 'entitlement', scope: 'account' };
