import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRequiredAccount } from '../context/AuthContext';
import type { Collection } from '../services/database/documentStore';
import { useProgramsQuery } from './usePrograms';

/** Programs completed on this phone whose celebration the user has not closed, by program id. */
export const PENDING_CELEBRATIONS: Collection<{ programId: string }> = {
  name: 'pendingCelebrations',
  scope: 'account',
};

/** Mounted once: marks an active enrollment completed when its logs cover every session. */
export function useEnrollmentCompletion(): void {
  const { records, documents } = useRequiredAccount();
  const summaries = useProgramsQuery().data?.summaries;
  const completedProgramId = [...(summaries?.values() ?? [])].find(
    ({ enrollment, progress }) => enrollment?.status === 'active' && progress.isComplete,
  )?.program.id;

  const { mutate: completeEnrollment } = useMutation({
    async mutationFn(programId: string) {
      await documents.put(PENDING_CELEBRATIONS, { programId }, programId);
      await records.update('enrollments', programId, { status: 'completed' });
    },
  });

  useEffect(() => {
    if (completedProgramId) completeEnrollment(completedProgramId);
  }, [completedProgramId, completeEnrollment]);
}
