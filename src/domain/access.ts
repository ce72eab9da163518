import type { Entitlement, EntitlementStatus } from './models';

const PLAYABLE_STATUSES: readonly EntitlementStatus[] = ['trial', 'active', 'grace'];

/** The server decides access on every playback request; this mirrors its last answer for locks. */
export function hasAccess(entitlement: Entitlement | null | undefined): boolean {
  return entitlement != null && PLAYABLE_STATUSES.includes(entitlement.status);
}
