import { YStack } from '@tamagui/stacks';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { ToastHost } from '@/components/ui/ToastHost';
import { getServices } from '@/services/registry';
import { unlockApp, useAppLockStore } from '@/stores/appLock';
import { useSessionStore } from '@/stores/session';

import { LockScreen } from './LockScreen';

// Longer than the navigator's fade, during which the signed-in screens are still drawn.
const SIGN_OUT_TRANSITION_MS = 600;

export interface AppLockGateProps {
  children: ReactNode;
}

/**
 * While the app is locked, hides children from sight, touch and screen readers. They stay mounted,
 * so navigation and form state survive. The toast is unmounted, because it announces its message.
 */
export function AppLockGate({ children }: AppLockGateProps): ReactNode {
  const status = useAppLockStore((state) => state.status);
  const isSignedIn = useSessionStore((state) => state.isSignedIn);
  // At launch, a restored session has credentials and is locked before isSignedIn becomes true.
  const hasCredentials = useSessionStore((state) => state.credentials !== null);
  const isHidden = status !== 'unlocked';

  useEffect(() => {
    void getServices().appSwitcher.hidePreview();
  }, []);

  useEffect(() => {
    if (!isSignedIn && !hasCredentials && isHidden) {
      const timer = setTimeout(unlockApp, SIGN_OUT_TRANSITION_MS);
      return () => clearTimeout(timer);
    }
  }, [isSignedIn, hasCredentials, isHidden]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={{ flex: 1, opacity: isHidden ? 0 : 1, pointerEvents: isHidden ? 'none' : 'auto' }}
      >
        {children}
      </View>
      {isHidden ? (
        <YStack testID="lock-cover" position="absolute" inset={0} backgroundColor="background">
          {status === 'locked' && isSignedIn && <LockScreen />}
        </YStack>
      ) : (
        <ToastHost />
      )}
    </>
  );
}
