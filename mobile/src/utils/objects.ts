/** Return the listed fields that source has. */
export function pickFields<Source extends object>(
  source: Source,
  fields: string[],
): Partial<Source> {
  const entries = Object.entries(source).filter(([field]) => fields.includes(field));
  return Object.fromEntries(entries) as Partial<Source>;
}

/** Return the fields of newValues that differ from those of source. */
export function listChangedFields<Source extends object>(
  source: Source,
  newValues: Partial<Source>,
): string[] {
  const fields = Object.keys(newValues) as (keyof Source & string)[];
  // Compared as JSON, because a form holds its own copy of an array.
  return fields.filter(
    (field) => JSON.stringify(newValues[field]) !== JSON.stringify(source[field]),
  );
}
