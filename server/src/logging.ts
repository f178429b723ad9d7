interface ErrorSummary {
  name: string;
  code?: unknown;
  stackFrames?: string[];
}

export function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause
    ? getRootCause(error.cause)
    : error;
}

/** Omits messages: those of Drizzle, PostgreSQL and SMTP quote user data. */
export function summarizeError(error: unknown): ErrorSummary {
  const cause = getRootCause(error);
  if (!(cause instanceof Error)) {
    return {name: typeof cause};
  }
  return {
    name: cause.name,
    code: 'code' in cause ? cause.code : undefined,
    stackFrames: cause.stack?.replace(cause.message, '').match(/at .+/g) ?? [],
  };
}
