import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { DEFAULT_PLAN_PREFERENCES, type PlanPreferences } from '../domain/planForm';
import { describeSkippedParts, type SaveOutcome } from '../domain/planMessages';
import type { PlanInput } from '../domain/plans';
import type { Collection } from '../services/database/documentStore';
import { savePlans } from '../services/planning/planScheduler';
import { useAttemptSave } from './useAttemptSave';
import { useDocumentQuery } from './useDocuments';
import { usePlanningContext } from './usePlans';
import { REMINDER_PERMISSION_KEY } from './useReminderPermission';

const PLAN_PREFERENCES: Collection<PlanPreferences> = { name: 'planPreferences', scope: 'account' };

interface SavePlansRequest {
  plans: PlanInput[];
  isInCalendar: boolean;
  /** Stored as the next form's initial values. */
  preferences?: PlanPreferences;
  /** The toast's text when neither the reminder nor the calendar was skipped. */
  successMessage: string;
}

/** Undefined while the preferences are being read. */
export function usePlanPreferences(): PlanPreferences | undefined {
  const { data, isPending } = useDocumentQuery(PLAN_PREFERENCES);
  return isPending ? undefined : (data ?? DEFAULT_PLAN_PREFERENCES);
}

/**
 * Returns a function that saves plans, asks for the permissions that they need and reports the
 * result in a toast. It resolves with false when the save failed.
 */
export function useSavePlans(): (request: SavePlansRequest) => Promise<boolean> {
  const context = usePlanningContext();
  const { openSettings } = useServices();
  const attemptSave = useAttemptSave();
  const { showToast } = useToast();
  const queryClient = useQueryClient();

  function reportOutcome(outcome: SaveOutcome, successMessage: string) {
    const skippedParts = describeSkippedParts(outcome);
    if (!skippedParts) return showToast({ message: successMessage });
    const isDenied = Object.values(outcome).includes('denied');
    showToast({
      kind: 'information',
      message: `Saved in Fernwell. ${skippedParts}`,
      action: isDenied ? { label: 'Settings', onPress: () => void openSettings() } : undefined,
    });
  }

  return ({ plans, isInCalendar, preferences, successMessage }) =>
    attemptSave(async () => {
      if (!context) throw new Error('Saving plans requires an account and a loaded catalogue');
      if (preferences) await context.account.documents.put(PLAN_PREFERENCES, preferences);
      const outcome = await savePlans(context, plans, isInCalendar);
      void queryClient.invalidateQueries({ queryKey: REMINDER_PERMISSION_KEY });
      reportOutcome(outcome, successMessage);
    });
}
