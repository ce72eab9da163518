import { useMutation } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { useServices } from '../context/ServicesContext';
import type { AuthResponse } from '../domain/models';
import { requestResetCode, resetPassword, signIn, signUp } from '../services/api/accountApi';

/** On success the account opens, and the navigator replaces the screens. */
function useSessionMutation<Request>(
  authenticate: (client: AxiosInstance, request: Request) => Promise<AuthResponse>,
) {
  const { auth, publicClient } = useServices();
  return useMutation({
    mutationFn: async (request: Request) =>
      auth.startSession(await authenticate(publicClient, request)),
  });
}

export const useSignUpMutation = () => useSessionMutation(signUp);
export const useSignInMutation = () => useSessionMutation(signIn);
export const usePasswordResetMutation = () => useSessionMutation(resetPassword);

export function useResetCodeMutation() {
  const { publicClient } = useServices();
  return useMutation({ mutationFn: (email: string) => requestResetCode(publicClient, email) });
}
