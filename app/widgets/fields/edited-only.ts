/** The plain values that differ from those at the start, so that saving undoes nobody else's edit. */
export function editedOnly<Values extends object>(
  values: Values,
  start: NoInfer<Partial<Values>> = {},
): Partial<Values> {
  const edited: Partial<Values> = {};
  for (const key in values) if (values[key] !== start[key]) edited[key] = values[key];
  return edited;
}
