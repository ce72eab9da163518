import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useAccount } from '../context/AuthContext';
import { useDialog } from '../context/DialogContext';
import { useToast } from '../context/ToastContext';
import { hasAccess } from '../domain/access';
import { formatShortDate } from '../domain/dateFormats';
import type { Session } from '../domain/models';
import { getSafetyPeriod, getWarningSymptomsKind, needsSafetyNotice } from '../domain/safety';
import { getSafetyNotice } from '../domain/safetyCopy';
import { getSessionLocks } from '../domain/weekLocks';
import type { Account } from '../services/account/account';
import { ENTITLEMENT } from '../services/billing/billing';
import { useCatalogueQuery } from './useCatalogue';
import { useIsOnline } from './useConnectivity';
import { SEEN_WARNING_SYMPTOMS } from './useSafety';

/** Returns the handler of every Play button: it checks access and safety, then opens the player. */
export function usePlaySession(): (session: Session, programId?: string) => Promise<void> {
  const navigation = useNavigation();
  const account = useAccount();
  const programs = useCatalogueQuery().data?.programs ?? [];
  const isOnline = useIsOnline();
  const { confirm } = useDialog();
  const { showToast, showError } = useToast();
  const isPendingRef = useRef(false);

  const showInformation = (message: string) => showToast({ kind: 'information', message });

  // The stage and the entitlement are read from the stores, so a pending query cannot skip a check.
  async function openPlayer(member: Account, session: Session, programId?: string) {
    if (!hasAccess(await member.documents.get(ENTITLEMENT))) return navigation.navigate('Paywall');
    if (!session.published) return showInformation('This session is no longer available');
    if (!isOnline) return showInformation('Connect to play this video');

    const now = new Date();
    const stage = await member.records.get('stages', member.user.id);
    const openingDate = getSessionLocks(programs, stage, now).get(session.id);
    if (openingDate) {
      return showInformation(`This session opens on ${formatShortDate(openingDate, now)}`);
    }

    const period = getSafetyPeriod(stage, now);
    if (needsSafetyNotice(session, period)) {
      const isAccepted = await confirm({
        ...getSafetyNotice(period),
        icon: 'shield-checkmark-outline',
        tone: 'warning',
        confirmLabel: 'Play anyway',
        cancelLabel: 'Not now',
      });
      if (!isAccepted) return;
    }

    const kind = getWarningSymptomsKind(stage, now);
    const mustShowSymptoms =
      (kind === 'pregnancy' || kind === 'postpartum') &&
      !(await member.documents.get(SEEN_WARNING_SYMPTOMS, kind));
    const params = { sessionId: session.id, programId };
    if (mustShowSymptoms) navigation.navigate('FirstSessionSafety', { ...params, kind });
    else navigation.navigate('Player', params);
  }

  return async (session, programId) => {
    if (!account) return navigation.navigate('Paywall');
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await openPlayer(account, session, programId);
    } catch (error) {
      showError(error);
    } finally {
      isPendingRef.current = false;
    }
  };
}
