/** Cuts rows that were asked for with `LIMIT size + 1` to a page, and gives the next page's cursor. */
export function toPage<Row>(
  rows: Row[],
  size: number,
  cursorOf: (row: Row) => number,
): [page: Row[], next: number | null] {
  const last = rows[size - 1];
  return [rows.slice(0, size), last && rows.length > size ? cursorOf(last) : null];
}
