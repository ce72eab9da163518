import { useSessionAccess } from '../context/SessionAccessContext';
import { formatShortDate } from '../domain/dateFormats';
import type { Session } from '../domain/models';

export interface SessionAvailability {
  needsSubscription: boolean;
  /** Why a subscriber cannot play the session: it is withdrawn or week-locked. */
  unavailableReason: string | null;
}

export function useSessionAvailability(session: Session): SessionAvailability {
  const { needsSubscription, locks } = useSessionAccess();
  const openingDate = locks.get(session.id);
  if (!session.published) return { needsSubscription, unavailableReason: 'No longer available' };
  return {
    needsSubscription,
    unavailableReason: openingDate ? `Coming soon · opens ${formatShortDate(openingDate)}` : null,
  };
}

/** The lock state as screen readers announce it; null when the session can be played. */
export function describeAvailability({
  needsSubscription,
  unavailableReason,
}: SessionAvailability): string | null {
  return unavailableReason ?? (needsSubscription ? 'Locked' : null);
}
