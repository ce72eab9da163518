import { useMemo, type PropsWithChildren } from 'react';

import { SessionAccessContext } from '../context/SessionAccessContext';
import { toCalendarDate, toLocalDate } from '../domain/calendarDates';
import { getSessionLocks } from '../domain/weekLocks';
import { CATALOGUE } from '../hooks/useCatalogue';
import { useDocumentQuery } from '../hooks/useDocuments';
import { useHasAccess } from '../hooks/useEntitlement';
import { useNow } from '../hooks/useNow';
import { useStageQuery } from '../hooks/useProfile';

export function SessionAccessProvider({ children }: PropsWithChildren) {
  const needsSubscription = !useHasAccess();
  const programs = useDocumentQuery(CATALOGUE).data?.catalogue.programs;
  const stage = useStageQuery().data;
  const today = toCalendarDate(useNow());
  const access = useMemo(
    () => ({
      needsSubscription,
      locks: getSessionLocks(programs ?? [], stage ?? null, toLocalDate(today)),
    }),
    [needsSubscription, programs, stage, today],
  );
  return <SessionAccessContext value={access}>{children}</SessionAccessContext>;
}
