import { useState } from 'react';

import { confirmDiscard } from './confirmDiscard';

export interface SheetExitGuard {
  /** Close the sheet meanwhile, so that one that was dragged away reopens on "Keep editing". */
  isConfirming: boolean;
  /** Calls onExit unless the user chooses to keep the unsaved input. */
  requestExit: (onExit: () => void) => Promise<void>;
}

/** FormExitGuard for a sheet. A closed sheet unmounts its children, so its parent holds the form. */
export function useSheetExitGuard(isDirty: boolean): SheetExitGuard {
  const [isConfirming, setIsConfirming] = useState(false);

  async function requestExit(onExit: () => void): Promise<void> {
    setIsConfirming(isDirty);
    if (!isDirty || (await confirmDiscard())) {
      onExit();
    }
    setIsConfirming(false);
  }

  return { isConfirming, requestExit };
}
