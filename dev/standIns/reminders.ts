import type { Reminder } from '../../src/domain/planReminders';
import type { PlanTarget } from '../../src/domain/plans';
import type { Reminders } from '../../src/services/device/reminders';
import { createObservable } from './observable';
import { createPermissionStandIn } from './permission';
import type { StandInStorage } from './standInStorage';

export function createRemindersStandIn(storage: StandInStorage) {
  const permission = createPermissionStandIn(storage, 'reminders');
  const scheduled = createObservable<Reminder[]>([], storage, 'fernwell.reminders.scheduled');
  /** Setting this taps a reminder. A tap before the app listens is a cold start. */
  const openedTarget = createObservable<PlanTarget | null>(null);

  const reminders: Reminders = {
    hasPermission: permission.hasPermission,
    requestPermission: permission.requestPermission,
    replaceAll: async (nextReminders) => scheduled.set([...nextReminders]),
    cancelAll: async () => scheduled.set([]),
    addOpenListener(listener) {
      function reportOpenedTarget() {
        const target = openedTarget.get();
        if (!target) return;
        openedTarget.set(null);
        listener(target);
      }
      reportOpenedTarget();
      return openedTarget.subscribe(reportOpenedTarget);
    },
  };
  return { ...permission, ...reminders, scheduled, openedTarget };
}
