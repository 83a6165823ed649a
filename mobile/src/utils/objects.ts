/** Return the listed fields that source has. */
export function pickFields<Source extends object>(
  source: Source,
  fields: string[],
): Partial<Source> {
  const entries = Object.entries(source).filter(([field]) => fields.includes(field));
  return Object.fromEntries(entries) as Partial<Source>;
}

/** Return the fields of newValues that are not strictly equal to those of source. */
export function listChangedFields<Source extends object>(
  source: Source,
  newValues: Partial<Source>,
): string[] {
  const fields = Object.keys(newValues) as (keyof Source & string)[];
  return fields.filter((field) => newValues[field] !== source[field]);
}
