import type { CalendarDate } from './calendarDates';
import type { Program, StageName } from './models';
import { getStageWeek, getWeekOpeningDate, type StageDates } from './stageWeeks';

/** The opening date of each week-locked session, by session id. */
export type SessionLocks = ReadonlyMap<string, CalendarDate>;

export type DatedStageName = Exclude<StageName, 'general'>;

const STAGE_BY_SCHEDULE: Record<Program['schedule'], DatedStageName | null> = {
  self_paced: null,
  pregnancy: 'pregnant',
  postpartum: 'postpartum',
};

/** The stage whose date unlocks the weeks of `program`; null for a self-paced program. */
export function getRequiredStage(program: Program): DatedStageName | null {
  return STAGE_BY_SCHEDULE[program.schedule];
}

export function canFollowProgram(program: Program, stageName: StageName | undefined): boolean {
  const requiredStage = getRequiredStage(program);
  return requiredStage === null || requiredStage === stageName;
}

export function getSessionWeek(program: Program, sessionId: string): number {
  return program.weekIndex[sessionId] ?? 1;
}

/** The user's current week in `program`; null unless it is the dated program of her stage. */
export function getCurrentProgramWeek(
  program: Program,
  stage: StageDates | null,
  now: Date,
): number | null {
  return stage && getRequiredStage(program) === stage.stage ? getStageWeek(stage, now) : null;
}

/** A session that appears in several dated programs opens with its earliest week. */
export function getSessionLocks(
  programs: readonly Program[],
  stage: StageDates | null,
  now: Date,
): SessionLocks {
  const locks = new Map<string, CalendarDate>();
  const currentWeek = stage && getStageWeek(stage, now);
  if (!stage || currentWeek === null) return locks;

  const earliestWeeks = new Map<string, number>();
  for (const program of programs.filter((item) => getRequiredStage(item) === stage.stage)) {
    for (const sessionId of program.sessionIds) {
      const week = getSessionWeek(program, sessionId);
      earliestWeeks.set(sessionId, Math.min(week, earliestWeeks.get(sessionId) ?? week));
    }
  }
  const lockedWeeks = [...new Set(earliestWeeks.values())].filter((week) => week > currentWeek);
  const openingDates = new Map(lockedWeeks.map((week) => [week, getWeekOpeningDate(stage, week)]));
  for (const [sessionId, week] of earliestWeeks) {
    const openingDate = openingDates.get(week);
    if (openingDate) locks.set(sessionId, openingDate);
  }
  return locks;
}
