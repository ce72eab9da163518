import { getDisplayMinutes } from './durations';
import { AUDIENCE_LABELS, LEVEL_LABELS } from './labels';
import type { Enrollment, Program, Session, StageName, WorkoutLog } from './models';
import {
  getNextStep,
  getProgramProgress,
  groupSessionsByWeek,
  listProgramSessions,
  type NextStep,
  type ProgramProgress,
  type ProgramWeek,
} from './programProgress';
import { type RecommendationContext, sortPrograms } from './recommendations';
import type { SafetyPeriod } from './safety';
import { formatCount } from './text';
import { canFollowProgram, getCurrentProgramWeek } from './weekLocks';

/** `paused` is an enrollment that is neither active nor fully done, and has progress to keep. */
type ProgramState = 'new' | 'active' | 'paused' | 'completed';

/** A program as it stands for one user. */
export interface ProgramSummary {
  program: Program;
  sessions: Session[];
  weeks: ProgramWeek[];
  enrollment: Enrollment | undefined;
  state: ProgramState;
  progress: ProgramProgress;
  /** Null unless this is the dated program of the user's stage. */
  currentWeek: number | null;
  /** Null unless `state` is `active`. */
  nextStep: NextStep | null;
}

export function summarizeProgram(
  program: Program,
  { catalogue, stage, now }: RecommendationContext,
  enrollment: Enrollment | undefined,
  logs: readonly WorkoutLog[],
): ProgramSummary {
  const sessions = listProgramSessions(program, catalogue);
  const weeks = groupSessionsByWeek(program, sessions);
  const progress = getProgramProgress(sessions, enrollment, logs);
  const isActive = enrollment?.status === 'active' && canFollowProgram(program, stage?.stage);
  const state = getProgramState(progress, isActive);
  return {
    program,
    sessions,
    weeks,
    enrollment,
    state,
    progress,
    currentWeek: getCurrentProgramWeek(program, stage, now),
    nextStep:
      state === 'active'
        ? getNextStep(program, weeks, progress.completedSessionIds, stage, now)
        : null,
  };
}

function getProgramState(progress: ProgramProgress, isActive: boolean): ProgramState {
  if (progress.isComplete) return 'completed';
  if (isActive) return 'active';
  return progress.completedCount > 0 ? 'paused' : 'new';
}

/** The user's active programs, then the others from most to least suitable. */
export function listProgramsInDisplayOrder(
  summaries: ReadonlyMap<string, ProgramSummary>,
  context: RecommendationContext,
): ProgramSummary[] {
  return sortPrograms(context)
    .flatMap(({ id }) => summaries.get(id) ?? [])
    .sort((first, second) => Number(second.state === 'active') - Number(first.state === 'active'));
}

/** Whether an enrollment in `program` ends when the stage changes to `stageName`. */
export function endsWithStageChange(program: Program, stageName: StageName): boolean {
  return (
    !canFollowProgram(program, stageName) ||
    (program.level === 'pregnancy' && stageName !== 'pregnant')
  );
}

export function isWeekLocked({ currentWeek }: ProgramSummary, week: number): boolean {
  return currentWeek !== null && week > currentWeek;
}

export function countCompletedInWeek({ sessions }: ProgramWeek, progress: ProgramProgress): number {
  return sessions.filter(({ id }) => progress.completedSessionIds.has(id)).length;
}

/** Null for a mothers' program after a loss, when no screen calls the user a mother. */
export function getAudienceLabel(
  { audience }: Program,
  period: SafetyPeriod | null,
): string | null {
  return period === 'gentle' && audience === 'mothers' ? null : AUDIENCE_LABELS[audience];
}

/** "12 weeks" or "28 sessions" */
export function formatProgramLength({ program, sessions }: ProgramSummary): string {
  return program.kind === 'weeks' && program.weeks
    ? formatCount(program.weeks, 'week')
    : formatCount(sessions.length, 'session');
}

/** "10–20 min", or "5 min" when every session is as long; null without sessions. */
export function formatDurationRange(sessions: readonly Session[]): string | null {
  if (sessions.length === 0) return null;
  const minutes = sessions.map((session) => getDisplayMinutes(session.durationSec));
  const [shortest, longest] = [Math.min(...minutes), Math.max(...minutes)];
  return shortest === longest ? `${shortest} min` : `${shortest}–${longest} min`;
}

/** "28 sessions · Beginner · 5–14 min", ending with the progress once the program is started. */
export function describeProgram(summary: ProgramSummary): string {
  const { program, sessions, state, progress } = summary;
  const lastPart =
    state === 'new'
      ? formatDurationRange(sessions)
      : `${progress.completedCount} of ${progress.sessionCount} done`;
  return [formatProgramLength(summary), LEVEL_LABELS[program.level], lastPart]
    .filter(Boolean)
    .join(' · ');
}
