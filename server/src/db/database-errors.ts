const CONNECTION_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'PROTOCOL_CONNECTION_LOST',
  'ER_SERVER_SHUTDOWN',
  'ER_CON_COUNT_ERROR',
  'ER_QUERY_INTERRUPTED',
]);

const LOCK_ERROR_CODES = new Set(['ER_LOCK_DEADLOCK', 'ER_LOCK_WAIT_TIMEOUT']);

function getDriverError(error: unknown): { code?: string; fatal?: boolean } {
  if (!(error instanceof Error)) return {};
  return (error.cause instanceof Error ? error.cause : error) as { code?: string; fatal?: boolean };
}

/** Returns the MySQL error code, such as `ER_DUP_ENTRY`, which Drizzle keeps in `cause`. */
export function getDatabaseErrorCode(error: unknown): string | undefined {
  return getDriverError(error).code;
}

export function isConnectionError(error: unknown): boolean {
  const { code, fatal } = getDriverError(error);
  return fatal === true || CONNECTION_ERROR_CODES.has(code ?? '');
}

/** Whether the transaction failed only because of a concurrent one, so that a retry can succeed. */
export function isLockError(error: unknown): boolean {
  return LOCK_ERROR_CODES.has(getDatabaseErrorCode(error) ?? '');
}
