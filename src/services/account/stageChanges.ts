import type { CatalogueIndex } from '../../domain/catalogue';
import type { StageName } from '../../domain/models';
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
