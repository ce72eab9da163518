import type { CatalogueIndex } from '../../domain/catalogue';
import type { PlannedSession } from '../../domain/models';
import type { DeviceOutcome, SaveOutcome } from '../../domain/planMessages';
import { listReminders } from '../../domain/planReminders';
import { listPlanEntries, type PlanInput } from '../../domain/plans';
import type { Account } from '../account/account';
import type { AppServices } from '../appServices';
import { ENTITLEMENT } from '../billing/billing';
import { CALENDAR_LINKS, reconcileCalendar, setCalendarLinks } from './calendarEvents';
import { planningMutex } from './planningMutex';

export interface PlanningContext {
  services: Pick<AppServices, 'calendar' | 'reminders'>;
  account: Pick<Account, 'records' | 'documents'>;
  catalogue: CatalogueIndex;
  uses24HourClock: boolean;
}

interface ReconciliationFailures {
  hasReminderFailure: boolean;
  failedCalendarPlanIds: string[];
}

async function reconcileReminders(context: PlanningContext, plans: PlannedSession[], now: Date) {
  const { services, account, catalogue, uses24HourClock } = context;
  const logs = plans.length > 0 ? await account.records.list('workoutLogs') : [];
  const entitlement = await account.documents.get(ENTITLEMENT);
  const entries = listPlanEntries(plans, logs, catalogue, now);
  const reminders = listReminders(entries, { entitlement, uses24HourClock, now });
  await services.reminders.replaceAll((await services.reminders.hasPermission()) ? reminders : []);
}

/** Makes the phone's reminders and calendar events match the stored plans. Idempotent; never prompts. */
export function reconcilePlans(context: PlanningContext): Promise<ReconciliationFailures> {
  const { services, account, catalogue } = context;
  return planningMutex.runExclusive(async () => {
    const now = new Date();
    const plans = await account.records.list('plannedSessions');
    const hasReminderFailure = await reconcileReminders(context, plans, now).then(
      () => false,
      () => true,
    );
    const failedCalendarPlanIds = await reconcileCalendar({
      calendar: services.calendar,
      documents: account.documents,
      plans,
      catalogue,
      now,
    });
    return { hasReminderFailure, failedCalendarPlanIds };
  });
}

function requestAccess(service: { requestPermission(): Promise<boolean> }): Promise<DeviceOutcome> {
  return service.requestPermission().then(
    (isGranted) => (isGranted ? 'ok' : 'denied'),
    () => 'failed',
  );
}

/** Stores `plans` first, so that a refused or interrupted permission prompt loses nothing. */
export async function savePlans(
  context: PlanningContext,
  plans: PlanInput[],
  isInCalendar: boolean,
): Promise<SaveOutcome> {
  const { services, account } = context;
  const planIds = plans.map(({ id }) => id);
  await account.records.save('plannedSessions', plans);
  await setCalendarLinks(account.documents, planIds, isInCalendar);

  const hasReminder = plans.some(({ reminderMin }) => reminderMin > 0);
  const reminder = hasReminder ? await requestAccess(services.reminders) : 'ok';
  const calendar = isInCalendar ? await requestAccess(services.calendar) : 'ok';

  const { hasReminderFailure, failedCalendarPlanIds } = await reconcilePlans(context);
  return {
    reminder: hasReminder && hasReminderFailure ? 'failed' : reminder,
    calendar: planIds.some((id) => failedCalendarPlanIds.includes(id)) ? 'failed' : calendar,
  };
}

/** Deletes `plan`, and resolves with a function that restores it with its calendar event. */
export async function deletePlan(
  context: PlanningContext,
  plan: PlannedSession,
): Promise<() => Promise<void>> {
  const { records, documents } = context.account;
  const link = await documents.get(CALENDAR_LINKS, plan.id);
  await records.remove('plannedSessions', [plan.id]);
  return async () => {
    await records.save('plannedSessions', [plan]);
    await setCalendarLinks(documents, [plan.id], link?.isEnabled ?? false);
    await reconcilePlans(context);
  };
}

/** Waits for a running reconciliation, which would otherwise schedule reminders after a sign-out. */
export function cancelReminders({ reminders }: Pick<AppServices, 'reminders'>): Promise<void> {
  return planningMutex.runExclusive(() => reminders.cancelAll());
}
