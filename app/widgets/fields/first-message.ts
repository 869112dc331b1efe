/** The first message in a tree of form errors, leaving out the branches at `skipped` paths. */
export function firstMessage(
  errors: unknown,
  skipped?: ReadonlySet<string>,
  path = '',
): string | undefined {
  if (typeof errors !== 'object' || errors === null || skipped?.has(path)) return undefined;
  if ('message' in errors && typeof errors.message === 'string') return errors.message;
  return Object.entries(errors)
    .filter(([key]) => key !== 'ref')
    .map(([key, branch]) => firstMessage(branch, skipped, path ? `${path}.${key}` : key))
    .find(Boolean);
}
