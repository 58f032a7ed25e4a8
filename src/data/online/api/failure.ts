import type { Wire } from './contract';

/** The server's own codes, and the reasons for which a call never got its answer. */
export type FailureCode =
  | Wire<'ErrorCode'>
  | 'offline'
  | 'no_server'
  | 'sample_data'
  | 'signed_out';

export class ApiFailure extends Error {
  readonly code: FailureCode;
  readonly field: string | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: FailureCode, details: Omit<Wire<'ApiError'>, 'code'> = {}) {
    super(`The server call failed: ${code}`);
    this.code = code;
    this.field = details.field;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): error is ApiFailure {
  return error instanceof ApiFailure && codes.includes(error.code);
}
