import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useAccount } from '../context/AuthContext';
import { useToast } from '../context/ToastContext';
import { getErrorMessage } from '../services/api/apiError';

/** Returns `RefreshControl` props that sync and refresh every server resource on screen. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh(): void } {
  const account = useAccount();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const { isPending, mutate } = useMutation({
    mutationFn: () =>
      Promise.all([
        account?.sync.synchronize(),
        queryClient.invalidateQueries({ queryKey: ['refresh'] }, { throwOnError: true }),
      ]),
    onError: (error) => showToast({ kind: 'error', message: getErrorMessage(error) }),
  });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
