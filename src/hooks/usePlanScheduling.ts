import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { ENTITLEMENT } from '../services/billing/billing';
import { reconcilePlans } from '../services/planning/planScheduler';
import { useIsForeground } from './useConnectivity';
import { useDocumentQuery } from './useDocuments';
import { usePlanningContext } from './usePlans';

/** Mounted once: reconciles reminders and calendar events with plans, and opens tapped reminders. */
export function usePlanScheduling(): void {
  const { reminders } = useServices();
  const navigation = useNavigation();
  const context = usePlanningContext();
  const { data: entitlement } = useDocumentQuery(ENTITLEMENT);
  const isForeground = useIsForeground();

  // `entitlement` and `isForeground` are dependencies so that each change of either starts a run.
  useEffect(() => {
    if (!context) return;
    // Nobody waits for these runs, and the next one repeats whatever failed.
    const startReconciliation = () => void reconcilePlans(context).catch(() => undefined);
    startReconciliation();
    return context.account.records.subscribe(({ types }) => {
      if (types.includes('plannedSessions') || types.includes('workoutLogs')) startReconciliation();
    });
  }, [context, entitlement, isForeground]);

  useEffect(
    () =>
      reminders.addOpenListener((target) =>
        navigation.dispatch(StackActions.push('SessionDetail', target)),
      ),
    [navigation, reminders],
  );
}
