/** Appends `params` to the query string of `path`, omitting null and undefined values. */
export function appendQuery(path: string, params: object): string {
  const entries = Object.entries(params).filter(
    ([, value]) => value !== undefined && value !== null,
  );
  if (entries.length === 0) return path;
  const separator = path.includes('?') ? '&' : '?';
  return path + separator + new URLSearchParams(entries).toString();
}
