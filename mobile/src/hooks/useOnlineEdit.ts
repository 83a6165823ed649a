import { useState } from 'react';

import { getErrorResponse } from '@/api/errors';
import { buildPatch, listPatchFields, type Patch } from '@/utils/patches';

export type ConflictVersion = 'stored' | 'local';

export interface OnlineConflict<Fields> {
  isOpen: boolean;
  fieldNames: string[];
  versions: Record<ConflictVersion, Fields>;
  /** Null returns to the form without saving. */
  resolve: (version: ConflictVersion | null) => void;
}

export interface OnlineEditOptions<Fields> {
  /** The record as the user saw it when editing began. */
  initialFields: Fields;
  /** Fields that are sent, and that conflict, as one value. */
  fieldGroup: (keyof Fields & string)[];
  sendPatch: (patch: Patch<Fields>) => Promise<unknown>;
}

export interface OnlineEdit<Fields> {
  /** Resolves to false if the user dismisses a conflict. */
  saveFields: (fields: Fields) => Promise<boolean>;
  /** Pass to OnlineConflictSheet. */
  conflict: OnlineConflict<Fields> | null;
}

/** Saves the changed fields of an edit that bypasses the queue. A conflict asks the user. */
export function useOnlineEdit<Fields extends object>({
  initialFields,
  fieldGroup,
  sendPatch,
}: OnlineEditOptions<Fields>): OnlineEdit<Fields> {
  const [conflict, setConflict] = useState<OnlineConflict<Fields> | null>(null);

  async function requestVersion(
    details: Pick<OnlineConflict<Fields>, 'fieldNames' | 'versions'>,
  ): Promise<ConflictVersion | null> {
    const version = await new Promise<ConflictVersion | null>((resolve) =>
      setConflict({ ...details, resolve, isOpen: true }),
    );
    // The details stay, so that the sheet has content while it closes.
    setConflict((current) => current && { ...current, isOpen: false });
    return version;
  }

  async function sendFields(expected: Fields, local: Fields, names: string[]): Promise<boolean> {
    try {
      if (names.length > 0) {
        await sendPatch(buildPatch(expected, local, names));
      }
      return true;
    } catch (error) {
      const response = getErrorResponse(error);
      if (response?.code !== 'edit_conflict') {
        throw error;
      }
      const stored = response.current_record as Fields;
      const fieldNames = response.conflicting_fields ?? [];
      const version = await requestVersion({ fieldNames, versions: { stored, local } });
      if (version === null) {
        return false;
      }
      const otherNames = names.filter((name) => !fieldNames.includes(name));
      return sendFields(stored, local, version === 'local' ? names : otherNames);
    }
  }

  function saveFields(fields: Fields): Promise<boolean> {
    return sendFields(initialFields, fields, listPatchFields(initialFields, fields, fieldGroup));
  }

  return { saveFields, conflict };
}
