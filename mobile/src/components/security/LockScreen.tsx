import { YStack } from '@tamagui/stacks';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView } from 'react-native';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Circle } from '@/components/ui/IconCircle';
import { Logo } from '@/components/ui/Logo';
import { Screen, useContentPadding } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useUnlock } from '@/hooks/useAppLock';
import { useUnsentCount } from '@/hooks/useUnsentCount';
import { signOut } from '@/sync/sessionLifecycle';
import { space } from '@/theme/metrics';

import { NoScreenLockBanner } from './NoScreenLockBanner';

/** Android's back button would otherwise navigate the hidden screens. */
function exitApp(): boolean {
  BackHandler.exitApp();
  return true;
}

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const unsentCount = useUnsentCount();
  const { mutate: requestUnlock, data: result, error, isPending } = useUnlock();
  // Asked in place, because the confirmation sheet is hidden with the rest of the app.
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    requestUnlock();
    const listener = BackHandler.addEventListener('hardwareBackPress', exitApp);
    return () => listener.remove();
  }, [requestUnlock]);

  return (
    <Screen>
      <ScrollView contentContainerStyle={{ flexGrow: 1, gap: space.sm, ...contentPadding }}>
        <YStack flexGrow={1} alignItems="center" justifyContent="center" gap="sm" padding="xl">
          <YStack marginBottom="xl">
            <Logo size={88} />
            <Circle
              position="absolute"
              right={-14}
              bottom={-14}
              width={44}
              height={44}
              borderWidth={4}
              borderColor="background"
              backgroundColor="inverseSurface"
            >
              <Icon icon={Lock} color="onInverseSurface" size={18} />
            </Circle>
          </YStack>
          <Text role="heading" variant="heading" align="center">
            {t(isConfirmingSignOut ? 'more.signOut.title' : 'security.lock.locked')}
          </Text>
          <Text color="textSecondary" align="center">
            {t(isConfirmingSignOut ? 'more.signOut.message' : 'security.lock.lockedMessage')}
          </Text>
          {isConfirmingSignOut && unsentCount > 0 && (
            <Text weight="medium" color="amber" align="center">
              {t('security.lock.unsent', { count: unsentCount })}
            </Text>
          )}
        </YStack>
        {isConfirmingSignOut ? (
          <>
            <Button label={t('more.signOut.action')} variant="destructive" onPress={signOut} />
            <Button
              label={t('common.cancel')}
              variant="text"
              onPress={() => setIsConfirmingSignOut(false)}
            />
          </>
        ) : (
          <>
            {result === 'unavailable' && <NoScreenLockBanner />}
            <ErrorBanner error={error} />
            <Button
              label={t('security.lock.unlock')}
              icon={LockOpen}
              isLoading={isPending}
              onPress={requestUnlock}
            />
            <Button
              label={t('more.signOut.action')}
              variant="text"
              onPress={() => setIsConfirmingSignOut(true)}
            />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
