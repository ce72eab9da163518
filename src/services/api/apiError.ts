import { isAxiosError } from 'axios';

import type { FieldErrors } from '../../domain/records';
import type { components } from './schema';

const UNREACHABLE_MESSAGE = 'We can’t reach Fernwell. Check your connection and try again.';
export const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

/** A failed request. `message` is fit to show to the user. */
export class ApiError extends Error {
  constructor(
    message: string,
    /** The HTTP status, or null when no reply arrived. */
    readonly status: number | null,
    readonly code: string,
    readonly fieldErrors: FieldErrors = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }

  /** True when the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

export function convertRequestError(error: unknown): unknown {
  if (!isAxiosError<Partial<components['schemas']['ApiErrorBody']> | null>(error)) return error;
  if (!error.response) return new ApiError(UNREACHABLE_MESSAGE, null, 'unreachable');
  const { status, data } = error.response;
  return new ApiError(
    data?.message ?? UNEXPECTED_MESSAGE,
    status,
    data?.code ?? 'unexpected_reply',
    data?.fieldErrors,
  );
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True when the server refused the request's body, so that sending it again cannot succeed. */
export function isPayloadRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.status === 400 || error.status === 413);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_MESSAGE;
}

/** Returns the first message for each of `fieldNames` that the server refused. */
export function getFieldMessages(error: unknown, fieldNames: string[]): Record<string, string> {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
  return Object.fromEntries(
    fieldNames.flatMap((name) => (fieldErrors[name]?.[0] ? [[name, fieldErrors[name][0]]] : [])),
  );
}
