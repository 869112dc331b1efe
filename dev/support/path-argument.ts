import { resolve } from 'node:path';

/** npm runs scripts in the project's root, and stores the caller's working directory in INIT_CWD. */
export function resolvePathArgument(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
