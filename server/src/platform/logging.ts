import { Logger } from '@nestjs/common';
import pg from 'pg';
import { isOutage, LoggableError } from './errors.ts';

function getStackFrames({ stack = '', message }: Error): string[] {
  const lines = stack.replace(message, '').split('\n');
  return lines.filter(line => line.startsWith('    at '));
}

/**
 * The error's class, code and stack frames. Its message is omitted unless known to be safe:
 * PostgreSQL, mail servers and parsers all quote the value that they reject.
 */
export function formatError(error: unknown): string {
  if (!(error instanceof Error)) return `Thrown value of type ${typeof error}`;
  if (error instanceof LoggableError) return error.message;
  const { code } = error as NodeJS.ErrnoException;
  if (isOutage(error)) return error.message || String(code);
  const schemaNames =
    error instanceof pg.DatabaseError ? [error.table, error.column, error.constraint] : [];
  const summary = [error.constructor.name, code, ...schemaNames].filter(Boolean).join(' ');
  return [summary, ...getStackFrames(error)].join('\n');
}

/** Log every error through this function. `operation` must contain no user input. */
export function logError(component: string, operation: string, error: unknown): void {
  Logger.error(`${operation}: ${formatError(error)}`, undefined, component);
}
