import { useQuery } from '@tanstack/react-query';

import { useRequiredAccount } from '../context/AuthContext';
import { reconcileLoss } from '../services/account/pregnancyLoss';
import { useCatalogueQuery } from './useCatalogue';
import { useStageQuery } from './useProfile';

/** Mounted once. Runs as a query, for react-query's backoff and its reconnection trigger. */
export function useLossReconciliation(): void {
  const account = useRequiredAccount();
  const catalogue = useCatalogueQuery().data;
  const stageName = useStageQuery().data?.stage;
  useQuery({
    queryKey: ['lossReconciliation', stageName, catalogue !== undefined],
    async queryFn() {
      await reconcileLoss(account, catalogue);
      return null;
    },
    enabled: stageName !== undefined,
    networkMode: 'offlineFirst',
    retry: true,
    notifyOnChangeProps: [],
  });
}
