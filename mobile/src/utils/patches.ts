import { listChangedFields, pickFields } from './objects';

export type Patch<Fields> = Partial<Fields> & { expected_values: Partial<Fields> };

/** List the fields of newFields that changed. A change to any field of fieldGroup adds them all. */
export function listPatchFields<Fields extends object>(
  previousFields: Fields,
  newFields: Partial<Fields>,
  fieldGroup: string[],
): string[] {
  const changedFields = listChangedFields(previousFields, newFields);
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
