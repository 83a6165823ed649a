import { create } from 'zustand';

/** The conflict sheet opens for every conflicting mutation that the user has not postponed. */
export const useConflictSheetStore = create<{ postponedIds: string[] }>(() => ({
  postponedIds: [],
}));

export function postponeConflict(mutationId: string): void {
  useConflictSheetStore.setState(({ postponedIds }) => ({
    postponedIds: [...postponedIds, mutationId],
  }));
}

export function reopenConflict(mutationId: string): void {
  useConflictSheetStore.setState(({ postponedIds }) => ({
    postponedIds: postponedIds.filter((id) => id !== mutationId),
  }));
}
