import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const OUTAGE_SQL_STATE = /^(08|53|57)/;

/** pg gives its client-side connection errors no code. */
const PG_CONNECTION_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** An error whose message contains no token and no personal data, so that it may be logged. */
export class LoggableError extends Error {}

/** True if PostgreSQL, the network or the file system failed, and not the request or the code. */
export function isOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return OUTAGE_SQL_STATE.test(error.code ?? '');
  // Node reports one error for each address of a host name that it cannot connect to.
  if (error instanceof AggregateError) return error.errors.some(isOutage);
  return (
    error instanceof Error && ('syscall' in error || PG_CONNECTION_MESSAGE.test(error.message))
  );
}
