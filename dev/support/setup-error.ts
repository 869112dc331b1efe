/** Something that the developer has to set or install. Its one sentence says what. */
export class SetupError extends Error {}

export function exitWith(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
