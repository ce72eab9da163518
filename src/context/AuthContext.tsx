import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';

import type { Account } from '../services/account/account';
import type { AuthState } from '../services/account/authManager';
import { useServices } from './ServicesContext';

const AuthContext = createContext<AuthState | null>(null);

/** Remounts its children with an empty query cache whenever the account changes. */
export function AuthProvider({ children }: PropsWithChildren) {
  const { auth } = useServices();
  const state = useSyncExternalStore(auth.subscribe, auth.getState);
  return (
    <AuthContext value={state}>
      <QueryCacheProvider key={state.account?.user.id ?? 'visitor'}>{children}</QueryCacheProvider>
    </AuthContext>
  );
}

function QueryCacheProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

// With networkMode "always", SQLite calls run offline and requests fail at once instead of pausing.
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function useAuthState(): AuthState {
  const state = use(AuthContext);
  if (!state) throw new Error('useAuthState was called outside AuthProvider');
  return state;
}

/** Returns null for a visitor. */
export function useAccount(): Account | null {
  return useAuthState().account;
}

export function useRequiredAccount(): Account {
  return requireAccount(useAccount());
}

export function requireAccount(account: Account | null): Account {
  if (!account) throw new Error('Expected a signed-in account, but account is null');
  return account;
}
