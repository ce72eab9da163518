import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { PlanSessionSheet } from '../../components/PlanSessionSheet';
import { useToast } from '../../context/ToastContext';
import type { CalendarDate } from '../../domain/calendarDates';
import { formatPlanTime } from '../../domain/planMessages';
import { getPlanTarget, type PlanEntry } from '../../domain/plans';
import { useAttemptSave } from '../../hooks/useAttemptSave';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { useDeletePlan } from '../../hooks/usePlanRemoval';
import { usePlaySession } from '../../hooks/usePlaySession';
import { useUpdateRecordMutation } from '../../hooks/useRecords';

type PlanAction = (entry: PlanEntry) => void;

export interface PlanActions {
  openMenu: PlanAction;
  playPlan: PlanAction;
  editPlan: PlanAction;
  markDone: PlanAction;
  deletePlan: PlanAction;
}

/** The actions on a plan, and the sheets that they open, which the caller renders once. */
export function usePlanActions(onMoved: (date: CalendarDate) => void): {
  actions: PlanActions;
  sheets: ReactNode;
} {
  const navigation = useNavigation();
  const now = useNow();
  const { uses24HourClock } = useLocale();
  const { showToast } = useToast();
  const attemptSave = useAttemptSave();
  const playSession = usePlaySession();
  const updatePlan = useUpdateRecordMutation('plannedSessions');
  const deletePlan = useDeletePlan();
  // The entry outlives `openSheet`, so that a closing sheet keeps its content.
  const [sheetEntry, setSheetEntry] = useState<PlanEntry | null>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'form' | null>(null);

  function showSheet(sheet: 'menu' | 'form', entry: PlanEntry) {
    setSheetEntry(entry);
    setOpenSheet(sheet);
  }

  async function setStatus({ plan }: PlanEntry, status: 'planned' | 'done') {
    const isSaved = await attemptSave(() => updatePlan.mutateAsync({ id: plan.id, status }));
    if (isSaved)
      showToast({ message: status === 'done' ? 'Marked as done' : 'Marked as not done' });
  }

  const actions: PlanActions = {
    openMenu: (entry) => showSheet('menu', entry),
    playPlan: ({ plan, session }) => playSession(session, plan.programId ?? undefined),
    editPlan: (entry) => showSheet('form', entry),
    markDone: (entry) => setStatus(entry, 'done'),
    deletePlan: ({ plan }) => deletePlan(plan),
  };

  function listMenuItems(entry: PlanEntry): MenuItem[] {
    const { plan, session, status } = entry;
    const items: (MenuItem | false)[] = [
      {
        label: 'View session',
        icon: 'play-circle-outline',
        onPress: () => navigation.navigate('SessionDetail', getPlanTarget(plan)),
      },
      status !== 'done' &&
        session.published && {
          label: 'Change time or reminder',
          icon: 'time-outline',
          onPress: () => actions.editPlan(entry),
        },
      status !== 'done' && {
        label: 'Mark as done',
        icon: 'checkmark-circle-outline',
        onPress: () => actions.markDone(entry),
      },
      plan.status === 'done' && {
        label: 'Mark as not done',
        icon: 'arrow-undo-outline',
        onPress: () => setStatus(entry, 'planned'),
      },
      {
        label: 'Delete plan',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => actions.deletePlan(entry),
      },
    ];
    return items.filter((item) => item !== false);
  }

  const sheets = sheetEntry && (
    <>
      <MenuSheet
        isVisible={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={sheetEntry.session.title}
        subtitle={formatPlanTime(sheetEntry.plan.at, uses24HourClock, now)}
        items={listMenuItems(sheetEntry)}
      />
      <PlanSessionSheet
        key={sheetEntry.plan.id}
        isVisible={openSheet === 'form'}
        onClose={() => setOpenSheet(null)}
        session={sheetEntry.session}
        plan={sheetEntry.plan}
        onSaved={onMoved}
      />
    </>
  );
  return { actions, sheets };
}
