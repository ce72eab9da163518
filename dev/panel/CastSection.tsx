import type { DevServices } from '../devServices';

export function CastSection(_props: { services: DevServices }) {
  return null;
}
