import {isAxiosError} from 'axios';
import type {Schemas} from './apiTypes';

/** `unreachable` covers no connection and 5xx. `refused` is a 4xx without an API error body, or a write that the response does not confirm. */
export type FailureCode =
  Schemas['ApiError']['code'] | 'timeout' | 'unreachable' | 'refused';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

export class ApiFailure extends Error {
  constructor(
    readonly code: FailureCode,
    /** Set only for `rate_limited`. */
    readonly retryAfterSeconds = 0,
  ) {
    super(`API request failed with code "${code}"`);
  }
}

export function createApiFailure(error: unknown): ApiFailure {
  const response = isAxiosError<Schemas['ApiError'] | undefined>(error)
    ? error.response
    : undefined;
  if (!response || response.status < 400 || response.status >= 500) {
    return new ApiFailure('unreachable');
  }
  if (response.status === 429) {
    const seconds = Number(response.headers['retry-after']);
    return new ApiFailure(
      'rate_limited',
      seconds > 0 ? seconds : DEFAULT_RETRY_AFTER_SECONDS,
    );
  }
  const fallbackCode = response.status === 401 ? 'unauthorized' : 'refused';
  return new ApiFailure(response.data?.code ?? fallbackCode);
}

/** Returns undefined unless `error` is an `ApiFailure`. */
export function getFailureCode(error: unknown): FailureCode | undefined {
  return error instanceof ApiFailure ? error.code : undefined;
}

/** Returns whether the server has refused the refresh token, so that the user must sign in. */
export function isSessionFailure(error: unknown): boolean {
  const code = getFailureCode(error);
  return code === 'session_expired' || code === 'server_restored';
}
