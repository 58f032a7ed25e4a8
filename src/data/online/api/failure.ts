import type { Wire } from './contract';

/** The server's own codes, and the reasons for which a call never got its answer. */
export type FailureCode =
  | Wire<'ErrorCode'>
  | 'offline'
  | 'no_server'
  | 'sample_data'
  | 'signed_out'
  | 'invalid_address'
  | 'insecure_address'
  | 'not_a_server';

interface Details extends Omit<Wire<'ApiError'>, 'code'> {
  starting?: boolean;
}

export class ApiFailure extends Error {
  readonly code: FailureCode;
  readonly field: string | undefined;
  readonly retryAfterSeconds: number | undefined;
  readonly accountDeleted: boolean;
  /** The server is offline only because it is still starting. */
  readonly starting: boolean;

  constructor(code: FailureCode, details: Details = {}) {
    super(`The server call failed: ${code}`);
    this.code = code;
    this.field = details.field;
    this.retryAfterSeconds = details.retryAfterSeconds;
    this.accountDeleted = details.accountDeleted ?? false;
    this.starting = details.starting ?? false;
  }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): error is ApiFailure {
  return error instanceof ApiFailure && codes.includes(error.code);
}
