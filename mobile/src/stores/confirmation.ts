import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  /** Keeps its value after the answer, so that the sheet has content while it closes. */
  confirmation: Confirmation | null;
  resolve: ((isConfirmed: boolean) => void) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({
  confirmation: null,
  resolve: null,
}));

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().resolve?.(isConfirmed);
  useConfirmationStore.setState({ resolve: null });
}

/** Show a confirmation sheet and resolve to the user's answer. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => useConfirmationStore.setState({ confirmation, resolve }));
}
