import type { LogDetails } from '../../domain/logForm';
import { buildLog, isAbandoned, isLoggable, type PlaybackProgress } from '../../domain/playback';
import type { Account } from '../account/account';
import type { Collection } from '../database/documentStore';

/** Unfinished runs, keyed by session id. */
export const RESUME_STATES: Collection<PlaybackProgress> = {
  name: 'resumeStates',
  scope: 'account',
};

/** Upserts the run's log. Without `details`, those of the stored log are kept. */
export async function saveLog(
  { records, user }: Account,
  progress: PlaybackProgress,
  details?: LogDetails,
): Promise<void> {
  const [profile, storedLog] = await Promise.all([
    records.get('profiles', user.id),
    records.get('workoutLogs', progress.logId),
  ]);
  const log = buildLog(progress, profile?.weightKg ?? null, details ?? storedLog ?? undefined);
  await records.save('workoutLogs', [log]);
}

/** Removes the resume states of `sessionIds` and writes no log. */
export async function removeResumeStates(
  { documents }: Account,
  sessionIds: readonly string[],
): Promise<void> {
  for (const { session } of await documents.list(RESUME_STATES)) {
    if (sessionIds.includes(session.id)) await documents.remove(RESUME_STATES, session.id);
  }
}

/** Logs a stored run with the time it had, unless its log already has that time or was deleted. */
export async function logResumeState(account: Account, progress: PlaybackProgress): Promise<void> {
  const storedLog = await account.records.get('workoutLogs', progress.logId);
  const isLogDeleted = progress.isLogged && storedLog === null;
  const isLogCurrent =
    storedLog?.activeSec === Math.round(progress.activeSec) &&
    storedLog.isCompleted === progress.isCompleted;
  if (isLoggable(progress) && !isLogDeleted && !isLogCurrent) await saveLog(account, progress);
}

export async function closeResumeState(
  account: Account,
  progress: PlaybackProgress,
): Promise<void> {
  await logResumeState(account, progress);
  await account.documents.remove(RESUME_STATES, progress.session.id);
}

export async function closeAbandonedResumeStates(account: Account, now: Date): Promise<void> {
  const listAbandonedStates = async () =>
    (await account.documents.list(RESUME_STATES)).filter((progress) => isAbandoned(progress, now));
  if ((await listAbandonedStates()).length === 0) return;
  // Another phone may have edited or deleted a run's log. Offline, the local version decides.
  await account.sync.synchronize().catch(() => undefined);
  for (const progress of await listAbandonedStates()) await closeResumeState(account, progress);
}
