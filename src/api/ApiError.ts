import type { ErrorBody } from './generated';

/** The request got no complete response: no connection, or a timeout. */
export class NetworkError extends Error {
  constructor(cause: unknown) {
    super(`The request got no response: ${String(cause)}`, { cause });
    this.name = 'NetworkError';
  }
}

/** The server answered with a status outside 2xx. */
export class ApiError extends Error {
  readonly status: number;
  /** Null if the response did not come from the Knurl server, as with a proxy's error page. */
  readonly body: ErrorBody | null;
  readonly retryAfterMs: number;

  constructor(response: Response, body: ErrorBody | null) {
    super(`The server returned status ${response.status}: ${body?.message ?? 'no error body'}`);
    this.name = 'ApiError';
    this.status = response.status;
    this.body = body;
    this.retryAfterMs = (Number(response.headers.get('Retry-After')) || 0) * 1000;
  }
}

export function hasErrorStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

export function hasErrorCode(error: unknown, code: ErrorBody['code']): error is ApiError {
  return error instanceof ApiError && error.body?.code === code;
}
