import { useState } from 'react';

import { getErrorResponse } from '@/api/errors';
import { buildPatch, listPatchFields, type Patch } from '@/utils/patches';

export interface OnlineConflict<Fields> {
  isOpen: boolean;
  fieldNames: string[];
  ownFields: Fields;
  /** The record as the server has stored it. */
  currentFields: Fields;
  /** Saves the edit without discardedNames. Null returns to the form without saving. */
  resolve: (discardedNames: string[] | null) => void;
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

  async function requestResolution(
    details: Omit<OnlineConflict<Fields>, 'isOpen' | 'resolve'>,
  ): Promise<string[] | null> {
    const discardedNames = await new Promise<string[] | null>((resolve) =>
      setConflict({ ...details, resolve, isOpen: true }),
    );
    // The details stay, so that the sheet has content while it closes.
    setConflict((current) => current && { ...current, isOpen: false });
    return discardedNames;
  }

  async function sendFields(
    expectedFields: Fields,
    ownFields: Fields,
    names: string[],
  ): Promise<boolean> {
    try {
      if (names.length > 0) {
        await sendPatch(buildPatch(expectedFields, ownFields, names));
      }
      return true;
    } catch (error) {
      const response = getErrorResponse(error);
      if (response?.code !== 'edit_conflict') {
        throw error;
      }
      const currentFields = response.current_record as Fields;
      const fieldNames = response.conflicting_fields ?? [];
      const discardedNames = await requestResolution({ fieldNames, ownFields, currentFields });
      if (discardedNames === null) {
        return false;
      }
      const keptNames = names.filter((name) => !discardedNames.includes(name));
      return sendFields(currentFields, ownFields, keptNames);
    }
  }

  function saveFields(fields: Fields): Promise<boolean> {
    return sendFields(initialFields, fields, listPatchFields(initialFields, fields, fieldGroup));
  }

  return { saveFields, conflict };
}
