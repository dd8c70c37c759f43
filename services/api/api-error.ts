import type { ApiErrorCode } from '@/types/api';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** From the Retry-After header of a `rate_limited` reply. */
  readonly retryAfterSeconds?: number;

  constructor(code: ApiErrorCode, options: ErrorOptions & { retryAfterSeconds?: number } = {}) {
    super(`API request failed with code ${code}`, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function hasApiErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
