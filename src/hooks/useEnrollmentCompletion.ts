import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRequiredAccount } from '../context/AuthContext';
import { completeEnrollment } from '../services/account/enrollments';
import type { Collection } from '../services/database/documentStore';
import { useProgramsQuery } from './usePrograms';

/** Programs completed on this phone whose celebration the user has not closed, by program id. */
export const PENDING_CELEBRATIONS: Collection<{ programId: string }> = {
  name: 'pendingCelebrations',
  scope: 'account',
};

/** Mounted once: marks an active enrollment completed when its logs cover every session. */
export function useEnrollmentCompletion(): void {
  const account = useRequiredAccount();
  const summaries = useProgramsQuery().data?.summaries;
  const completedProgramId = [...(summaries?.values() ?? [])].find(
    ({ enrollment, progress }) => enrollment?.status === 'active' && progress.isComplete,
  )?.program.id;

  const { mutate: completeProgram } = useMutation({
    async mutationFn(programId: string) {
      await account.documents.put(PENDING_CELEBRATIONS, { programId }, programId);
      await completeEnrollment(account, programId, summaries?.get(programId)?.sessions ?? []);
    },
  });

  useEffect(() => {
    if (completedProgramId) completeProgram(completedProgramId);
  }, [completedProgramId, completeProgram]);
}
