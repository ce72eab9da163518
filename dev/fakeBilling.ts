import type { AxiosInstance } from 'axios';

import type { Entitlement } from '../src/domain/models';
import type { components } from '../src/services/api/schema';
import { createApiBilling } from '../src/services/billing/apiBilling';
import {
  BillingError,
  type Billing,
  type BillingDependencies,
  type BillingFailureReason,
} from '../src/services/billing/billing';
import { createObservable } from './standIns/observable';

export type BillingEventType = components['schemas']['BillingEventType'];

const SLOW_REPLY_MS = 4_000;

/** A store whose events go through the server's billing service, so the real lifecycle runs. */
export function createFakeBilling() {
  const switches = {
    isSlow: createObservable(false),
    isRefused: createObservable(false),
    isCancelled: createObservable(false),
    isPending: createObservable(false),
    isStoreMissing: createObservable(false),
  };
  let accountClient: AxiosInstance | null = null;

  async function sendEvent(type: BillingEventType): Promise<Entitlement> {
    if (!accountClient) throw new Error(`Billing event "${type}" needs a signed-in account`);
    return (await accountClient.post<Entitlement>('/dev/billing/events', { type })).data;
  }

  function getPurchaseFailure(): BillingFailureReason | null {
    if (switches.isRefused.get()) return 'unavailable';
    if (switches.isCancelled.get()) return 'cancelled';
    return switches.isPending.get() ? 'pending' : null;
  }

  async function delayReply<Reply>(getReply: () => Promise<Reply>): Promise<Reply> {
    if (switches.isSlow.get()) await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_MS));
    return getReply();
  }

  function createBilling(dependencies: BillingDependencies): Billing {
    accountClient = dependencies.client;
    const apiBilling = createApiBilling(dependencies);
    return {
      ...apiBilling,
      get isPurchaseAvailable() {
        return !switches.isStoreMissing.get();
      },
      startTrial: () => delayReply(apiBilling.startTrial),
      restore: () => delayReply(apiBilling.restore),
      purchase: () =>
        delayReply(() => {
          const failure = getPurchaseFailure();
          return failure ? Promise.reject(new BillingError(failure)) : sendEvent('purchased');
        }),
    };
  }

  return { switches, sendEvent, createBilling };
}

export type FakeBilling = ReturnType<typeof createFakeBilling>;
