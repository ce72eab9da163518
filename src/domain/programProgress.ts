import type { CalendarDate } from './calendarDates';
import type { CatalogueIndex } from './catalogue';
import type { Enrollment, Program, Session, WorkoutLog } from './models';
import { getWeekOpeningDate, type StageDates } from './stageWeeks';
import { getCurrentProgramWeek, getSessionWeek } from './weekLocks';

export interface ProgramWeek {
  week: number;
  sessions: Session[];
}

export interface ProgramProgress {
  completedSessionIds: ReadonlySet<string>;
  completedCount: number;
  sessionCount: number;
  /** Rounded down, so that 100 means that every session is done. */
  percent: number;
  isComplete: boolean;
}

/** What to do next in a program: a new session, or a repeat while later weeks are locked. */
export type NextStep =
  | { type: 'next'; session: Session; week: number }
  | { type: 'repeat'; session: Session; week: number; nextWeekOpensOn: CalendarDate | null };

/** The published sessions of `program`, in order. */
export function listProgramSessions(program: Program, catalogue: CatalogueIndex): Session[] {
  return program.sessionIds.flatMap((sessionId) => {
    const session = catalogue.sessionsById.get(sessionId);
    return session?.published ? [session] : [];
  });
}

export function groupSessionsByWeek(program: Program, sessions: readonly Session[]): ProgramWeek[] {
  const sessionsByWeek = new Map<number, Session[]>();
  for (const session of sessions) {
    const week = getSessionWeek(program, session.id);
    sessionsByWeek.set(week, [...(sessionsByWeek.get(week) ?? []), session]);
  }
  return Array.from(sessionsByWeek, ([week, weekSessions]) => ({
    week,
    sessions: weekSessions,
  })).sort((first, second) => first.week - second.week);
}

function countsForEnrollment(log: WorkoutLog, enrollment: Enrollment): boolean {
  const startTime = Date.parse(log.startedAt);
  if (!log.isCompleted || startTime < Date.parse(enrollment.startedAt)) return false;
  // Leaving is the last edit of a left enrollment, so `updatedAt` is when its progress stopped.
  return enrollment.status !== 'left' || startTime <= Date.parse(enrollment.updatedAt);
}

/** Derives progress through `sessions` from `logs`, wherever they were played from. */
export function getProgramProgress(
  sessions: readonly Session[],
  enrollment: Enrollment | undefined,
  logs: readonly WorkoutLog[],
): ProgramProgress {
  const sessionIds = new Set(sessions.map((session) => session.id));
  const completedSessionIds = new Set(
    logs
      .filter(
        (log) =>
          enrollment && sessionIds.has(log.sessionId) && countsForEnrollment(log, enrollment),
      )
      .map((log) => log.sessionId),
  );
  const completedCount = completedSessionIds.size;
  const sessionCount = sessionIds.size;
  return {
    completedSessionIds,
    completedCount,
    sessionCount,
    percent: sessionCount === 0 ? 0 : Math.floor((completedCount * 100) / sessionCount),
    isComplete: sessionCount > 0 && completedCount === sessionCount,
  };
}

/** Returns null when a self-paced program is finished, or when no week is open yet. */
export function getNextStep(
  program: Program,
  weeks: readonly ProgramWeek[],
  completedSessionIds: ReadonlySet<string>,
  stage: StageDates | null,
  now: Date,
): NextStep | null {
  const currentWeek = getCurrentProgramWeek(program, stage, now);
  const openWeeks = weeks.filter(({ week }) => currentWeek === null || week <= currentWeek);
  const isCurrentWeekOnly = program.schedule === 'pregnancy' && currentWeek !== null;

  for (const { week, sessions } of isCurrentWeekOnly ? openWeeks.slice(-1) : openWeeks) {
    const session = sessions.find(({ id }) => !completedSessionIds.has(id));
    if (session) return { type: 'next', session, week };
  }

  const latestWeek = openWeeks.at(-1);
  if (!stage || currentWeek === null || !latestWeek?.sessions[0]) return null;
  const lockedWeek = weeks.find(({ week }) => week > currentWeek);
  return {
    type: 'repeat',
    session: latestWeek.sessions[0],
    week: latestWeek.week,
    nextWeekOpensOn: lockedWeek ? getWeekOpeningDate(stage, lockedWeek.week) : null,
  };
}
