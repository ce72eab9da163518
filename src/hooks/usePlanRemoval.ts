import { useMutation } from '@tanstack/react-query';

import { requireAccount, useAccount } from '../context/AuthContext';
import { useDialog } from '../context/DialogContext';
import { useToast } from '../context/ToastContext';
import type { PlannedSession } from '../domain/models';
import { listPendingProgramPlans, listPregnancyPlans } from '../domain/plans';
import { formatCount } from '../domain/text';
import { deletePlan } from '../services/planning/planScheduler';
import { useCatalogueQuery } from './useCatalogue';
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

/** Returns a function that removes the pregnancy's plans after a loss, silently and offline too. */
export function useRemovePregnancyPlans(): () => Promise<void> {
  const account = useAccount();
  const { data: catalogue } = useCatalogueQuery();

  return async () => {
    // A phone that has never loaded the catalogue has scheduled nothing and cannot classify plans.
    if (!catalogue) return;
    const { records } = requireAccount(account);
    const plans = listPregnancyPlans(await records.list('plannedSessions'), catalogue, new Date());
    await records.remove(
      'plannedSessions',
      plans.map(({ id }) => id),
    );
  };
}
