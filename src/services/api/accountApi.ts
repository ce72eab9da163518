import type { AxiosInstance } from 'axios';

import type { AuthResponse, SignUpRequest, User } from '../../domain/models';

export interface SignInRequest {
  email: string;
  password: string;
}

export interface PasswordResetRequest extends SignInRequest {
  code: string;
}

export interface AccountDeletionRequest {
  password: string;
  deleteComments: boolean;
}

export async function signUp(client: AxiosInstance, request: SignUpRequest): Promise<AuthResponse> {
  return (await client.post<AuthResponse>('/auth/signup', request)).data;
}

export async function signIn(client: AxiosInstance, request: SignInRequest): Promise<AuthResponse> {
  return (await client.post<AuthResponse>('/auth/signin', request)).data;
}

export async function requestResetCode(client: AxiosInstance, email: string): Promise<void> {
  await client.post('/auth/password-reset', { email });
}

export async function resetPassword(
  client: AxiosInstance,
  request: PasswordResetRequest,
): Promise<AuthResponse> {
  return (await client.post<AuthResponse>('/auth/password-reset/confirm', request)).data;
}

export async function fetchUser(client: AxiosInstance): Promise<User> {
  return (await client.get<User>('/me')).data;
}

export async function deleteAccount(
  client: AxiosInstance,
  request: AccountDeletionRequest,
): Promise<void> {
  await client.delete('/me', { data: request });
}
