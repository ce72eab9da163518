import type { CatalogueIndex } from '../../domain/catalogue';
import type { Session, StageName } from '../../domain/models';
import { getProgramProgress } from '../../domain/programProgress';
import { endsWithStageChange } from '../../domain/programSummary';
import type { Account } from './account';

/** Leaves the active enrollments that end when the stage becomes `stageName`; returns their ids. */
export async function leaveEndedPrograms(
  { records }: Account,
  catalogue: CatalogueIndex | undefined,
  stageName: StageName,
): Promise<string[]> {
  const endedEnrollments = (await records.list('enrollments')).filter(({ id, status }) => {
    const program = catalogue?.programsById.get(id);
    return status === 'active' && program && endsWithStageChange(program, stageName);
  });
  await records.save(
    'enrollments',
    endedEnrollments.map(({ id, startedAt }) => ({ id, startedAt, status: 'left' as const })),
  );
  return endedEnrollments.map(({ id }) => id);
}

/** Marks the enrollment completed if, after a sync, it is active and its logs cover `sessions`. */
export async function completeEnrollment(
  { records, sync }: Account,
  programId: string,
  sessions: readonly Session[],
): Promise<void> {
  // This write would overwrite a restart made on another phone. Offline, the local version decides.
  await sync.synchronize().catch(() => undefined);
  const enrollment = await records.get('enrollments', programId);
  const logs = await records.list('workoutLogs');
  if (
    enrollment?.status === 'active' &&
    getProgramProgress(sessions, enrollment, logs).isComplete
  ) {
    await records.update('enrollments', programId, { status: 'completed' });
  }
}
