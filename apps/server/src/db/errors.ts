import pg from 'pg';

// SQLSTATE classes: connection exception, insufficient resources (such as a full disk), shutdown
// and I/O error. 08P01 is left out: it means that a statement had the wrong number of parameters.
const unavailableState = /^(080|53|57P|58030)/;
const unavailableSystemCodes = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EDQUOT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOSPC',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);
// pg and knex give these failures no code.
const unavailableMessage =
  /Connection terminated|is not queryable|timeout expired|(Timeout acquiring|Unable to acquire) a connection/;

/** Whether the database could not be reached or written to, so that a later try may succeed. */
export function isUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return unavailableState.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as NodeJS.ErrnoException;
  return unavailableSystemCodes.has(code) || unavailableMessage.test(error.message);
}

export function isUniqueViolation(error: unknown, constraint?: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === '23505' &&
    (constraint === undefined || error.constraint === constraint)
  );
}
