import { useDialog } from '../context/DialogContext';
import { useToast } from '../context/ToastContext';
import type { PlannedSession } from '../domain/models';
import { listPendingProgramPlans } from '../domain/plans';
import { formatCount } from '../domain/text';
import { deletePlan } from '../services/planning/planScheduler';
import { useAttemptSave } from './useAttemptSave';
import { usePlanEntriesQuery, usePlanningContext } from './usePlans';
import { useRemoveRecordsMutation } from './useRecords';

/** Returns a function that deletes one plan, and offers Undo in a toast. */
export function useDeletePlan(): (plan: PlannedSession) => Promise<boolean> {
  const context = usePlanningContext();
  const attemptSave = useAttemptSave();
  const { showToast } = useToast();

  return (plan) =>
    attemptSave(async () => {
      if (!context) throw new Error('Deleting a plan requires an account and a loaded catalogue');
      const restorePlan = await deletePlan(context, plan);
      showToast({
        message: 'Plan deleted',
        action: { label: 'Undo', onPress: () => attemptSave(restorePlan) },
      });
    });
}

/** Returns a function that asks whether to remove a program's pending plans, when it has any. */
export function useOfferProgramPlanRemoval(): (programId: string) => Promise<void> {
  const { data: entries = [] } = usePlanEntriesQuery();
  const removePlans = useRemoveRecordsMutation('plannedSessions');
  const attemptSave = useAttemptSave();
  const { confirm } = useDialog();

  return async (programId) => {
    const planIds = listPendingProgramPlans(entries, programId).map(({ id }) => id);
    if (planIds.length === 0) return;
    const isConfirmed = await confirm({
      title: `Remove ${formatCount(planIds.length, 'planned session')}?`,
      message: 'This program’s reminders and calendar events are removed too.',
      icon: 'calendar-outline',
      confirmLabel: 'Remove plans',
      cancelLabel: 'Keep plans',
      isDestructive: true,
    });
    if (isConfirmed) await attemptSave(() => removePlans.mutateAsync(planIds));
  };
}
