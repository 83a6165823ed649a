import { PortalProvider } from '@tamagui/portal';
import { type ReactNode, useEffect, useId } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

/** The open sheets, in the order in which they opened. */
const useSheetStack = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Keep the calling sheet in the stack while isOpen, and return whether it is the topmost one. */
export function useSheetStackEntry(isOpen: boolean): { isTopmost: boolean } {
  const sheetId = useId();
  useEffect(() => {
    if (isOpen) {
      useSheetStack.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
      return () =>
        useSheetStack.setState(({ sheetIds }) => ({
          sheetIds: sheetIds.filter((id) => id !== sheetId),
        }));
    }
  }, [isOpen, sheetId]);
  return { isTopmost: useSheetStack(({ sheetIds }) => sheetIds.at(-1) === sheetId) };
}

export interface SheetProviderProps {
  children: ReactNode;
}

/**
 * Renders sheets above children, and hides children from screen readers while one is open.
 * Tamagui marks a sheet as modal only in a browser.
 */
export function SheetProvider({ children }: SheetProviderProps): ReactNode {
  const isCovered = useSheetStack(({ sheetIds }) => sheetIds.length > 0);
  return (
    <PortalProvider shouldAddRootHost>
      <View collapsable={false} aria-hidden={isCovered} style={{ flex: 1 }}>
        {children}
      </View>
    </PortalProvider>
  );
}
