import type { DevServices } from '../devServices';

export function PlanningSection(_props: { services: DevServices }) {
  return null;
}
