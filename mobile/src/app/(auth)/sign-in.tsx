import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInForm } from '@/components/auth/SignInForm';
import { PasskeySignInButton } from '@/components/security/PasskeySignInButton';
import { UnsentEntriesNotice } from '@/components/sync/UnsentEntriesNotice';
import { Banner } from '@/components/ui/Banner';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSessionStore } from '@/stores/session';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const wasRevoked = useSessionStore((state) => state.wasRevoked);
  return (
    <Screen>
      <FormScrollView>
        <YStack
          flexGrow={1}
          justifyContent="center"
          gap="md"
          paddingHorizontal="sm"
          paddingVertical="xl"
        >
          <Logo />
          <YStack gap="sm" marginTop="md" marginBottom="xl">
            <Text role="heading" variant="display">
              Vezne
            </Text>
            <Text variant="section" weight="regular" color="textSecondary">
              {t('auth.tagline')}
            </Text>
          </YStack>
          {wasRevoked && <Banner icon={LogOut} tone="slate" title={t('auth.sessionEnded')} />}
          <UnsentEntriesNotice />
          <SignInForm />
          <PasskeySignInButton />
        </YStack>
        <Touchable
          aria-label={t('auth.register.title')}
          minHeight="touchTarget"
          alignItems="center"
          onPress={() => router.navigate('/register')}
        >
          <Text color="textSecondary" align="center">
            {t('auth.newHere')}{' '}
            <Text weight="semibold" color="primary">
              {t('auth.register.title')}
            </Text>
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('auth.freeTrial')}
          </Text>
        </Touchable>
      </FormScrollView>
    </Screen>
  );
}
