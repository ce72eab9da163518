import { useMutation } from '@tanstack/react-query';

import { useRequiredAccount } from '../context/AuthContext';
import {
  getSafetyPeriod,
  getWarningSymptomsKind,
  type SafetyPeriod,
  type WarningSymptomsKind,
} from '../domain/safety';
import type { Collection } from '../services/database/documentStore';
import { useNow } from './useNow';
import { useStageQuery } from './useProfile';

/** The lists of warning symptoms that the user has seen on this phone, keyed by their kind. */
export const SEEN_WARNING_SYMPTOMS: Collection<{ seenAt: string }> = {
  name: 'seenWarningSymptoms',
  scope: 'account',
};

export function useSafetyPeriod(): SafetyPeriod | null {
  return getSafetyPeriod(useStageQuery().data ?? null, useNow());
}

/** Null when no warning symptoms apply to the user's stage. */
export function useWarningSymptomsKind(): WarningSymptomsKind | null {
  return getWarningSymptomsKind(useStageQuery().data ?? null, useNow());
}

export function useMarkWarningSymptomsSeenMutation() {
  const { documents } = useRequiredAccount();
  return useMutation({
    mutationFn: (kind: WarningSymptomsKind) =>
      documents.put(SEEN_WARNING_SYMPTOMS, { seenAt: new Date().toISOString() }, kind),
  });
}
