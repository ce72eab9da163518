import { addHours } from 'date-fns/addHours';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';

import { type CalendarDate, toCalendarDate } from './calendarDates';
import type { CatalogueIndex } from './catalogue';
import type { PlannedSession, Program, Session, WorkoutLog } from './models';
import type { RecordInput } from './records';

const MISSED_AFTER_HOURS = 24;

export type PlanInput = RecordInput<'plannedSessions'>;
export type ReminderMinutes = PlannedSession['reminderMin'];

/** Only `planned` and `done` are stored; `missed` and a log's `done` are derived on reading. */
export type PlanStatus = 'planned' | 'done' | 'missed';

export interface PlanEntry {
  plan: PlannedSession;
  session: Session;
  status: PlanStatus;
}

/** The parameters of the Session detail screen that a plan or its reminder opens. */
export interface PlanTarget {
  sessionId: string;
  programId?: string;
}

export function getPlanTarget({ sessionId, programId }: PlannedSession): PlanTarget {
  return { sessionId, programId: programId ?? undefined };
}

/** `logTimesMs` holds the start times of the logs of the plan's session. */
function getPlanStatus(plan: PlannedSession, logTimesMs: readonly number[], now: Date): PlanStatus {
  const plannedAt = new Date(plan.at);
  const dayStartMs = startOfDay(plannedAt).getTime();
  const deadlineMs = addHours(plannedAt, MISSED_AFTER_HOURS).getTime();
  // The day's last hour can lie past the deadline when a daylight-saving change makes it 25 hours.
  const hasMatchingLog = logTimesMs.some(
    (timeMs) => timeMs >= dayStartMs && (timeMs <= deadlineMs || isSameDay(timeMs, plannedAt)),
  );
  if (plan.status === 'done' || hasMatchingLog) return 'done';
  return now.getTime() >= deadlineMs ? 'missed' : 'planned';
}

/** The plans whose session is in `catalogue`, earliest first, each with its derived status. */
export function listPlanEntries(
  plans: readonly PlannedSession[],
  logs: readonly WorkoutLog[],
  catalogue: CatalogueIndex,
  now: Date,
): PlanEntry[] {
  const logTimesBySessionId = new Map(plans.map((plan) => [plan.sessionId, [] as number[]]));
  for (const log of logs) logTimesBySessionId.get(log.sessionId)?.push(Date.parse(log.startedAt));

  return plans
    .flatMap((plan) => {
      const session = catalogue.sessionsById.get(plan.sessionId);
      const logTimesMs = logTimesBySessionId.get(plan.sessionId) ?? [];
      return session ? [{ plan, session, status: getPlanStatus(plan, logTimesMs, now) }] : [];
    })
    .sort((first, second) => Date.parse(first.plan.at) - Date.parse(second.plan.at));
}

/** The earliest playable plan from today on. One whose time passed earlier today still counts. */
export function getNextPlanEntry(entries: readonly PlanEntry[], now: Date): PlanEntry | null {
  const dayStartMs = startOfDay(now).getTime();
  return (
    entries.find(
      ({ plan, session, status }) =>
        status === 'planned' && session.published && Date.parse(plan.at) >= dayStartMs,
    ) ?? null
  );
}

/** The entries of each of `dates`, in the order of `dates`. */
export function groupEntriesByDate(
  entries: readonly PlanEntry[],
  dates: readonly CalendarDate[],
): Map<CalendarDate, PlanEntry[]> {
  const entriesByDate = new Map(dates.map((date) => [date, [] as PlanEntry[]]));
  for (const entry of entries) entriesByDate.get(toCalendarDate(entry.plan.at))?.push(entry);
  return entriesByDate;
}

/** The plans made from the program `programId` that are neither done nor missed. */
export function listPendingProgramPlans(
  entries: readonly PlanEntry[],
  programId: string,
): PlannedSession[] {
  return entries
    .filter(({ plan, status }) => plan.programId === programId && status === 'planned')
    .map(({ plan }) => plan);
}

function isPregnancyProgram(program: Program | undefined): boolean {
  return program?.schedule === 'pregnancy' || program?.level === 'pregnancy';
}

/** What a loss removes: every pregnancy plan, past ones too, and those made for after the birth. */
export function listPregnancyPlans(
  plans: readonly PlannedSession[],
  catalogue: CatalogueIndex,
  now: Date,
): PlannedSession[] {
  return plans.filter(({ sessionId, programId, at }) => {
    const level = catalogue.sessionsById.get(sessionId)?.level;
    return (
      level === 'pregnancy' ||
      (level === 'postpartum' && new Date(at) > now) ||
      (programId !== null && isPregnancyProgram(catalogue.programsById.get(programId)))
    );
  });
}
