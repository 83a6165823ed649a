import { pickFields } from './objects';

export type Patch<Fields> = Partial<Fields> & { expected_values: Partial<Fields> };

/** List the fields of newFields that changed. A change to any field of fieldGroup adds them all. */
export function listPatchFields<Fields extends object>(
  previousFields: Fields,
  newFields: Partial<Fields>,
  fieldGroup: string[],
): string[] {
  // Compared as JSON, because a form holds its own copy of an array.
  const changedFields: string[] = (Object.keys(newFields) as (keyof Fields & string)[]).filter(
    (field) => JSON.stringify(newFields[field]) !== JSON.stringify(previousFields[field]),
  );
  const hasGroupChanged = fieldGroup.some((field) => changedFields.includes(field));
  return hasGroupChanged ? [...new Set([...changedFields, ...fieldGroup])] : changedFields;
}

export function buildPatch<Fields extends object>(
  expectedFields: Fields,
  newFields: Fields,
  fieldNames: string[],
): Patch<Fields> {
  return {
    ...pickFields(newFields, fieldNames),
    expected_values: pickFields(expectedFields, fieldNames),
  };
}
