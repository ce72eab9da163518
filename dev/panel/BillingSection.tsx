import type { DevServices } from '../devServices';

export function BillingSection(_props: { services: DevServices }) {
  return null;
}
