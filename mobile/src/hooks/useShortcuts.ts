import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listShortcuts } from '@/api/generated/api';
import type { ShortcutRead } from '@/api/generated/api.schemas';
import { fetchAllPages } from '@/api/pagination';

export function useShortcuts(): UseQueryResult<ShortcutRead[]> {
  return useQuery({ queryKey: ['shortcuts'], queryFn: () => fetchAllPages(listShortcuts) });
}

export function useShortcut(shortcutId: string | null | undefined): ShortcutRead | undefined {
  return useShortcuts().data?.find(({ id }) => id === shortcutId);
}
