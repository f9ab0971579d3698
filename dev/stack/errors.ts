/** Returns the code of a system or PostgreSQL error, such as `EADDRINUSE` or `3D000`. */
export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

/** Returns the message of `error`, or its code: a refused connection can have an empty message. */
export function describeError(error: unknown): string {
  if (error instanceof Error && error.message) {
    return error.message;
  }
  return String(getErrorCode(error) ?? error);
}
