import { isAxiosError } from 'axios';

import type { Schemas } from './types';

interface ApiErrorFields {
  status: number | null;
  code: string;
  retryAfterMs?: number;
}

/** The error of every failed request. It holds neither tokens nor users' text. */
export class ApiError extends Error {
  /** The HTTP status; null if no response arrived. */
  readonly status: number | null;
  /** The server's error code, or one of the app's: `network`, `timeout`, `signed_out`, `unknown`. */
  readonly code: string;
  /** From the Retry-After header; 0 without one. */
  readonly retryAfterMs: number;

  constructor({ status, code, retryAfterMs = 0 }: ApiErrorFields) {
    super(`Request failed with status=${status} code=${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function createSignedOutError(): ApiError {
  return new ApiError({ status: 401, code: 'signed_out' });
}

export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<Schemas['Error']> | null>(error)) return error;
  const { response } = error;
  if (!response)
    return new ApiError({ status: null, code: error.code === 'ETIMEDOUT' ? 'timeout' : 'network' });
  return new ApiError({
    status: response.status,
    code: response.data?.code ?? 'unknown',
    retryAfterMs: (Number(response.headers['retry-after']) || 0) * 1000,
  });
}

/** Returns the `code` of an ApiError, and `unknown` for any other error. */
export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}

/** True if no response arrived: the device is offline, or the request timed out. */
export function isNetworkFailure(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function isServerFailure(error: unknown): boolean {
  return error instanceof ApiError && error.status !== null && error.status >= 500;
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}
