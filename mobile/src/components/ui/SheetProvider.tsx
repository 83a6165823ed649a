import { PortalProvider } from '@tamagui/portal';
import { type ReactNode, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_INTERVAL_MS = 300;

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

/** Absorbs the second tap of a double tap whose first tap closed the sheet. */
function TouchBlocker({ isSheetOpen }: { isSheetOpen: boolean }): ReactNode {
  const [isBlocking, setIsBlocking] = useState(false);
  if (isSheetOpen && !isBlocking) {
    setIsBlocking(true);
  }
  useEffect(() => {
    if (isBlocking && !isSheetOpen) {
      const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
      return () => clearTimeout(timer);
    }
  }, [isBlocking, isSheetOpen]);
  return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

export interface SheetProviderProps {
  children: ReactNode;
}

/**
 * Renders sheets above children, and hides children from screen readers while one is open.
 * Tamagui marks a sheet as modal only in a browser.
 */
export function SheetProvider({ children }: SheetProviderProps): ReactNode {
  const isSheetOpen = useSheetStack(({ sheetIds }) => sheetIds.length > 0);
  return (
    <PortalProvider shouldAddRootHost>
      <View collapsable={false} aria-hidden={isSheetOpen} style={{ flex: 1 }}>
        {children}
      </View>
      <TouchBlocker isSheetOpen={isSheetOpen} />
    </PortalProvider>
  );
}
