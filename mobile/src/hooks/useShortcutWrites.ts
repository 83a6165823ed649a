import type { UseMutationResult } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/api/errors';
import {
  createShortcut,
  deleteShortcut,
  reorderShortcuts,
  updateShortcut,
} from '@/api/generated/api';
import type { ShortcutPatch, ShortcutRead } from '@/api/generated/api.schemas';
import { showToast } from '@/stores/toast';
import { cacheStoredRow, removeCachedRow, updateCachedList } from '@/sync/cachedLists';
import { sortByIds } from '@/utils/ordering';

import { useOnlineWrite } from './useOnlineWrite';

export type EditableShortcutFields = Omit<ShortcutRead, 'id' | 'sort'>;
type NewShortcut = Omit<ShortcutRead, 'sort'>;

export function useCreateShortcut(): UseMutationResult<void, Error, NewShortcut> {
  return useOnlineWrite('shortcut', async (shortcut: NewShortcut, options) =>
    cacheStoredRow('shortcuts', await createShortcut(shortcut, options)),
  );
}

export function useUpdateShortcut(id: string): UseMutationResult<void, Error, ShortcutPatch> {
  return useOnlineWrite('shortcut', async (patch: ShortcutPatch, options) =>
    cacheStoredRow('shortcuts', await updateShortcut(id, patch, options)),
  );
}

export function useDeleteShortcut(): UseMutationResult<void, Error, string> {
  return useOnlineWrite('shortcut', async (id: string, options) => {
    await deleteShortcut(id, options);
    await removeCachedRow('shortcuts', id);
  });
}

export interface ShortcutOrder {
  orderedShortcuts: ShortcutRead[];
  saveOrder: (ids: string[]) => void;
}

/** A new order shows at once. It enters the cache only when stored, so a failure rolls it back. */
export function useShortcutOrder(shortcuts: ShortcutRead[]): ShortcutOrder {
  const { t } = useTranslation();
  const [pendingIds, setPendingIds] = useState<string[] | null>(null);
  const lastRequest = useRef(Promise.resolve());
  const reorder = useOnlineWrite('shortcut', async (ids: string[], options) => {
    await reorderShortcuts({ shortcut_ids: ids }, options);
    await updateCachedList<ShortcutRead>('shortcuts', (rows) => sortByIds(rows, ids));
  });

  async function sendOrder(ids: string[]): Promise<void> {
    try {
      await reorder.mutateAsync(ids);
    } catch (error) {
      const message = t('shortcuts.reorder.failed', { reason: translateError(error) });
      showToast({ message, isError: true });
    }
    setPendingIds((latestIds) => (latestIds === ids ? null : latestIds));
  }

  function saveOrder(ids: string[]): void {
    setPendingIds(ids);
    // One request at a time, so that an earlier order never overwrites a later one.
    lastRequest.current = lastRequest.current.then(() => sendOrder(ids));
  }

  const orderedShortcuts = useMemo(
    () => (pendingIds ? sortByIds(shortcuts, pendingIds) : shortcuts),
    [shortcuts, pendingIds],
  );
  return { orderedShortcuts, saveOrder };
}
