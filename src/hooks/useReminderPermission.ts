import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { reconcilePlans } from '../services/planning/planScheduler';
import { usePlanningContext } from './usePlans';

export const REMINDER_PERMISSION_KEY = ['reminderPermission'];

/** Read again on foreground, since the permission can change in the phone's settings. */
export function useReminderPermissionQuery() {
  const { reminders } = useServices();
  return useQuery({
    queryKey: REMINDER_PERMISSION_KEY,
    queryFn: () => reminders.hasPermission(),
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  });
}

/** Asks for notification permission, and opens the phone's settings when it is refused. */
export function useEnableRemindersMutation() {
  const { reminders, openSettings } = useServices();
  const context = usePlanningContext();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      if (!(await reminders.requestPermission())) await openSettings();
      else if (context) await reconcilePlans(context);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: REMINDER_PERMISSION_KEY }),
  });
}
