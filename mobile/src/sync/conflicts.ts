import { pickFields } from '@/utils/objects';

import { ENTITY_CONFIGS } from './entities';
import type { Mutation } from './mutation';
import { discardMutation, retryMutation } from './mutationQueue';

export type ConflictChoice = 'mine' | 'theirs' | 'both';

/** Fields that the user decides on together. The first one identifies the group. */
export type FieldGroup = string[];

type FieldValues = Record<string, unknown>;

const LINK_GROUPS: FieldGroup[] = [
  ['operation_label', 'shortcut_id'],
  ['patient_id', 'patient_name'],
];
const MERGEABLE_FIELDS = ['note', 'clinical_notes'];

export function isConflict(mutation: Mutation): boolean {
  return mutation.rejection?.code === 'edit_conflict';
}

/** The record as the server had it when it rejected mutation. */
export function getCurrentRecord(mutation: Mutation): FieldValues {
  return mutation.rejection?.current_record ?? {};
}

export function groupFields({ entity }: Mutation, fields: string[]): FieldGroup[] {
  const groups = [ENTITY_CONFIGS[entity].fieldGroup ?? [], ...LINK_GROUPS];
  return [
    ...new Set(fields.map((field) => groups.find((group) => group.includes(field)) ?? [field])),
  ];
}

export function listConflictingGroups(mutation: Mutation): FieldGroup[] {
  return groupFields(mutation, mutation.rejection?.conflicting_fields ?? []);
}

/** Return both texts, the teammate's first, or null unless field holds two texts. */
export function mergeTexts(mutation: Mutation, field: string): string | null {
  const versions: FieldValues[] = [
    mutation.previousValues,
    getCurrentRecord(mutation),
    { ...mutation.record },
  ];
  const [baseText, currentText, ownText] = versions.map((values) => String(values[field] ?? ''));
  if (!MERGEABLE_FIELDS.includes(field) || !currentText || !ownText) {
    return null;
  }
  // If both appended to the same text, that text is kept once.
  const hasCommonStart = currentText.startsWith(baseText) && ownText.startsWith(baseText);
  const addition = ownText.slice(baseText.length);
  return `${currentText}\n\n${hasCommonStart && /^\s/.test(addition) ? addition.trim() : ownText}`;
}

/**
 * Send mutation again, based on the server's current record. choices is keyed by the first field of
 * each conflicting group. The mutation's other changes are kept.
 */
export function resolveConflict(
  mutation: Mutation,
  choices: Record<string, ConflictChoice>,
): Promise<void> {
  const changes: FieldValues = pickFields(mutation.record, Object.keys(mutation.previousValues));
  for (const group of listConflictingGroups(mutation)) {
    if (choices[group[0]] === 'theirs') {
      group.forEach((field) => delete changes[field]);
    } else if (choices[group[0]] === 'both') {
      changes[group[0]] = mergeTexts(mutation, group[0]);
    }
  }
  const changedFields = Object.keys(changes);
  if (changedFields.length === 0) {
    return discardMutation(mutation);
  }
  const currentRecord = getCurrentRecord(mutation);
  return retryMutation({
    ...mutation,
    record: { ...mutation.record, ...currentRecord, ...changes },
    previousValues: pickFields(currentRecord, changedFields),
  } as Mutation);
}
