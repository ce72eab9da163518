import { createApiBilling } from '../src/services/billing/apiBilling';

export function createFakeBilling() {
  return { createBilling: createApiBilling };
}

export type FakeBilling = ReturnType<typeof createFakeBilling>;
