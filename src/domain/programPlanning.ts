import type { Day } from 'date-fns';

import { addCalendarDays, DAYS_PER_WEEK, toCalendarDate, toLocalDate } from './calendarDates';
import type { CatalogueIndex } from './catalogue';
import type { Enrollment, Program, Session, WorkoutLog } from './models';
import { type ClockTime, toInstant } from './planForm';
import type { PlanEntry } from './plans';
import {
  getNextStep,
  getProgramProgress,
  groupSessionsByWeek,
  listProgramSessions,
} from './programProgress';
import type { StageDates } from './stageWeeks';
import { getSessionLocks } from './weekLocks';

const PLANNED_WEEK_COUNT = 4;

interface WeeklySchedule {
  /** 0 is Sunday. */
  weekdays: readonly Day[];
  time: ClockTime;
}

export interface ProgramPlanningContext {
  program: Program;
  catalogue: CatalogueIndex;
  enrollment: Enrollment | undefined;
  stage: StageDates | null;
  logs: readonly WorkoutLog[];
  /** Every stored plan. */
  entries: readonly PlanEntry[];
  now: Date;
}

export interface ProposedPlan {
  session: Session;
  at: Date;
  /** The session's missed plan, which is moved instead of planning the session a second time. */
  missedPlanId: string | undefined;
}

/** The future instants of `schedule` within four weeks of today. */
function listScheduleInstants({ weekdays, time }: WeeklySchedule, now: Date): Date[] {
  const today = toCalendarDate(now);
  return Array.from({ length: PLANNED_WEEK_COUNT * DAYS_PER_WEEK }, (_, index) =>
    addCalendarDays(today, index),
  )
    .filter((date) => weekdays.includes(toLocalDate(date).getDay() as Day))
    .map((date) => toInstant({ date, time }))
    .filter((instant) => instant > now);
}

/** The plans of the program's sessions, without those finished before the current enrollment. */
function listProgramEntries({ program, enrollment, entries }: ProgramPlanningContext): PlanEntry[] {
  const sessionIds = new Set(program.sessionIds);
  const startTimeMs = enrollment ? Date.parse(enrollment.startedAt) : Infinity;
  return entries.filter(
    ({ plan, status }) =>
      sessionIds.has(plan.sessionId) && (status !== 'done' || Date.parse(plan.at) >= startTimeMs),
  );
}

/**
 * Gives each instant of `schedule` the session that would be next in the program on that day.
 * A day stays free when that session is still locked, when the day already has one of the
 * program's sessions, or when an earlier session of the program is planned after it.
 */
export function proposeProgramPlans(
  schedule: WeeklySchedule,
  context: ProgramPlanningContext,
): ProposedPlan[] {
  const { program, catalogue, enrollment, stage, logs, now } = context;
  const sessions = listProgramSessions(program, catalogue);
  const weeks = groupSessionsByWeek(program, sessions);
  const locks = getSessionLocks(catalogue.programs, stage, now);
  const programEntries = listProgramEntries(context);
  const missedEntries = programEntries.filter(({ status }) => status === 'missed');
  const keptEntries = programEntries.filter(({ status }) => status !== 'missed');
  const occupiedDates = new Set(keptEntries.map(({ plan }) => toCalendarDate(plan.at)));
  const excludedSessionIds = new Set([
    ...getProgramProgress(sessions, enrollment, logs).completedSessionIds,
    ...keptEntries.map(({ session }) => session.id),
  ]);

  function isOutOfOrder(session: Session, at: Date): boolean {
    const sessionIndex = program.sessionIds.indexOf(session.id);
    return keptEntries.some(
      ({ plan, status }) =>
        status === 'planned' &&
        new Date(plan.at) > at &&
        program.sessionIds.indexOf(plan.sessionId) < sessionIndex,
    );
  }

  const proposals: ProposedPlan[] = [];
  for (const at of listScheduleInstants(schedule, now)) {
    const date = toCalendarDate(at);
    const step = getNextStep(program, weeks, excludedSessionIds, stage, at);
    if (step?.type !== 'next' || occupiedDates.has(date)) continue;
    const { session } = step;
    if (date < (locks.get(session.id) ?? date) || isOutOfOrder(session, at)) continue;

    const missedEntry = missedEntries.find((entry) => entry.session.id === session.id);
    proposals.push({ session, at, missedPlanId: missedEntry?.plan.id });
    excludedSessionIds.add(session.id);
  }
  return proposals;
}
