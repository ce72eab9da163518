import { useQueryClient } from '@tanstack/react-query';

import { useAccount } from '../context/AuthContext';
import { useToast } from '../context/ToastContext';

/** Returns a function that syncs and refreshes every mounted resource, with a toast on failure. */
export function useRefreshAll(): () => Promise<void> {
  const account = useAccount();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  return async () => {
    try {
      await Promise.all([
        account?.sync.synchronize(),
        queryClient.invalidateQueries({ queryKey: ['refresh'] }, { throwOnError: true }),
      ]);
    } catch (error) {
      showError(error);
    }
  };
}
