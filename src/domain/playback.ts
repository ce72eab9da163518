import { addDays } from 'date-fns/addDays';

import { calculateCalories } from './calories';
import { EMPTY_LOG_DETAILS, type LogDetails } from './logForm';
import type { Session } from './models';
import type { RecordInput } from './records';

const MIN_LOGGED_ACTIVE_SEC = 60;
const MAX_LOGGED_ACTIVE_SEC = 86_400;
const COMPLETION_RATIO = 0.9;
const RESUME_REWIND_SEC = 10;
const ABANDONMENT_DAYS = 7;

/** One run through a session, from its first Play to its log. Stored, it is the resume state. */
export interface PlaybackProgress {
  logId: string;
  /** A copy, so that the log can be written without the catalogue. */
  session: Pick<Session, 'id' | 'durationSec' | 'met' | 'audience'>;
  programId: string | null;
  startedAt: string;
  lastPlayedAt: string;
  positionSec: number;
  activeSec: number;
  /** True once the position has reached 90%, also after a later seek backwards. */
  isCompleted: boolean;
  /** True once Session Complete has opened, which stores the log. */
  isLogged: boolean;
}

export function createProgress(
  { id, durationSec, met, audience }: Session,
  programId: string | null,
  logId: string,
  now: Date,
): PlaybackProgress {
  return {
    logId,
    session: { id, durationSec, met, audience },
    programId,
    startedAt: now.toISOString(),
    lastPlayedAt: now.toISOString(),
    positionSec: 0,
    activeSec: 0,
    isCompleted: false,
    isLogged: false,
  };
}

/** Moves to `positionSec`, clamped to the session, and adds `playedSec` to the active time. */
export function moveProgress(
  progress: PlaybackProgress,
  positionSec: number,
  playedSec = 0,
): PlaybackProgress {
  const { durationSec } = progress.session;
  return {
    ...progress,
    positionSec: Math.min(Math.max(positionSec, 0), durationSec),
    activeSec: progress.activeSec + playedSec,
    isCompleted: progress.isCompleted || positionSec >= durationSec * COMPLETION_RATIO,
  };
}

export function resumeProgress(progress: PlaybackProgress): PlaybackProgress {
  return moveProgress(progress, progress.positionSec - RESUME_REWIND_SEC);
}

/** Whole seconds, which add up to the duration with the whole seconds elapsed. */
export function getRemainingSec({ session, positionSec }: PlaybackProgress): number {
  return session.durationSec - Math.floor(positionSec);
}

export function isLoggable(progress: PlaybackProgress): boolean {
  return progress.activeSec >= MIN_LOGGED_ACTIVE_SEC;
}

/** True for the one step in which a run becomes both completed and long enough to log. */
export function hasJustCompleted(previous: PlaybackProgress, next: PlaybackProgress): boolean {
  return next.isCompleted && isLoggable(next) && !(previous.isCompleted && isLoggable(previous));
}

export function isAbandoned(progress: PlaybackProgress, now: Date): boolean {
  return now >= addDays(progress.lastPlayedAt, ABANDONMENT_DAYS);
}

export function buildLog(
  progress: PlaybackProgress,
  weightKg: number | null,
  { feeling, loadsKg, rework, note }: LogDetails = EMPTY_LOG_DETAILS,
): RecordInput<'workoutLogs'> {
  const activeSec = Math.min(Math.round(progress.activeSec), MAX_LOGGED_ACTIVE_SEC);
  return {
    id: progress.logId,
    sessionId: progress.session.id,
    programId: progress.programId,
    startedAt: progress.startedAt,
    activeSec,
    isCompleted: progress.isCompleted,
    feeling,
    loadsKg,
    rework,
    note,
    ...calculateCalories(progress.session, weightKg, activeSec),
  };
}
