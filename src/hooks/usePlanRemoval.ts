import { useMutation } from '@tanstack/react-query';

import { useDialog } from '../context/DialogContext';
import { useToast } from '../context/ToastContext';
import type { PlannedSession } from '../domain/models';
import { listPendingProgramPlans } from '../domain/plans';
import { formatCount } from '../domain/text';
import { deletePlan } from '../services/planning/planScheduler';
import { usePlanEntriesQuery, usePlanningContext } from './usePlans';
import { useRemoveRecordsMutation } from './useRecords';

/** Deletes one plan, and offers Undo in a toast. */
export function useDeletePlanMutation() {
  const context = usePlanningContext();
  const { showToast } = useToast();
  const showFailure = (message: string) => showToast({ kind: 'error', message });

  return useMutation({
    mutationFn(plan: PlannedSession) {
      if (!context) throw new Error('Deleting a plan requires an account and a loaded catalogue');
      return deletePlan(context, plan);
    },
    onSuccess: (restorePlan) =>
      showToast({
        message: 'Plan deleted',
        action: {
          label: 'Undo',
          onPress: () => restorePlan().catch(() => showFailure("The plan couldn't be restored.")),
        },
      }),
    onError: () => showFailure("The plan couldn't be deleted. Try again."),
  });
}

/** Returns a function that asks whether to remove a program's pending plans, when it has any. */
export function useOfferProgramPlanRemoval(): (programId: string) => Promise<void> {
  const { data: entries = [] } = usePlanEntriesQuery();
  const removePlans = useRemoveRecordsMutation('plannedSessions');
  const { confirm } = useDialog();
  const { showToast } = useToast();

  return async (programId) => {
    const planIds = listPendingProgramPlans(entries, programId).map(({ id }) => id);
    if (planIds.length === 0) return;
    const isConfirmed = await confirm({
      title: `Remove ${formatCount(planIds.length, 'planned session')}?`,
      message: "This program's reminders and calendar events are removed too.",
      icon: 'calendar-outline',
      confirmLabel: 'Remove plans',
      cancelLabel: 'Keep plans',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removePlans
      .mutateAsync(planIds)
      .catch(() => showToast({ kind: 'error', message: "The plans couldn't be removed." }));
  };
}
