import { subMinutes } from 'date-fns/subMinutes';

import { hasAccess } from './access';
import { formatClockTime } from './dateFormats';
import { formatMinutes } from './durations';
import type { Entitlement } from './models';
import { getPlanTarget, type PlanEntry, type PlanTarget, type ReminderMinutes } from './plans';

/** iOS keeps about 64 pending notifications; later reminders follow as the nearest ones pass. */
const MAX_SCHEDULED_REMINDERS = 60;

export interface Reminder {
  /** The plan's id. */
  id: string;
  /** An ISO 8601 instant. */
  at: string;
  title: string;
  body: string;
  target: PlanTarget;
}

interface ReminderContext {
  entitlement: Entitlement | null;
  uses24HourClock: boolean;
  now: Date;
}

export function getReminderTime(plannedAt: Date | string, reminderMin: ReminderMinutes): Date {
  return subMinutes(new Date(plannedAt), reminderMin);
}

/** Access that will not renew ends while the app may be closed, so its end is applied in advance. */
function hasAccessAt(entitlement: Entitlement | null, instant: string): boolean {
  if (!entitlement || !hasAccess(entitlement)) return false;
  const { status, isCancelled, accessEndsAt } = entitlement;
  const isRenewing = status === 'active' && !isCancelled;
  return isRenewing || accessEndsAt === null || new Date(instant) < new Date(accessEndsAt);
}

/** The reminders that the phone should hold at `now`, earliest first. */
export function listReminders(
  entries: readonly PlanEntry[],
  { entitlement, uses24HourClock, now }: ReminderContext,
): Reminder[] {
  return entries
    .filter(
      ({ plan, session, status }) =>
        status === 'planned' &&
        session.published &&
        plan.reminderMin > 0 &&
        getReminderTime(plan.at, plan.reminderMin) > now &&
        hasAccessAt(entitlement, plan.at),
    )
    .map(({ plan, session }) => ({
      id: plan.id,
      at: getReminderTime(plan.at, plan.reminderMin).toISOString(),
      title: session.title,
      body: `Your ${formatMinutes(session.durationSec)} session is planned for ${formatClockTime(plan.at, uses24HourClock)}.`,
      target: getPlanTarget(plan),
    }))
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
    .slice(0, MAX_SCHEDULED_REMINDERS);
}
